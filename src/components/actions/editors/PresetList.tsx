import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/design';
import type { Action } from '../../../types/action';
import { isActionSuitable } from '../../../utils/actions/actionUsage';
import ChoiceRow from './ChoiceRow';
import type { EditorProps } from './types';

interface PresetListProps extends EditorProps {
  actions: Action[];
}

/** Lists those of a fixed set of actions that suit the usage. */
const PresetList = ({ actions, usage, draft, onChange }: PresetListProps) => (
  <View style={styles.rows}>
    {actions
      .filter(action => isActionSuitable(action, usage, []))
      .map((action, index) => (
        <ChoiceRow
          key={index}
          choice={{ action }}
          draft={draft}
          onChange={onChange}
        />
      ))}
  </View>
);

const styles = StyleSheet.create({
  rows: { gap: SPACING.small },
});

export default PresetList;

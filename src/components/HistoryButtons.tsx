import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import type { EditHistory } from '../hooks/useEditHistory';
import { useIsRightToLeft } from '../hooks/useIsRightToLeft';
import IconButton from './IconButton';

type HistoryButtonsProps = Pick<
  EditHistory<unknown>,
  'canUndo' | 'canRedo' | 'undo' | 'redo'
>;

const HistoryButtons = memo(
  ({ canUndo, canRedo, undo, redo }: HistoryButtonsProps) => {
    const { t } = useTranslation();
    const [undoIcon, redoIcon] = useIsRightToLeft()
      ? [Redo2, Undo2]
      : [Undo2, Redo2];
    return (
      <View style={styles.buttons}>
        <IconButton
          icon={undoIcon}
          label={t('common.undo')}
          isDisabled={!canUndo}
          onPress={undo}
        />
        <IconButton
          icon={redoIcon}
          label={t('common.redo')}
          isDisabled={!canRedo}
          onPress={redo}
        />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
});

export default HistoryButtons;

import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Pointer from 'lucide-react-native/icons/pointer';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import { STEP_APPEARANCE } from '../../components/macros/stepAppearance';
import { PALETTE_TYPES } from './newSteps';

/** Explains the editor and each step type while no step is selected. */
const StepGuide = memo(() => {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon={Pointer}
        title={t('macros.editor.guideTitle')}
        message={t('macros.editor.guideMessage')}
      />
      {PALETTE_TYPES.map(type => (
        <ListRow
          key={type}
          {...STEP_APPEARANCE[type]}
          title={t(`macros.types.${type}.short`)}
          subtitle={t(`macros.types.${type}.help`)}
          style={styles.legendRow}
        />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  // Without a card, the row does not look pressable.
  legendRow: {
    paddingVertical: 0,
    borderWidth: 0,
    backgroundColor: 'transparent',
  },
});

export default StepGuide;

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import CommandTile from '../../components/CommandTile';
import HistoryButtons from '../../components/HistoryButtons';
import { STEP_APPEARANCE } from '../../components/macros/stepAppearance';
import Text from '../../components/Text';
import { SPACING } from '../../constants/design';
import { NEW_STEPS, PALETTE_TYPES, type PaletteType } from './newSteps';
import type { StepCommands } from './stepCommands';
import type { MacroDraft } from './useMacroDraft';

type StepPaletteProps = MacroDraft['history'] & {
  insertionIndex: number;
  stepCount: number;
  commands: StepCommands;
  onAddAction(): void;
};

function describeInsertion(
  t: TFunction,
  insertionIndex: number,
  stepCount: number,
): string {
  if (insertionIndex === stepCount) {
    return t('macros.insert.atEnd');
  }
  return insertionIndex === 0
    ? t('macros.insert.atStart')
    : t('macros.insert.afterStep', { number: insertionIndex });
}

/** The tiles that add a step at the insertion point, with Undo and Redo. */
const StepPalette = memo(
  ({
    insertionIndex,
    stepCount,
    commands,
    onAddAction,
    ...history
  }: StepPaletteProps) => {
    const { t } = useTranslation();

    const handleAdd = (type: PaletteType) => {
      if (type === 'action') {
        onAddAction();
      } else {
        commands.insertSteps(insertionIndex, NEW_STEPS[type], {
          isInspecting: true,
        });
      }
    };

    return (
      <View style={styles.palette}>
        <View style={styles.header}>
          <View style={styles.heading}>
            <Text role="heading" variant="section" tone="secondary">
              {describeInsertion(t, insertionIndex, stepCount)}
            </Text>
          </View>
          <HistoryButtons {...history} />
        </View>
        <View style={styles.tiles}>
          {PALETTE_TYPES.map(type => (
            <CommandTile
              key={type}
              {...STEP_APPEARANCE[type]}
              label={t(`macros.types.${type}.short`)}
              isDashed
              onPress={() => handleAdd(type)}
            />
          ))}
        </View>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  palette: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
  header: { flexDirection: 'row', alignItems: 'center' },
  heading: { flex: 1, alignItems: 'flex-start' },
  tiles: { flexDirection: 'row', gap: SPACING.small },
});

export default StepPalette;

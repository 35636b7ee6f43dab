import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TFunction } from 'i18next';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import ActionPickerSheet from '../../components/actions/ActionPickerSheet';
import IconButton from '../../components/IconButton';
import { STEP_APPEARANCE } from '../../components/macros/stepAppearance';
import Text from '../../components/Text';
import { SPACING } from '../../constants/design';
import { useIsRightToLeft } from '../../hooks/useIsRightToLeft';
import CommandTile from './CommandTile';
import { NEW_STEPS, PALETTE_TYPES, type PaletteType } from './newSteps';
import type { StepCommands } from './stepCommands';
import type { MacroDraft } from './useMacroDraft';

type StepPaletteProps = MacroDraft['history'] & {
  insertionIndex: number;
  stepCount: number;
  commands: StepCommands;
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
  ({ insertionIndex, stepCount, commands, ...history }: StepPaletteProps) => {
    const { t } = useTranslation();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const [undoIcon, redoIcon] = useIsRightToLeft()
      ? [Redo2, Undo2]
      : [Undo2, Redo2];

    const handleAdd = (type: PaletteType) => {
      if (type === 'action') {
        setIsPickerOpen(true);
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
          <IconButton
            icon={undoIcon}
            label={t('common.undo')}
            isDisabled={!history.canUndo}
            onPress={history.undo}
          />
          <IconButton
            icon={redoIcon}
            label={t('common.redo')}
            isDisabled={!history.canRedo}
            onPress={history.redo}
          />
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
        <ActionPickerSheet
          isOpen={isPickerOpen}
          usage="macroStep"
          onSelect={action =>
            commands.insertSteps(insertionIndex, [{ type: 'action', action }])
          }
          onClose={() => setIsPickerOpen(false)}
        />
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

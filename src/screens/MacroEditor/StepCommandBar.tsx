import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import ListStart from 'lucide-react-native/icons/list-start';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import CommandTile from '../../components/CommandTile';
import { SPACING } from '../../constants/design';
import type { StepCommands } from './stepCommands';

interface StepCommandBarProps {
  stepId: string;
  index: number;
  /** 1, or the length of the block that the step opens. */
  groupLength: number;
  stepCount: number;
  commands: StepCommands;
}

/** Moves, duplicates and deletes the step at `index`. */
const StepCommandBar = memo(
  ({
    stepId,
    index,
    groupLength,
    stepCount,
    commands,
  }: StepCommandBarProps) => {
    const { t } = useTranslation();
    return (
      <>
        <View style={styles.tiles}>
          <CommandTile
            icon={ArrowUp}
            label={t('macros.commands.up')}
            isDisabled={index === 0}
            onPress={() => commands.moveStepByOne(index, 'up')}
          />
          <CommandTile
            icon={ArrowDown}
            label={t('macros.commands.down')}
            isDisabled={index + groupLength === stepCount}
            onPress={() => commands.moveStepByOne(index, 'down')}
          />
          <CommandTile
            icon={ListStart}
            label={t('macros.commands.insertAbove')}
            onPress={() =>
              commands.setSelection({ stepId, insertsAbove: true })
            }
          />
          <CommandTile
            icon={Copy}
            label={t('macros.commands.duplicate')}
            onPress={() => commands.duplicateStep(index)}
          />
          <CommandTile
            icon={Trash}
            label={t('common.delete')}
            tone="danger"
            onPress={() => commands.deleteSteps(index, 1)}
          />
        </View>
        {groupLength > 1 && (
          <Button
            variant="outlined"
            tone="danger"
            label={t('macros.commands.deleteBlock')}
            onPress={() => commands.deleteSteps(index, groupLength)}
          />
        )}
      </>
    );
  },
);

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.tight },
});

export default StepCommandBar;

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
import { getStepGroup } from '../../utils/macroBlocks';
import type { StepEditor } from './useStepEditor';

interface StepCommandBarProps {
  editor: StepEditor;
  index: number;
}

/** Moves, duplicates and deletes the step at `index`. */
const StepCommandBar = ({
  editor: { steps, commands },
  index,
}: StepCommandBarProps) => {
  const { t } = useTranslation();
  const group = getStepGroup(steps, index);
  const nextIndex = index + group.length;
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
          isDisabled={nextIndex === steps.length}
          onPress={() => commands.moveStepByOne(index, 'down')}
        />
        <CommandTile
          icon={ListStart}
          label={t('macros.commands.insertAbove')}
          onPress={() =>
            commands.setSelection({
              stepId: steps[index].id,
              insertsAbove: true,
            })
          }
        />
        <CommandTile
          icon={Copy}
          label={t('common.duplicate')}
          onPress={() => commands.insertSteps(nextIndex, group)}
        />
        <CommandTile
          icon={Trash}
          label={t('common.delete')}
          tone="danger"
          onPress={() => commands.deleteSteps(index, 1)}
        />
      </View>
      {group.length > 1 && (
        <Button
          variant="outlined"
          tone="danger"
          label={t('macros.commands.deleteBlock')}
          onPress={() => commands.deleteSteps(index, group.length)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.tight },
});

export default StepCommandBar;

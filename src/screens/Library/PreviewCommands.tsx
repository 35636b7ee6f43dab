import { StyleSheet, View } from 'react-native';
import AppWindow from 'lucide-react-native/icons/app-window';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import CommandTile from '../../components/CommandTile';
import { SPACING } from '../../constants/design';
import type { Layout } from '../../types/layout';
import { useLayoutUsage } from './useLayoutUsage';
import type { LibraryCommands } from './useLibraryCommands';

interface PreviewCommandsProps {
  layout: Layout;
  commands: LibraryCommands;
  /** Stacks the commands in COMMAND_COLUMN_WIDTH, beside the preview. */
  isColumn: boolean;
  onAssign(): void;
  onClose(): void;
}

export const COMMAND_COLUMN_WIDTH = 184;

const PreviewCommands = ({
  layout,
  commands,
  isColumn,
  onAssign,
  onClose,
}: PreviewCommandsProps) => {
  const { t } = useTranslation();
  const { isReplaced } = useLayoutUsage(layout);
  const closeAndRun = (command: (layout: Layout) => void) => () => {
    onClose();
    command(layout);
  };
  const editTiles = (
    <>
      <CommandTile
        icon={Pencil}
        label={t('common.edit')}
        onPress={closeAndRun(commands.editLayout)}
      />
      <CommandTile
        icon={Copy}
        label={t('common.duplicate')}
        onPress={closeAndRun(commands.editDuplicate)}
      />
    </>
  );
  const usageTiles = (
    <>
      <CommandTile
        icon={AppWindow}
        label={t('layouts.action.assign')}
        onPress={onAssign}
      />
      {isReplaced && (
        <CommandTile
          icon={RotateCcw}
          label={t('layouts.action.reinstate')}
          tone="warning"
          onPress={closeAndRun(commands.reinstateLayout)}
        />
      )}
      {!layout.builtIn && (
        <CommandTile
          icon={Trash2}
          label={t('common.delete')}
          tone="danger"
          onPress={closeAndRun(commands.deleteLayout)}
        />
      )}
    </>
  );
  const showBesideButton = (
    <Button
      variant="outlined"
      label={t('layouts.action.showBeside')}
      onPress={closeAndRun(() => commands.showLayout(layout, 1))}
    />
  );
  const showButton = (
    <Button
      label={t('layouts.action.show')}
      onPress={closeAndRun(() => commands.showLayout(layout, 0))}
    />
  );
  return isColumn ? (
    <View style={styles.column}>
      <View style={styles.tiles}>{editTiles}</View>
      <View style={styles.tiles}>{usageTiles}</View>
      {showBesideButton}
      {showButton}
    </View>
  ) : (
    <>
      <View style={styles.tiles}>
        {editTiles}
        {usageTiles}
      </View>
      <ButtonRow>
        {showBesideButton}
        {showButton}
      </ButtonRow>
    </>
  );
};

const styles = StyleSheet.create({
  column: { width: COMMAND_COLUMN_WIDTH, gap: SPACING.small },
  tiles: { flexDirection: 'row', gap: SPACING.small },
});

export default PreviewCommands;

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
import ControlGrid from '../../components/controls/ControlGrid';
import DeckBackground from '../../components/controls/DeckBackground';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { MAX_COLUMN_WIDTH, RADIUS, SPACING } from '../../constants/design';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { formatNameList } from '../../i18n/describeLayout';
import type { Layout } from '../../types/layout';
import { calculateGridGeometry } from '../../utils/deck/gridGeometry';
import { useLayoutUsage } from './useLayoutUsage';
import type { LibraryCommands } from './useLibraryCommands';

interface PreviewSheetProps {
  isOpen: boolean;
  layout: Layout;
  commands: LibraryCommands;
  onAssign(): void;
  onClose(): void;
}

/** The height of the sheet's title, commands and insets. */
const RESERVED_HEIGHT = 360;
/** At these heights, the labels of a built-in layout are still legible. */
const MIN_PREVIEW_HEIGHT = { landscape: 240, portrait: 360 };

const PreviewSheet = ({
  isOpen,
  layout,
  commands,
  onAssign,
  onClose,
}: PreviewSheetProps) => {
  const { t } = useTranslation();
  const usage = useLayoutUsage(layout);
  const { width, height, isLandscape, isPhoneLandscape } = useWindowLayout();
  const previewWidth =
    Math.min(width, MAX_COLUMN_WIDTH) - 2 * (SPACING.gutter + SPACING.gap);
  const geometry = calculateGridGeometry(layout, {
    width: previewWidth,
    height: Math.max(
      height - RESERVED_HEIGHT,
      MIN_PREVIEW_HEIGHT[isLandscape ? 'landscape' : 'portrait'],
    ),
  });
  const closeAndRun = (command: (layout: Layout) => void) => () => {
    onClose();
    command(layout);
  };
  return (
    <Sheet isOpen={isOpen} title={layout.name} onClose={onClose}>
      <Text variant="caption" tone={usage.tone} style={styles.usage}>
        {usage.text}
      </Text>
      <View style={[styles.body, isPhoneLandscape && styles.commandsFirst]}>
        <DeckBackground
          role="img"
          accessible
          aria-label={formatNameList(
            t,
            layout.controls.map(({ label }) => label),
          )}
          style={styles.preview}
        >
          <ControlGrid
            layout={layout}
            width={previewWidth}
            height={geometry.height}
            mode="static"
          />
        </DeckBackground>
        <View style={styles.commands}>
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
          <CommandTile
            icon={AppWindow}
            label={t('layouts.action.assign')}
            onPress={onAssign}
          />
          {usage.isReplaced && (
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
        </View>
        <ButtonRow>
          <Button
            variant="outlined"
            label={t('layouts.action.showBeside')}
            onPress={closeAndRun(() => commands.showLayout(layout, 1))}
          />
          <Button
            label={t('layouts.action.show')}
            onPress={closeAndRun(() => commands.showLayout(layout, 0))}
          />
        </ButtonRow>
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  usage: { marginTop: -SPACING.gap, textAlign: 'center' },
  preview: {
    padding: SPACING.gap,
    borderRadius: RADIUS.chip,
    overflow: 'hidden',
  },
  body: { gap: SPACING.card },
  commandsFirst: { flexDirection: 'column-reverse' },
  commands: { flexDirection: 'row', gap: SPACING.small },
});

export default PreviewSheet;

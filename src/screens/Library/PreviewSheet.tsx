import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import ControlGrid from '../../components/controls/ControlGrid';
import DeckBackground from '../../components/controls/DeckBackground';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { MAX_COLUMN_WIDTH, RADIUS, SPACING } from '../../constants/design';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { formatNameList } from '../../i18n/describeLayout';
import type { Layout } from '../../types/layout';
import { calculateGridGeometry } from '../../utils/deck/gridGeometry';
import PreviewCommands, { COMMAND_COLUMN_WIDTH } from './PreviewCommands';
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
const MIN_PREVIEW_HEIGHT = { landscape: 212, portrait: 360 };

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
  const commandsWidth = isPhoneLandscape
    ? COMMAND_COLUMN_WIDTH + SPACING.card
    : 0;
  const previewWidth =
    Math.min(width, MAX_COLUMN_WIDTH) -
    2 * (SPACING.gutter + SPACING.gap) -
    commandsWidth;
  const geometry = calculateGridGeometry(layout, {
    width: previewWidth,
    height: Math.max(
      height - RESERVED_HEIGHT,
      MIN_PREVIEW_HEIGHT[isLandscape ? 'landscape' : 'portrait'],
    ),
  });
  return (
    <Sheet isOpen={isOpen} title={layout.name} onClose={onClose}>
      <Text variant="caption" tone={usage.tone} style={styles.usage}>
        {usage.text}
      </Text>
      <View style={[styles.body, isPhoneLandscape && styles.shortBody]}>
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
        <PreviewCommands
          layout={layout}
          commands={commands}
          isColumn={isPhoneLandscape}
          onAssign={onAssign}
          onClose={onClose}
        />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  usage: { marginTop: -SPACING.gap, textAlign: 'center' },
  preview: {
    justifyContent: 'center',
    padding: SPACING.gap,
    borderRadius: RADIUS.chip,
    overflow: 'hidden',
  },
  body: { gap: SPACING.card },
  shortBody: { flexDirection: 'row' },
});

export default PreviewSheet;

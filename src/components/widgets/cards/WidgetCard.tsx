import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';
import Card from '../../Card';
import Icon from '../../Icon';
import { WIDGET_APPEARANCE } from '../widgetAppearance';
import WidgetText, { WidgetScaleContext } from '../WidgetText';
import { RADIUS, SPACING } from '../../../constants/design';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTokens } from '../../../hooks/useTokens';
import type { Size } from '../../../types/common';
import { mixColors } from '../../../utils/color';
import { clamp } from '../../../utils/number';
import type { WidgetCell } from '../../../utils/widgets/widgetGrid';
import ElapsedLabel from './ElapsedLabel';
import ShortElapsedLabel from './ShortElapsedLabel';

export interface WidgetProps {
  cell: WidgetCell;
}

interface WidgetCardProps extends WidgetProps {
  title: string;
  /** Replaces the widget's usual icon. */
  icon?: LucideIcon;
  /** Adds the age of the displayed value to the header. */
  updatedAt?: string;
  children: ReactNode;
}

/** The content height at which a row of details fits below the main value. */
export const MIN_HEIGHT_WITH_FOOTER = 82;

/** In a narrower card, a long title leaves room for a short age but not for the icon. */
const MIN_WIDE_CARD_WIDTH = 215;
const MAX_SHORT_TITLE_LENGTH = 7;

const HEADER_HEIGHT = 16;
const HEADER_GAP = 6;
const VERTICAL_PADDING = 12;
const BORDER_WIDTH = 1;
const FADE_RATIO = 0.5;

/** Returns the space for a card's children, before scaling. */
export function getContentSize({ width, height }: Size): Size {
  return {
    width: width - 2 * (SPACING.card + BORDER_WIDTH),
    height:
      height -
      2 * (VERTICAL_PADDING + BORDER_WIDTH) -
      HEADER_HEIGHT -
      HEADER_GAP,
  };
}

/** Returns the font size of a card's main value, which is equal for the cards of one row. */
export function getValueSize(cell: Size): number {
  const { height } = getContentSize(cell);
  const heightRatio = height >= MIN_HEIGHT_WITH_FOOTER ? 0.38 : 0.56;
  return clamp(height * heightRatio, 30, 52);
}

const WidgetCard = ({
  cell,
  title,
  icon,
  updatedAt,
  children,
}: WidgetCardProps) => {
  const scale = useContext(WidgetScaleContext);
  const { Gradient } = useRuntime().services;
  const { colors, tones, isDark } = useTokens();
  const appearance = WIDGET_APPEARANCE[cell.kind];
  const tone = appearance.tone ?? 'secondary';
  const hasFullHeader =
    updatedAt === undefined ||
    cell.width >= MIN_WIDE_CARD_WIDTH ||
    title.length <= MAX_SHORT_TITLE_LENGTH;
  const AgeLabel = hasFullHeader ? ElapsedLabel : ShortElapsedLabel;
  const surface = appearance.tone
    ? tones[appearance.tone].surface
    : colors.input;
  const fadedSurface = mixColors(
    surface,
    isDark ? colors.background : colors.card,
    FADE_RATIO,
  );
  return (
    <Card
      testID={`widget-${cell.kind}`}
      tone={appearance.tone}
      style={{
        width: cell.width * scale,
        height: cell.height * scale,
        gap: HEADER_GAP * scale,
        paddingHorizontal: SPACING.card * scale,
        paddingVertical: VERTICAL_PADDING * scale,
        borderRadius: RADIUS.card * scale,
      }}
    >
      <Gradient
        colors={[surface, fadedSurface]}
        style={[
          StyleSheet.absoluteFill,
          { borderRadius: RADIUS.card * scale - BORDER_WIDTH },
        ]}
      />
      <View
        style={[
          styles.header,
          { height: HEADER_HEIGHT * scale, gap: HEADER_GAP * scale },
        ]}
      >
        {hasFullHeader && (
          <View>
            <Icon
              icon={icon ?? appearance.icon}
              size={15 * scale}
              tone={tone}
            />
          </View>
        )}
        <View style={styles.title}>
          <WidgetText role="heading" variant="section" tone={tone} size={11}>
            {title}
          </WidgetText>
        </View>
        {updatedAt !== undefined && (
          <AgeLabel timestamp={updatedAt} tone={tone} />
        )}
      </View>
      <View style={styles.content}>{children}</View>
    </Card>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, alignItems: 'flex-start' },
  content: { flex: 1, justifyContent: 'space-between' },
});

export default WidgetCard;

import { useContext } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { WIDGET_APPEARANCE } from '../widgetAppearance';
import WidgetText, {
  MAX_WIDGET_FONT_SCALE,
  WidgetScaleContext,
} from '../WidgetText';
import { SPACING } from '../../../constants/design';
import { clamp } from '../../../utils/number';
import { getContentSize, type WidgetProps } from './WidgetCard';
import WidgetMessage, { type WidgetStatus } from './WidgetMessage';

export interface WidgetListItem {
  label: string;
  value: string;
}

interface WidgetListProps extends WidgetProps {
  items: WidgetListItem[];
  emptyStatus: WidgetStatus;
  /** Keeps each value beside its label even in a narrow card. */
  hasShortLabels?: boolean;
}

const MIN_ROW_HEIGHT = 23;
const MIN_STACKED_ROW_HEIGHT = 34;
/** A list that is shorter than its card spreads by at most this factor. */
const MAX_ROW_STRETCH = 1.35;
const MIN_INLINE_WIDTH = 200;

/** Shows as many of `items` as fit the card. */
const WidgetList = ({
  cell,
  items,
  emptyStatus,
  hasShortLabels,
}: WidgetListProps) => {
  const scale = useContext(WidgetScaleContext);
  const fontScale = clamp(
    useWindowDimensions().fontScale,
    1,
    MAX_WIDGET_FONT_SCALE,
  );
  if (items.length === 0) {
    return <WidgetMessage cell={cell} {...emptyStatus} />;
  }
  const { width, height } = getContentSize(cell);
  const isInline = hasShortLabels || width >= MIN_INLINE_WIDTH;
  const minRowHeight = isInline
    ? MIN_ROW_HEIGHT
    : MIN_STACKED_ROW_HEIGHT * fontScale;
  const visibleItems = items.slice(0, Math.floor(height / minRowHeight));
  const rowHeight = Math.min(
    height / visibleItems.length,
    minRowHeight * MAX_ROW_STRETCH,
  );
  return (
    <View>
      {visibleItems.map(({ label, value }, index) => (
        <View
          key={index}
          accessible
          style={[
            isInline ? styles.inline : styles.stacked,
            { height: rowHeight * scale },
          ]}
        >
          <WidgetText
            size={isInline ? 14 : 13}
            style={!hasShortLabels && styles.shrinkable}
          >
            {label}
          </WidgetText>
          <WidgetText
            variant="label"
            tone={isInline ? 'neutral' : WIDGET_APPEARANCE[cell.kind].tone}
            size={isInline ? 13.5 : 11}
            style={hasShortLabels && styles.shrinkable}
          >
            {value}
          </WidgetText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  inline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.small,
  },
  stacked: { alignItems: 'flex-start', justifyContent: 'center' },
  shrinkable: { flexShrink: 1 },
});

export default WidgetList;

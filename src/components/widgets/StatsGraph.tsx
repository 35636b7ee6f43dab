import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import type { Size } from '../../types/common';
import type { Stats } from '../../types/messages';

interface StatsGraphProps {
  history: Stats[];
  color: string;
}

const STROKE_WIDTH = 1.75;
const AREA_OPACITY = 0.14;
/** The vertical axis covers at least this load, so that an idle computer draws a low line. */
const MIN_AXIS_PERCENT = 60;

/** Returns a path through `percents` with a horizontal tangent at each, which cannot overshoot. */
function createCurvePath(percents: number[], { width, height }: Size): string {
  const axisPercent = Math.max(MIN_AXIS_PERCENT, ...percents);
  const yValues = percents.map(
    percent =>
      STROKE_WIDTH + (1 - percent / axisPercent) * (height - 2 * STROKE_WIDTH),
  );
  const stepWidth = width / (percents.length - 1);
  const segments = yValues.slice(1).map((y, index) => {
    const middleX = (index + 0.5) * stepWidth;
    return `C${middleX} ${yValues[index]} ${middleX} ${y} ${
      (index + 1) * stepWidth
    } ${y}`;
  });
  return `M0 ${yValues[0]}${segments.join('')}H${width}`;
}

/** Draws the processor load in the remaining height of its parent. */
const StatsGraph = ({ history, color }: StatsGraphProps) => {
  const { t } = useTranslation();
  const [size, handleLayout] = useMeasuredSize();
  const percents = history.map(({ cpu }) => cpu);
  const curve =
    size && percents.length > 0 ? createCurvePath(percents, size) : null;
  return (
    <View
      role="img"
      aria-label={t('widgets.stats.history')}
      style={styles.graph}
      onLayout={handleLayout}
    >
      {size && curve !== null && (
        <Svg {...size} style={styles.canvas}>
          <Path
            d={`${curve}V${size.height}H0Z`}
            fill={color}
            fillOpacity={AREA_OPACITY}
          />
          <Path
            d={curve}
            fill="none"
            stroke={color}
            strokeWidth={STROKE_WIDTH}
          />
        </Svg>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  graph: { flex: 1 },
  canvas: { position: 'absolute' },
});

export default StatsGraph;

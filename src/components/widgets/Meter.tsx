import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyAlpha } from '../../utils/color';
import { clamp } from '../../utils/number';
import { WidgetScaleContext } from './WidgetText';

interface MeterProps {
  percent: number;
  color: string;
}

const THICKNESS = 4;
const TRACK_ALPHA = 0.18;

/** Illustrates a value that is also written beside it, so screen readers skip it. */
const Meter = ({ percent, color }: MeterProps) => {
  const height = THICKNESS * useContext(WidgetScaleContext);
  return (
    <View
      aria-hidden
      style={[
        styles.track,
        { height, backgroundColor: applyAlpha(color, TRACK_ALPHA) },
      ]}
    >
      <View
        style={[
          styles.fill,
          { width: `${clamp(percent, 0, 100)}%`, backgroundColor: color },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: THICKNESS },
  fill: { flex: 1, borderRadius: THICKNESS },
});

export default Meter;

import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import TimeNumeral from '../TimeNumeral';
import WidgetText, { WidgetScaleContext } from '../WidgetText';
import { MINUTE_MS } from '../../../constants/time';
import { useNow } from '../../../hooks/useNow';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { clamp } from '../../../utils/number';
import type { WidgetProps } from './WidgetCard';

const ClockWidget = ({ cell: { width, height } }: WidgetProps) => {
  const scale = useContext(WidgetScaleContext);
  const nowMs = useNow(MINUTE_MS);
  const { formatClockParts, formatDate } = useTimeFormat();
  const digitSize = Math.min(height * 0.6, width * 0.32);
  return (
    <View
      testID="widget-clock"
      accessible
      style={[styles.clock, { width: width * scale, height: height * scale }]}
    >
      <TimeNumeral
        parts={formatClockParts(nowMs)}
        size={digitSize}
        maxWidth={width}
      />
      <WidgetText
        tone="secondary"
        size={clamp(digitSize * 0.17, 15, 22)}
        style={{ marginBottom: digitSize * 0.16 * scale }}
      >
        {formatDate(nowMs, 'long')}
      </WidgetText>
    </View>
  );
};

const styles = StyleSheet.create({
  clock: { alignItems: 'center', justifyContent: 'center' },
});

export default ClockWidget;

import { StyleSheet, View } from 'react-native';
import { MINUTE_MS } from '../../constants/time';
import { useNow } from '../../hooks/useNow';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import type { DeckWidgetContentProps } from './DeckWidget';
import TimeNumeral from './TimeNumeral';
import WidgetText from './WidgetText';

const MIN_LONG_DATE_WIDTH = 170;

const DeckClock = ({ width, height, colors }: DeckWidgetContentProps) => {
  const nowMs = useNow(MINUTE_MS);
  const { formatClockParts, formatDate } = useTimeFormat();
  return (
    <View accessible style={styles.clock}>
      <TimeNumeral
        parts={formatClockParts(nowMs)}
        size={height * 0.55}
        maxWidth={width}
        color={colors.text}
      />
      <WidgetText size={12} style={{ color: colors.hint }}>
        {formatDate(nowMs, width >= MIN_LONG_DATE_WIDTH ? 'long' : 'short')}
      </WidgetText>
    </View>
  );
};

const styles = StyleSheet.create({
  clock: { alignItems: 'center' },
});

export default DeckClock;

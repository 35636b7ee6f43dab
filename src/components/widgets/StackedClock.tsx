import { StyleSheet, View } from 'react-native';
import { MINUTE_MS } from '../../constants/time';
import { useNow } from '../../hooks/useNow';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useTokens } from '../../hooks/useTokens';
import Numeral from './Numeral';
import WidgetText from './WidgetText';

const DIGIT_SIZE = 32;
const MAX_WIDTH = 48;

/** The hour above the minute, for a column that is too narrow for a whole time. */
const StackedClock = () => {
  const color = useTokens().deck.text;
  const nowMs = useNow(MINUTE_MS);
  const { formatClockParts, formatTime } = useTimeFormat();
  const { hour, minute, period } = formatClockParts(nowMs);
  return (
    <View accessible aria-label={formatTime(nowMs)} style={styles.clock}>
      <Numeral
        value={hour}
        size={DIGIT_SIZE}
        maxWidth={MAX_WIDTH}
        color={color}
      />
      <Numeral
        value={minute}
        size={DIGIT_SIZE}
        maxWidth={MAX_WIDTH}
        color={color}
      />
      {period !== '' && (
        <WidgetText size={11} style={{ color }}>
          {period}
        </WidgetText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  clock: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

export default StackedClock;

import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MINUTE_MS } from '../../constants/time';
import { useNow } from '../../hooks/useNow';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useTokens } from '../../hooks/useTokens';
import Card from '../Card';
import TimeNumeral from './TimeNumeral';

interface ClockCardProps {
  digitSize: number;
  style: StyleProp<ViewStyle>;
}

const MAX_TIME_WIDTH = 110;

const ClockCard = ({ digitSize, style }: ClockCardProps) => {
  const { blue } = useTokens().tones;
  const parts = useTimeFormat().formatClockParts(useNow(MINUTE_MS));
  return (
    <Card accessible tone="blue" style={[styles.card, style]}>
      <TimeNumeral
        parts={parts}
        size={digitSize}
        maxWidth={MAX_TIME_WIDTH}
        color={blue.foreground}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { minWidth: 96, alignItems: 'center', justifyContent: 'center' },
});

export default ClockCard;

import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MINUTE_MS } from '../../constants/time';
import { useNow } from '../../hooks/useNow';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useTokens } from '../../hooks/useTokens';
import InfoCard from './InfoCard';
import TimeNumeral from './TimeNumeral';

interface ClockCardProps {
  digitSize: number;
  style: StyleProp<ViewStyle>;
}

const MAX_TIME_WIDTH = 110;

const ClockCard = ({ digitSize, style }: ClockCardProps) => {
  const { panel } = useTokens().deck;
  const parts = useTimeFormat().formatClockParts(useNow(MINUTE_MS));
  return (
    <InfoCard accessible style={[styles.card, style]}>
      <TimeNumeral
        parts={parts}
        size={digitSize}
        maxWidth={MAX_TIME_WIDTH}
        color={panel.highlightText}
      />
    </InfoCard>
  );
};

const styles = StyleSheet.create({
  card: { minWidth: 96, alignItems: 'center', justifyContent: 'center' },
});

export default ClockCard;

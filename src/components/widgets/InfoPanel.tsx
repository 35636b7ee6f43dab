import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/design';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useTokens } from '../../hooks/useTokens';
import { selectStats } from '../../store/connection/selectors';
import { selectWidgetConfigs } from '../../store/widgets/selectors';
import type { ChromeVariant } from '../../types/deck';
import ClockCard from './ClockCard';
import InfoCard from './InfoCard';
import NextEventCard from './NextEventCard';
import StackedClock from './StackedClock';
import StatsMeters from './StatsMeters';

interface InfoPanelProps {
  variant: ChromeVariant;
}

const MIN_HEIGHT_WITH_STATS = 150;
const MIN_HEIGHT_WITH_EVENT = 240;

/** The deck's clock, computer stats and next event. It fills its parent, and omits what does not fit. */
const InfoPanel = memo(({ variant }: InfoPanelProps) => {
  const { panel } = useTokens().deck;
  const stats = useAppSelector(state =>
    variant === 'narrow' ? null : selectStats(state),
  );
  const showsEvents = useAppSelector(selectWidgetConfigs).events.isEnabled;
  const [size, handleLayout] = useMeasuredSize();
  if (variant === 'narrow') {
    return <StackedClock />;
  }
  const meters = stats && (
    <StatsMeters stats={stats} direction={variant} colors={panel} />
  );
  if (variant === 'row') {
    return (
      <View style={[styles.panel, styles.row]} onLayout={handleLayout}>
        <ClockCard
          digitSize={22}
          style={[styles.rowCard, !meters && styles.wideCard]}
        />
        {meters && (
          <InfoCard style={[styles.rowCard, styles.wideCard]}>
            {meters}
          </InfoCard>
        )}
      </View>
    );
  }
  const height = size?.height ?? 0;
  return (
    <View style={styles.panel} onLayout={handleLayout}>
      <ClockCard digitSize={27} style={styles.columnClock} />
      {meters && height >= MIN_HEIGHT_WITH_STATS && (
        <InfoCard>{meters}</InfoCard>
      )}
      {showsEvents && height >= MIN_HEIGHT_WITH_EVENT && <NextEventCard />}
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { flex: 1, alignSelf: 'stretch', gap: SPACING.small },
  row: { flexDirection: 'row' },
  rowCard: { justifyContent: 'center', paddingVertical: 0 },
  wideCard: { flex: 1 },
  columnClock: { height: 56, padding: 0 },
});

export default InfoPanel;

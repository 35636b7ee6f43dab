import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/design';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useTokens } from '../../hooks/useTokens';
import { selectStats } from '../../store/connection/selectors';
import { selectWidgetConfigs } from '../../store/widgets/selectors';
import type { ChromeVariant } from '../../types/deck';
import Card from '../Card';
import ClockCard from './ClockCard';
import NextEventCard from './NextEventCard';
import StackedClock from './StackedClock';
import StatsMeters from './StatsMeters';
import { getCardColors } from './widgetColors';

interface InfoPanelProps {
  variant: ChromeVariant;
}

const MIN_HEIGHT_WITH_STATS = 150;
const MIN_HEIGHT_WITH_EVENT = 240;

/** The deck's clock, computer stats and next event. It fills its parent, and omits what does not fit. */
const InfoPanel = memo(({ variant }: InfoPanelProps) => {
  const tokens = useTokens();
  const stats = useAppSelector(state =>
    variant === 'narrow' ? null : selectStats(state),
  );
  const showsEvents = useAppSelector(selectWidgetConfigs).events.isEnabled;
  const [size, handleLayout] = useMeasuredSize();
  if (variant === 'narrow') {
    return <StackedClock />;
  }
  const meters = stats && (
    <StatsMeters
      stats={stats}
      direction={variant}
      colors={getCardColors(tokens)}
    />
  );
  if (variant === 'row') {
    return (
      <View style={[styles.panel, styles.row]} onLayout={handleLayout}>
        <ClockCard
          digitSize={22}
          style={[styles.rowCard, !meters && styles.wideCard]}
        />
        {meters && (
          <Card style={[styles.rowCard, styles.wideCard]}>{meters}</Card>
        )}
      </View>
    );
  }
  const height = size?.height ?? 0;
  return (
    <View style={styles.panel} onLayout={handleLayout}>
      <ClockCard digitSize={27} style={styles.columnClock} />
      {meters && height >= MIN_HEIGHT_WITH_STATS && <Card>{meters}</Card>}
      {showsEvents && height >= MIN_HEIGHT_WITH_EVENT && <NextEventCard />}
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { flex: 1, alignSelf: 'stretch', gap: SPACING.small },
  row: { flexDirection: 'row' },
  rowCard: {
    justifyContent: 'center',
    paddingVertical: 0,
    borderRadius: RADIUS.control,
  },
  wideCard: { flex: 1 },
  columnClock: { height: 56, padding: 0 },
});

export default InfoPanel;

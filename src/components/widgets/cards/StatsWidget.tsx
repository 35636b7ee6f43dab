import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import StatsGraph from '../StatsGraph';
import StatsMeters from '../StatsMeters';
import { getCardColors } from '../widgetColors';
import { SPACING } from '../../../constants/design';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useTokens } from '../../../hooks/useTokens';
import { selectActiveComputer } from '../../../store/computers/selectors';
import { selectIsConnected } from '../../../store/connection/selectors';
import {
  selectStatsHistory,
  selectWidgetReadings,
} from '../../../store/widgets/selectors';
import { describePendingValue } from './describeMissingFeed';
import WidgetCard, { type WidgetProps } from './WidgetCard';
import WidgetMessage from './WidgetMessage';

const StatsWidget = ({ cell }: WidgetProps) => {
  const { t } = useTranslation();
  const colors = getCardColors(useTokens());
  const computerName = useAppSelector(
    state => selectActiveComputer(state)?.name,
  );
  const isConnected = useAppSelector(selectIsConnected);
  const liveHistory = useAppSelector(selectStatsHistory);
  const storedReading = useAppSelector(selectWidgetReadings).stats;
  const staleReading = liveHistory.length === 0 ? storedReading : undefined;
  const history = staleReading?.value ?? liveHistory;
  return (
    <WidgetCard
      cell={cell}
      title={computerName ?? t('widgets.stats.name')}
      updatedAt={staleReading?.updatedAt}
    >
      {history.length > 0 ? (
        <View style={styles.content}>
          <StatsGraph history={history} color={colors.highlight} />
          <StatsMeters stats={history.at(-1)} direction="row" colors={colors} />
        </View>
      ) : (
        <WidgetMessage cell={cell} {...describePendingValue(t, isConnected)} />
      )}
    </WidgetCard>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.small },
});

export default StatsWidget;

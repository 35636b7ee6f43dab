import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/design';
import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { useNow } from '../../hooks/useNow';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useTokens } from '../../hooks/useTokens';
import { useWidgetFeed } from '../../hooks/useWidgetFeed';
import InfoCard from './InfoCard';
import WidgetText from './WidgetText';

const LOOKAHEAD_MS = 12 * HOUR_MS;

/** The next timed event. It renders nothing when none starts within LOOKAHEAD_MS. */
const NextEventCard = () => {
  const { t } = useTranslation();
  const { panel } = useTokens().deck;
  const nowMs = useNow(MINUTE_MS);
  const { formatCountdown, formatTime } = useTimeFormat();
  const event = useWidgetFeed('events').reading?.value.find(
    ({ isAllDay, startsAt }) => !isAllDay && Date.parse(startsAt) > nowMs,
  );
  if (!event || Date.parse(event.startsAt) - nowMs > LOOKAHEAD_MS) {
    return null;
  }
  const startMs = Date.parse(event.startsAt);
  return (
    <InfoCard accessible style={styles.card}>
      <WidgetText
        variant="section"
        size={11}
        style={{ color: panel.highlightText }}
      >
        {startMs - nowMs < HOUR_MS
          ? formatCountdown(startMs, nowMs)
          : formatTime(startMs)}
      </WidgetText>
      <WidgetText
        variant="label"
        size={13}
        numberOfLines={2}
        style={{ color: panel.text }}
      >
        {event.title || t('widgets.untitled')}
      </WidgetText>
    </InfoCard>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', gap: SPACING.tight, paddingVertical: 12 },
});

export default NextEventCard;

import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/design';
import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { useNow } from '../../hooks/useNow';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useWidgetFeed } from '../../hooks/useWidgetFeed';
import Card from '../Card';
import WidgetText from './WidgetText';

const LOOKAHEAD_MS = 12 * HOUR_MS;

/** The next timed event. It renders nothing when none starts within LOOKAHEAD_MS. */
const NextEventCard = () => {
  const { t } = useTranslation();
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
    <Card accessible tone="green" style={styles.card}>
      <WidgetText variant="section" tone="green" size={11}>
        {startMs - nowMs < HOUR_MS
          ? formatCountdown(startMs, nowMs)
          : formatTime(startMs)}
      </WidgetText>
      <WidgetText variant="label" size={13} numberOfLines={2}>
        {event.title || t('widgets.untitled')}
      </WidgetText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', gap: SPACING.tight, paddingVertical: 12 },
});

export default NextEventCard;

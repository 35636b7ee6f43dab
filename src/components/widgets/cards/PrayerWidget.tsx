import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import PrayerTimetable, { MIN_TIMETABLE_WIDTH } from '../PrayerTimetable';
import TimeNumeral from '../TimeNumeral';
import { getCardColors } from '../widgetColors';
import WidgetText from '../WidgetText';
import { usePrayerSchedule } from '../../../hooks/usePrayerSchedule';
import { useTokens } from '../../../hooks/useTokens';
import { describeMissingLocation } from './describeMissingFeed';
import FollowingPrayers from './FollowingPrayers';
import WidgetCard, {
  getContentSize,
  getValueSize,
  MIN_HEIGHT_WITH_FOOTER,
  type WidgetProps,
} from './WidgetCard';
import WidgetMessage from './WidgetMessage';

const MIN_TIMETABLE_HEIGHT = 108;

const PrayerWidget = ({ cell }: WidgetProps) => {
  const { t } = useTranslation();
  const colors = getCardColors(useTokens(), 'purple');
  const { schedule, nowMs, timeFormat } = usePrayerSchedule();
  const title = t('widgets.prayer.title');
  if (!schedule) {
    return (
      <WidgetCard cell={cell} title={title}>
        <WidgetMessage cell={cell} {...describeMissingLocation(t)} />
      </WidgetCard>
    );
  }
  const { next } = schedule;
  const { width, height } = getContentSize(cell);
  return (
    <WidgetCard cell={cell} title={title}>
      <View accessible style={styles.next}>
        <TimeNumeral
          parts={timeFormat.formatClockParts(next.timeMs)}
          size={getValueSize(cell)}
          maxWidth={width}
        />
        <WidgetText tone="purple" size={12}>
          {t(`widgets.prayer.names.${next.name}`)} ·{' '}
          {timeFormat.formatCountdown(next.timeMs, nowMs)}
        </WidgetText>
      </View>
      {width >= MIN_TIMETABLE_WIDTH && height >= MIN_TIMETABLE_HEIGHT ? (
        <PrayerTimetable
          schedule={schedule}
          timeFormat={timeFormat}
          width={width}
          colors={colors}
        />
      ) : (
        height >= MIN_HEIGHT_WITH_FOOTER && (
          <FollowingPrayers
            times={schedule.following}
            timeFormat={timeFormat}
          />
        )
      )}
    </WidgetCard>
  );
};

const styles = StyleSheet.create({
  next: { alignItems: 'flex-start' },
});

export default PrayerWidget;

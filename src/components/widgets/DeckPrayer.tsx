import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { usePrayerSchedule } from '../../hooks/usePrayerSchedule';
import type { DeckWidgetContentProps } from './DeckWidget';
import PrayerTimetable, { MIN_TIMETABLE_WIDTH } from './PrayerTimetable';
import TimeNumeral from './TimeNumeral';
import WidgetText from './WidgetText';

const MIN_TIMETABLE_HEIGHT = 110;

const DeckPrayer = ({ width, height, colors }: DeckWidgetContentProps) => {
  const { t } = useTranslation();
  const { schedule, nowMs, timeFormat } = usePrayerSchedule();
  if (!schedule) {
    return (
      <WidgetText
        size={11}
        numberOfLines={4}
        style={[styles.message, { color: colors.hint }]}
      >
        {t('widgets.location.missing')}
      </WidgetText>
    );
  }
  const { name, timeMs } = schedule.next;
  const hasTimetable =
    width >= MIN_TIMETABLE_WIDTH && height >= MIN_TIMETABLE_HEIGHT;
  return (
    <>
      <View accessible style={styles.next}>
        <WidgetText
          variant="section"
          size={11}
          style={{ color: colors.highlightText }}
        >
          {t(`widgets.prayer.names.${name}`)}
        </WidgetText>
        <TimeNumeral
          parts={timeFormat.formatClockParts(timeMs)}
          size={height * (hasTimetable ? 0.26 : 0.38)}
          maxWidth={width}
          color={colors.text}
        />
        <WidgetText size={11} style={{ color: colors.hint }}>
          {timeFormat.formatCountdown(timeMs, nowMs)}
        </WidgetText>
      </View>
      {hasTimetable && (
        <PrayerTimetable
          schedule={schedule}
          timeFormat={timeFormat}
          width={width}
          colors={colors}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  message: { textAlign: 'center' },
  next: { alignItems: 'center' },
});

export default DeckPrayer;

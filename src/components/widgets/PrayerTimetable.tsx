import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { RADIUS, SPACING } from '../../constants/design';
import type { TimeFormat } from '../../i18n/timeFormat';
import { applyAlpha } from '../../utils/color';
import type { PrayerSchedule } from '../../utils/widgets/prayerTimes';
import type { WidgetColors } from './widgetColors';
import WidgetText, { WidgetScaleContext } from './WidgetText';

interface PrayerTimetableProps {
  schedule: PrayerSchedule;
  timeFormat: TimeFormat;
  width: number;
  colors: WidgetColors;
}

export const MIN_TIMETABLE_WIDTH = 215;
const MIN_WIDTH_WITH_SUNRISE = 300;
const HIGHLIGHT_ALPHA = 0.18;

/** The day's times side by side, with the next prayer highlighted. */
const PrayerTimetable = ({
  schedule,
  timeFormat,
  width,
  colors,
}: PrayerTimetableProps) => {
  const { t } = useTranslation();
  const scale = useContext(WidgetScaleContext);
  const times = schedule.timetable.filter(
    ({ name }) => name !== 'sunrise' || width >= MIN_WIDTH_WITH_SUNRISE,
  );
  return (
    <View style={styles.row}>
      {times.map(({ name, timeMs }) => {
        const isNext = name === schedule.next.name;
        return (
          <View
            key={name}
            accessible
            style={[
              styles.column,
              {
                paddingVertical: SPACING.tight * scale,
                borderRadius: RADIUS.segment * scale,
              },
              isNext && {
                backgroundColor: applyAlpha(colors.highlight, HIGHLIGHT_ALPHA),
              },
            ]}
          >
            <WidgetText
              size={10}
              style={{ color: isNext ? colors.text : colors.hint }}
            >
              {t(`widgets.prayer.names.${name}`)}
            </WidgetText>
            <WidgetText
              variant={isNext ? 'label' : 'body'}
              size={12}
              style={{ color: colors.text }}
            >
              {timeFormat.formatClockParts(timeMs).time}
            </WidgetText>
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row' },
  column: { flexGrow: 1, alignItems: 'center' },
});

export default PrayerTimetable;

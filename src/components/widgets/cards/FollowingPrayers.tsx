import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { TimeFormat } from '../../../i18n/timeFormat';
import type { PrayerTime } from '../../../utils/widgets/prayerTimes';
import WidgetText from '../WidgetText';

interface FollowingPrayersProps {
  times: PrayerTime[];
  timeFormat: TimeFormat;
}

/** The times after the next prayer, for a card that is too small for the whole timetable. */
const FollowingPrayers = ({ times, timeFormat }: FollowingPrayersProps) => {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {times.map(({ name, timeMs }) => (
        <View key={name} accessible style={styles.column}>
          <WidgetText tone="purple" size={10}>
            {t(`widgets.prayer.names.${name}`)}
          </WidgetText>
          <WidgetText variant="label" size={11.5}>
            {timeFormat.formatClockParts(timeMs).time}
          </WidgetText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  column: { alignItems: 'flex-start' },
});

export default FollowingPrayers;

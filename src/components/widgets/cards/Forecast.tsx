import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Icon from '../../Icon';
import WidgetText, { WidgetScaleContext } from '../WidgetText';
import { DAY_MS } from '../../../constants/time';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import type { WeatherReport } from '../../../types/widgetData';
import { getWeatherCondition } from '../../../utils/widgets/weather';
import { getWeatherIcon } from './weatherIcons';

interface ForecastProps {
  days: WeatherReport['forecast'];
  width: number;
  formatTemperature(celsius: number): string;
}

const MIN_DAY_WIDTH = 42;

/** The condition and the high of as many days as fit `width`. */
const Forecast = ({ days, width, formatTemperature }: ForecastProps) => {
  const { t } = useTranslation();
  const scale = useContext(WidgetScaleContext);
  const { formatWeekday } = useTimeFormat();
  return (
    <View
      role="list"
      aria-label={t('widgets.weather.forecast')}
      style={styles.days}
    >
      {days
        .slice(0, Math.floor(width / MIN_DAY_WIDTH))
        .map(({ date, code, tempMax }) => {
          const condition = getWeatherCondition(code);
          const weekday = formatWeekday(Date.parse(date) / DAY_MS);
          const high = formatTemperature(tempMax);
          return (
            <View
              key={date}
              accessible
              role="listitem"
              aria-label={`${weekday}, ${t(
                `widgets.weather.conditions.${condition}`,
              )}, ${high}`}
              style={styles.day}
            >
              <WidgetText tone="blue" size={10}>
                {weekday}
              </WidgetText>
              <View style={[styles.values, { gap: 3 * scale }]}>
                <Icon
                  icon={getWeatherIcon(condition, true)}
                  size={13 * scale}
                />
                <WidgetText variant="label" size={11.5}>
                  {high}
                </WidgetText>
              </View>
            </View>
          );
        })}
    </View>
  );
};

const styles = StyleSheet.create({
  days: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'flex-start' },
  values: { flexDirection: 'row', alignItems: 'center' },
});

export default Forecast;

import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Numeral from '../Numeral';
import WidgetText from '../WidgetText';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../constants/time';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useNow } from '../../../hooks/useNow';
import { useTemperatureUnit } from '../../../hooks/useTemperatureUnit';
import { useWidgetFeed } from '../../../hooks/useWidgetFeed';
import { selectWidgetLocation } from '../../../store/widgets/selectors';
import { getLocalTime } from '../../../utils/localTime';
import {
  convertTemperature,
  getWeatherCondition,
} from '../../../utils/widgets/weather';
import { describeMissingFeed } from './describeMissingFeed';
import Forecast from './Forecast';
import { getWeatherIcon } from './weatherIcons';
import WidgetCard, {
  getContentSize,
  getValueSize,
  MIN_HEIGHT_WITH_FOOTER,
  type WidgetProps,
} from './WidgetCard';
import WidgetMessage from './WidgetMessage';

/** The server answers with its last report while its own source is down. */
const STALE_AGE_MS = HOUR_MS;

const WeatherWidget = ({ cell }: WidgetProps) => {
  const { t } = useTranslation();
  const nowMs = useNow(MINUTE_MS);
  const unit = useTemperatureUnit();
  const location = useAppSelector(selectWidgetLocation);
  const { reading, error } = useWidgetFeed('weather');
  const title = location?.name ?? t('widgets.weather.name');
  if (!reading || !location) {
    return (
      <WidgetCard cell={cell} title={title}>
        <WidgetMessage
          cell={cell}
          {...describeMissingFeed(t, 'weather', error)}
        />
      </WidgetCard>
    );
  }

  const { temp, code, isDay, forecast } = reading.value;
  const { width, height } = getContentSize(cell);
  const condition = getWeatherCondition(code);
  const isStale =
    error !== undefined ||
    nowMs - Date.parse(reading.updatedAt) >= STALE_AGE_MS;
  const todayMs = getLocalTime(nowMs, location.timeZone).epochDay * DAY_MS;
  const today = forecast.find(({ date }) => Date.parse(date) === todayMs);
  const formatTemperature = (celsius: number) =>
    t('widgets.weather.degrees', { value: convertTemperature(celsius, unit) });
  return (
    <WidgetCard
      cell={cell}
      title={title}
      icon={getWeatherIcon(condition, isDay)}
      updatedAt={isStale ? reading.updatedAt : undefined}
    >
      <View accessible style={styles.current}>
        <View style={styles.temperatures}>
          <Numeral
            value={formatTemperature(temp)}
            size={getValueSize(cell)}
            maxWidth={width}
          />
          {today && (
            <View style={styles.range}>
              <WidgetText size={12}>
                ↑ {formatTemperature(today.tempMax)}
              </WidgetText>
              <WidgetText tone="blue" size={12}>
                ↓ {formatTemperature(today.tempMin)}
              </WidgetText>
            </View>
          )}
        </View>
        <WidgetText tone="blue" size={12}>
          {t(`widgets.weather.conditions.${condition}`)}
        </WidgetText>
      </View>
      {height >= MIN_HEIGHT_WITH_FOOTER && (
        <Forecast
          days={forecast.filter(({ date }) => Date.parse(date) > todayMs)}
          width={width}
          formatTemperature={formatTemperature}
        />
      )}
    </WidgetCard>
  );
};

const styles = StyleSheet.create({
  current: { alignItems: 'flex-start' },
  temperatures: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  range: { alignItems: 'flex-start' },
});

export default WeatherWidget;

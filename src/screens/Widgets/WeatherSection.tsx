import { useTranslation } from 'react-i18next';
import Section from '../../components/Section';
import SegmentedControl from '../../components/SegmentedControl';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { selectWidgetLocation } from '../../store/widgets/selectors';
import { updateWidgetSettings } from '../../store/widgets/settingsSlice';
import { TEMPERATURE_UNITS } from '../../types/widget';
import WeatherPreview from './WeatherPreview';

const WeatherSection = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const location = useAppSelector(selectWidgetLocation);
  const unit = useTemperatureUnit();
  return (
    <Section label={t('widgets.weather.name')}>
      <SegmentedControl
        label={t('widgets.weather.unit')}
        options={TEMPERATURE_UNITS.map(value => ({
          value,
          label: t(`widgets.weather.units.${value}`),
        }))}
        value={unit}
        onChange={temperatureUnit =>
          dispatch(
            updateWidgetSettings({
              kind: 'weather',
              settings: { temperatureUnit },
            }),
          )
        }
      />
      {location && <WeatherPreview />}
    </Section>
  );
};

export default WeatherSection;

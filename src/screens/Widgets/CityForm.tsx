import { useState } from 'react';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import TextField from '../../components/TextField';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRuntime } from '../../hooks/useRuntime';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import {
  locateCity,
  type CitySearchError,
  type DeviceLocationError,
} from '../../store/widgets/locationThunks';
import {
  selectWidgetConfigs,
  selectWidgetLocation,
} from '../../store/widgets/selectors';
import { formatLocation } from './formatLocation';
import WeatherPreview from './WeatherPreview';
import WidgetPreview from './WidgetPreview';

interface CityFormProps {
  deviceError: DeviceLocationError | null;
  onDone(): void;
}

const MAX_CITY_LENGTH = 100;

/** Looks a city up, then names it and, where there is room, shows its widget for the user to check. */
const CityForm = ({ deviceError, onDone }: CityFormProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { device } = useRuntime().services;
  const { isPhoneLandscape } = useWindowLayout();
  const location = useAppSelector(selectWidgetLocation);
  const isWeatherEnabled =
    useAppSelector(selectWidgetConfigs).weather.isEnabled;
  const [text, setText] = useState('');
  const [isSearching, setIsSearching] = useState(false);
  const [search, setSearch] = useState<{
    text: string;
    error: CitySearchError | null;
  }>();
  const currentSearch = search?.text === text ? search : undefined;
  const foundLocation = currentSearch?.error === null ? location : null;

  const handleSearch = async () => {
    setIsSearching(true);
    setSearch({ text, error: await dispatch(locateCity(text)) });
    setIsSearching(false);
  };

  const preview = isWeatherEnabled ? (
    <WeatherPreview />
  ) : (
    <WidgetPreview kind="prayer" />
  );
  return (
    <>
      {deviceError && !foundLocation && (
        <Notice
          icon={MapPinOff}
          message={t(`widgets.location.${deviceError}`)}
          action={
            deviceError === 'denied'
              ? {
                  label: t('common.openSettings'),
                  onPress: () => device.openAppSettings(),
                }
              : undefined
          }
        />
      )}
      <TextField
        label={t('widgets.city.label')}
        placeholder={t('widgets.city.placeholder')}
        hint={
          foundLocation
            ? t('widgets.city.found', { name: formatLocation(foundLocation) })
            : t('widgets.city.hint')
        }
        error={
          currentSearch?.error &&
          t(`widgets.city.errors.${currentSearch.error}`)
        }
        value={text}
        maxLength={MAX_CITY_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setText}
        onSubmitEditing={isSearching ? undefined : handleSearch}
      />
      {foundLocation ? (
        <>
          {!isPhoneLandscape && preview}
          <Button label={t('common.done')} onPress={onDone} />
        </>
      ) : (
        <Button
          icon={MapPin}
          label={t('widgets.city.submit')}
          isBusy={isSearching}
          onPress={handleSearch}
        />
      )}
    </>
  );
};

export default CityForm;

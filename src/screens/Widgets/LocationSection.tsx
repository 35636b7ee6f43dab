import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectWidgetLocation } from '../../store/widgets/selectors';
import { formatLocation } from './formatLocation';
import type { LocationFlow } from './useLocationFlow';

interface LocationSectionProps {
  flow: LocationFlow;
}

const LocationSection = ({ flow }: LocationSectionProps) => {
  const { t } = useTranslation();
  const location = useAppSelector(selectWidgetLocation);
  return (
    <Section label={t('widgets.location.title')}>
      <ListRow
        icon={MapPin}
        tone={location ? 'red' : 'neutral'}
        title={location ? formatLocation(location) : t('widgets.location.none')}
        subtitle={t('widgets.location.purpose')}
      />
      <ButtonRow>
        <Button
          variant="outlined"
          icon={LocateFixed}
          label={t('widgets.location.useDevice')}
          isBusy={flow.isLocating}
          onPress={flow.requestDeviceLocation}
        />
        <Button
          variant="outlined"
          icon={Search}
          label={t('widgets.city.title')}
          onPress={() => flow.setIsCityEntryOpen(true)}
        />
      </ButtonRow>
    </Section>
  );
};

export default LocationSection;

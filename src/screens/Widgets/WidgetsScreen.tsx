import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Sheet from '../../components/Sheet';
import { SPACING } from '../../constants/design';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { RootState } from '../../store/types';
import {
  selectMissingSetting,
  selectWidgetConfigs,
} from '../../store/widgets/selectors';
import { setWidgetEnabled } from '../../store/widgets/settingsSlice';
import type { ScreenProps } from '../../types/navigation';
import type { WidgetKind } from '../../types/widget';
import CityForm from './CityForm';
import LocationSection from './LocationSection';
import PrayerSection from './PrayerSection';
import RateSourceForm from './RateSourceForm';
import RateSourcesSection from './RateSourcesSection';
import RatesSection from './RatesSection';
import { useLocationFlow } from './useLocationFlow';
import { useRateSources } from './useRateSources';
import WeatherSection from './WeatherSection';
import WidgetOrderList from './WidgetOrderList';

const MIN_TWO_PANE_WIDTH = 700;

const WidgetsScreen = ({ navigation }: ScreenProps<'Widgets'>) => {
  const { t } = useTranslation();
  const store = useStore<RootState>();
  const configs = useAppSelector(selectWidgetConfigs);
  const locationFlow = useLocationFlow();
  // A rotation remounts the sections, so the sheets that hold typed text belong to the screen.
  const [isSourceFormOpen, setIsSourceFormOpen] = useState(false);
  const rateSources = useRateSources();
  const hasTwoPanes = useWindowLayout().width >= MIN_TWO_PANE_WIDTH;
  const closeCityEntry = () => locationFlow.setIsCityEntryOpen(false);

  const addRateSource = async (url: string) => {
    const added = await rateSources.changeSource('addRateSource', url);
    if (added.ok) {
      setIsSourceFormOpen(false);
    }
    return added;
  };

  const handleToggle = (kind: WidgetKind, isEnabled: boolean) => {
    store.dispatch(setWidgetEnabled({ kind, isEnabled }));
    if (
      isEnabled &&
      !locationFlow.isLocating &&
      selectMissingSetting(store.getState(), kind) === 'location'
    ) {
      locationFlow.requestDeviceLocation();
    }
  };

  // The location and prayer settings always show, because a deck's prayer panel uses them too.
  const options = (
    <>
      <LocationSection flow={locationFlow} />
      {configs.weather.isEnabled && <WeatherSection />}
      {configs.rates.isEnabled && <RatesSection />}
      {configs.rates.isEnabled && (
        <RateSourcesSection
          {...rateSources}
          onAdd={() => setIsSourceFormOpen(true)}
        />
      )}
      <PrayerSection />
    </>
  );

  return (
    <Screen
      title={t('widgets.title')}
      bottomBar={
        <Button
          icon={Eye}
          label={t('widgets.screensaver.preview')}
          onPress={() => navigation.navigate('Screensaver')}
        />
      }
    >
      <View style={styles.panes}>
        <WidgetOrderList
          footer={hasTwoPanes ? null : options}
          onToggle={handleToggle}
        />
        {hasTwoPanes && (
          <ScrollContent
            testID="options-pane"
            style={styles.optionsPane}
            contentContainerStyle={styles.options}
          >
            {options}
          </ScrollContent>
        )}
      </View>
      <Sheet
        isOpen={locationFlow.isCityEntryOpen}
        title={t('widgets.city.title')}
        onClose={closeCityEntry}
      >
        <CityForm
          deviceError={locationFlow.deviceError}
          onDone={closeCityEntry}
        />
      </Sheet>
      <Sheet
        isOpen={isSourceFormOpen}
        title={t('widgets.sources.add')}
        onClose={() => setIsSourceFormOpen(false)}
      >
        <RateSourceForm onSubmit={addRateSource} />
      </Sheet>
    </Screen>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  optionsPane: { flex: 1 },
  options: { paddingStart: SPACING.tight },
});

export default WidgetsScreen;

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
import RateSourcesSection from './RateSourcesSection';
import RatesSection from './RatesSection';
import { useLocationFlow } from './useLocationFlow';
import WeatherSection from './WeatherSection';
import WidgetOrderList from './WidgetOrderList';

const MIN_TWO_PANE_WIDTH = 700;

const WidgetsScreen = ({ navigation }: ScreenProps<'Widgets'>) => {
  const { t } = useTranslation();
  const store = useStore<RootState>();
  const configs = useAppSelector(selectWidgetConfigs);
  const locationFlow = useLocationFlow();
  const hasTwoPanes = useWindowLayout().width >= MIN_TWO_PANE_WIDTH;
  const closeCityEntry = () => locationFlow.setIsCityEntryOpen(false);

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
      {configs.rates.isEnabled && <RateSourcesSection />}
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
    </Screen>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  optionsPane: { flex: 1 },
  options: { paddingStart: SPACING.tight },
});

export default WidgetsScreen;

import Compass from 'lucide-react-native/icons/compass';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';
import Section from '../../components/Section';
import SelectRow from '../../components/SelectRow';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectWidgetConfigs,
  selectWidgetLocation,
} from '../../store/widgets/selectors';
import { updateWidgetSettings } from '../../store/widgets/settingsSlice';
import {
  HIGH_LATITUDE_RULES,
  MADHABS,
  PRAYER_METHODS,
  type SettingsOfWidget,
} from '../../types/widget';
import WidgetPreview from './WidgetPreview';

const PrayerSection = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const location = useAppSelector(selectWidgetLocation);
  const { settings } = useAppSelector(selectWidgetConfigs).prayer;
  const applyChange = (change: Partial<SettingsOfWidget<'prayer'>>) =>
    dispatch(updateWidgetSettings({ kind: 'prayer', settings: change }));
  return (
    <Section label={t('widgets.prayer.name')}>
      {location && <WidgetPreview kind="prayer" />}
      <SelectRow
        icon={Compass}
        tone="purple"
        title={t('widgets.prayer.method')}
        options={PRAYER_METHODS.map(value => ({
          value,
          label: t(`widgets.prayer.methods.${value}`),
        }))}
        value={settings.method}
        onChange={method => applyChange({ method })}
      />
      <SelectRow
        icon={Sunset}
        tone="purple"
        title={t('widgets.prayer.madhab')}
        options={MADHABS.map(value => ({
          value,
          label: t(`widgets.prayer.madhabs.${value}`),
        }))}
        value={settings.madhab}
        onChange={madhab => applyChange({ madhab })}
      />
      <SelectRow
        icon={SunMoon}
        tone="purple"
        title={t('widgets.prayer.highLatitudeRule')}
        options={HIGH_LATITUDE_RULES.map(value => ({
          value,
          label: t(`widgets.prayer.highLatitudeRules.${value}`),
        }))}
        value={settings.highLatitudeRule}
        onChange={highLatitudeRule => applyChange({ highLatitudeRule })}
      />
    </Section>
  );
};

export default PrayerSection;

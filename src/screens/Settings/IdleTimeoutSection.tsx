import { useTranslation } from 'react-i18next';
import Section from '../../components/Section';
import SegmentedControl from '../../components/SegmentedControl';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectSettings } from '../../store/settings/selectors';
import { updateSettings } from '../../store/settings/slice';

const TIMEOUT_MINUTES = [1, 5, 15, 30, null];

const IdleTimeoutSection = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { idleTimeoutMinutes } = useAppSelector(selectSettings);
  return (
    <Section label={t('settings.idle.title')}>
      <SegmentedControl
        label={t('settings.idle.title')}
        options={TIMEOUT_MINUTES.map(value => ({
          value,
          label:
            value === null
              ? t('settings.idle.never')
              : t('settings.idle.minutes', { amount: value }),
        }))}
        value={idleTimeoutMinutes}
        onChange={minutes =>
          dispatch(updateSettings({ idleTimeoutMinutes: minutes }))
        }
      />
    </Section>
  );
};

export default IdleTimeoutSection;

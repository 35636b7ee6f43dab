import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import SelectRow from '../../components/SelectRow';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectSettings } from '../../store/settings/selectors';
import { updateSettings } from '../../store/settings/slice';
import { LANGUAGES, type Language } from '../../types/settings';

/** Each language names itself, so that a user can find theirs from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  ar: 'العربية',
};

const LanguageRow = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedLanguage = useAppSelector(selectSettings).language;
  return (
    <SelectRow<Language | null>
      icon={Languages}
      tone="blue"
      title={t('settings.language.title')}
      options={[
        { value: null, label: t('settings.language.device') },
        ...LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] })),
      ]}
      value={selectedLanguage}
      onChange={language => dispatch(updateSettings({ language }))}
    />
  );
};

export default LanguageRow;

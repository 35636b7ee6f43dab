import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Check from 'lucide-react-native/icons/check';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import { SPACING } from '../../constants/design';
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
  const [isOpen, setIsOpen] = useState(false);
  const getName = (language: Language | null) =>
    language ? LANGUAGE_NAMES[language] : t('settings.language.device');

  const handleSelect = (language: Language | null) => {
    setIsOpen(false);
    dispatch(updateSettings({ language }));
  };

  return (
    <>
      <ListRow
        icon={Languages}
        tone="blue"
        title={t('settings.language.title')}
        subtitle={getName(selectedLanguage)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('settings.language.title')}
        onClose={() => setIsOpen(false)}
      >
        <View style={styles.list}>
          {[null, ...LANGUAGES].map(language => (
            <ListRow
              key={language ?? 'device'}
              title={getName(language)}
              isSelected={language === selectedLanguage}
              trailing={
                language === selectedLanguage ? (
                  <Icon icon={Check} tone="accent" />
                ) : null
              }
              onPress={() => handleSelect(language)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  list: { gap: SPACING.small },
});

export default LanguageRow;

import { LANGUAGES, type Language } from '../types/settings';

/** Returns the first of the device's BCP 47 `languageTags` that the app supports, else English. */
export function selectDeviceLanguage(
  languageTags: readonly string[],
): Language {
  const supported = languageTags.flatMap(tag =>
    LANGUAGES.filter(language => language === tag.split('-')[0].toLowerCase()),
  );
  return supported[0] ?? 'en';
}

/** Returns the tag for dates and numbers: the device's regional variant of `language`, if it has one. */
export function selectLocale(
  language: Language,
  languageTags: readonly string[],
): string {
  return languageTags.find(tag => tag.startsWith(`${language}-`)) ?? language;
}

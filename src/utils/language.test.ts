import { selectDeviceLanguage, selectLocale } from './language';

test.each([
  [['de-AT', 'en-GB'], 'de'],
  [['fr-FR', 'es-MX'], 'es'],
  [['ja-JP'], 'en'],
])('a device with %j uses %s', (languageTags, expected) => {
  expect(selectDeviceLanguage(languageTags)).toBe(expected);
});

test.each([
  ['es', 'es-MX'],
  ['de', 'de'],
])("%s keeps the device's region where it has one", (language, expected) => {
  expect(selectLocale(language, ['en-US', 'es-MX'])).toBe(expected);
});

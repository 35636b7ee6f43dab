// Hermes has no crypto.getRandomValues, TextDecoder or Intl.PluralRules.
import 'react-native-get-random-values';
import 'fast-text-encoding';
import 'intl-pluralrules';

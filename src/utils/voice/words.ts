import { normalizeSearchText } from '../text';

const REPLACEMENTS: [RegExp, string][] = [
  [/ß/g, 'ss'],
  // Arabic writers and recognizers use these letter forms interchangeably.
  [/\u0629/g, '\u0647'],
  [/\u0649/g, '\u064a'],
  // Apostrophes and the Arabic elongation mark are inside a word.
  [/['’\u0640]/g, ''],
  // These signs distinguish labels such as "Zoom +" and "Zoom −".
  [/\+/g, ' plus '],
  [/\u2212|(^| )-(?=\d|$)/g, ' minus '],
  // ASCII, Latin-1, Arabic and general punctuation.
  [
    /[!-/:-@[-`{-~\u00a1-\u00bf\u060c\u061b\u061f\u066a-\u066c\u2000-\u206f]/g,
    ' ',
  ],
];

/** Returns the words of `text` without case, accents or punctuation. */
export function splitWords(text: string): string[] {
  return REPLACEMENTS.reduce(
    (replaced, [pattern, replacement]) =>
      replaced.replace(pattern, replacement),
    normalizeSearchText(text),
  )
    .split(' ')
    .filter(word => word !== '');
}

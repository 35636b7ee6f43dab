const COMBINING_MARKS = /[\u0300-\u036f]|[\u064b-\u065f]/g;
// In both Arabic-Indic blocks, the low four bits of a digit's code point are its value.
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Replaces the digits of an Arabic or Persian keypad with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(ARABIC_INDIC_DIGITS, digit =>
    String(digit.charCodeAt(0) % 16),
  );
}

/** Trims `text` and replaces each run of white space with one space. */
export function collapseWhiteSpace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns at most `maxLength` UTF-16 units of `text`, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '');
}

/** Removes the differences that searches ignore: case, accents and extra white space. */
export function normalizeSearchText(text: string): string {
  return collapseWhiteSpace(
    normalizeDigits(text)
      .normalize('NFD')
      .replace(COMBINING_MARKS, '')
      .toLowerCase(),
  );
}

/** Returns the items whose text contains every word of `query`. */
export function filterByQuery<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const words = normalizeSearchText(query).split(' ');
  return items.filter(item => {
    const text = normalizeSearchText(getText(item));
    return words.every(word => text.includes(word));
  });
}

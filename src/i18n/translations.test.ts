import { LANGUAGES } from '../types/settings';
import { i18n } from '.';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenStrings(node, keyPrefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + name, value]]
      : flattenStrings(value, `${keyPrefix}${name}.`),
  );
}

const getStrings = language =>
  new Map(flattenStrings(i18n.getResourceBundle(language, 'translation')));

/** A plural form such as "one device" may leave out the count. */
const listPlaceholders = (text = '') =>
  [...new Set(text.match(/(?<={{)\w+/g))]
    .filter(name => name !== 'count')
    .sort();

const english = getStrings('en');

describe.each(LANGUAGES)('%s', language => {
  const strings = getStrings(language);

  test("has every English key, in each of the language's plural forms", () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const expectedKeys = [...english.keys()].flatMap(key =>
      pluralCategories.map(category =>
        key.replace(PLURAL_SUFFIX, `_${category}`),
      ),
    );

    expect([...strings.keys()].sort()).toEqual(
      [...new Set(expectedKeys)].sort(),
    );
  });

  test('uses the placeholders of the English text', () => {
    const mismatches = [...strings].filter(
      ([key, text]) =>
        listPlaceholders(text).join() !==
        listPlaceholders(
          english.get(key.replace(PLURAL_SUFFIX, '_other')),
        ).join(),
    );

    expect(mismatches).toEqual([]);
  });
});

test("a user's text stays text inside a translation", () => {
  const name = '$t(common.save) {{name}} <b>&';

  expect(i18n.t('common.deleted', { name })).toBe(`Deleted “${name}”`);
});

// A paragraph takes the direction of its first letter, unless a right-to-left mark precedes it.
test('no Arabic sentence starts with a Latin word or a placeholder', () => {
  const leftToRightTexts = [...getStrings('ar').values()].filter(text =>
    /^[^\u0600-\u06ff\u200f]*[a-z].*[\u0600-\u06ff]/i.test(text),
  );

  expect(leftToRightTexts).toEqual([]);
});

import fc from 'fast-check';
import { filterByQuery, normalizeSearchText, truncateText } from './text';

const CITIES = ['São Paulo', 'Köln', 'Paris'];
const searchCities = query => filterByQuery(CITIES, query, city => city);

test.each(['sao paulo', '  SÃO   PAULO ', 'paulo sa'])(
  '%j finds São Paulo',
  query => {
    expect(searchCities(query)).toEqual(['São Paulo']);
  },
);

test('a blank query finds everything', () => {
  expect(searchCities(' ')).toEqual(CITIES);
});

test('a query is text, not a pattern', () => {
  expect(searchCities('.*')).toEqual([]);
});

test('composed and decomposed text normalize alike', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      expect(normalizeSearchText(text.normalize('NFC'))).toBe(
        normalizeSearchText(text.normalize('NFD')),
      );
    }),
  );
});

test.each([
  [2, 'a'],
  [3, 'a🎬'],
])(
  'truncating to %i units leaves no half of an emoji',
  (maxLength, expected) => {
    expect(truncateText('a🎬b', maxLength)).toBe(expected);
  },
);

import fc from 'fast-check';
import { filterByQuery, normalizeSearchText } from './text';

const CITIES = ['São Paulo', 'Köln', 'Paris'];
const search = query => filterByQuery(CITIES, query, city => city);

test.each(['sao paulo', '  SÃO   PAULO ', 'paulo sa'])(
  '%j finds São Paulo',
  query => {
    expect(search(query)).toEqual(['São Paulo']);
  },
);

test('a blank query finds everything', () => {
  expect(search(' ')).toEqual(CITIES);
});

test('a query is text, not a pattern', () => {
  expect(search('.*')).toEqual([]);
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

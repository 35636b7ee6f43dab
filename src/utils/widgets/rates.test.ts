import { calculatePrice, formatPrice, getCurrencyName } from './rates';

const TABLE = { USD: 1, EUR: 0.8, GBP: 0.5 };

test('a price is a cross rate when neither currency is the base of the table', () => {
  expect(calculatePrice(TABLE, 'GBP', 'EUR')).toBe(1.6);
});

test.each([
  ['BTC', 'USD'],
  ['USD', 'BTC'],
])(
  '%s has no price in %s when the table lacks one of them',
  (currency, baseCurrency) => {
    expect(calculatePrice(TABLE, currency, baseCurrency)).toBeNull();
  },
);

test.each([
  [97410.4, 'USD', '$97,410'],
  [1.0901, 'USD', '$1.09'],
  [0.0066059, 'USD', '$0.00661'],
  [5.2, 'DOGE', '5.20 DOGE'],
])('%d %s is written as %s', (price, currency, expected) => {
  expect(formatPrice(price, currency, 'en-GB')).toBe(expected);
});

test.each([
  ['GBP', 'en', 'British pounds'],
  ['CHF', 'de', 'Schweizer Franken'],
  ['BTC', 'en', 'Bitcoin'],
  ['ZZZ', 'en', undefined],
  ['1INCH', 'en', undefined],
])('the name of %s in %s is %s', (currency, locale, expected) => {
  expect(getCurrencyName(currency, locale)).toBe(expected);
});

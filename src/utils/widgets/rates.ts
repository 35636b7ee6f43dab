import { LEFT_TO_RIGHT_MARK } from '../../constants/textDirection';
import type { RateTable } from '../../types/widgetData';

const ISO_CURRENCY_PATTERN = /^[A-Z]{3}$/;
/** Right-to-left text shows "US$" as "$US" unless a direction mark follows it. */
const LETTERED_DOLLAR_SIGN = /[A-Z]\$$/;
const MAX_FRACTION_DIGITS = 10;
const CRYPTOCURRENCY_NAMES: Record<string, string | undefined> = {
  ADA: 'Cardano',
  BTC: 'Bitcoin',
  DOGE: 'Dogecoin',
  DOT: 'Polkadot',
  ETH: 'Ethereum',
  LTC: 'Litecoin',
  SOL: 'Solana',
  USDT: 'Tether',
};

/** Returns the price of one unit of `currency` in `baseCurrency`, or null if `table` lacks either. */
export function calculatePrice(
  table: RateTable,
  currency: string,
  baseCurrency: string,
): number | null {
  const price = table[baseCurrency] / table[currency];
  return Number.isFinite(price) ? price : null;
}

/** Large prices have no decimals, and prices below 1 have three significant digits. */
function selectFractionDigits(price: number): number {
  if (price >= 1) {
    return price >= 1000 ? 0 : 2;
  }
  return Math.min(2 - Math.floor(Math.log10(price)), MAX_FRACTION_DIGITS);
}

export function formatPrice(
  price: number,
  currency: string,
  locale: string,
): string {
  const digitCount = selectFractionDigits(price);
  const digits = {
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  };
  // Intl rejects codes such as DOGE.
  return ISO_CURRENCY_PATTERN.test(currency)
    ? price
        .toLocaleString(locale, {
          ...digits,
          style: 'currency',
          currency,
          currencyDisplay: 'narrowSymbol',
        })
        .replace(LETTERED_DOLLAR_SIGN, `$&${LEFT_TO_RIGHT_MARK}`)
    : `${price.toLocaleString(locale, digits)} ${currency}`;
}

/** Returns the currency's name in the plural, or undefined if it is not known. */
export function getCurrencyName(
  currency: string,
  locale: string,
): string | undefined {
  if (
    currency in CRYPTOCURRENCY_NAMES ||
    !ISO_CURRENCY_PATTERN.test(currency)
  ) {
    return CRYPTOCURRENCY_NAMES[currency];
  }
  // Hermes has no Intl.DisplayNames, so the name is cut out of a formatted amount.
  const name = (5)
    .toLocaleString(locale, {
      style: 'currency',
      currency,
      currencyDisplay: 'name',
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    })
    .replace((5).toLocaleString(locale), '')
    .trim();
  return name === currency
    ? undefined
    : name.charAt(0).toUpperCase() + name.slice(1);
}

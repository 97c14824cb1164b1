import { MAX_DECIMAL_COUNT } from '../constants/limits';
import { getNumberFormat } from './intlFormats';

/** Formats `amount` with the currency's minor units, but at most MAX_DECIMAL_COUNT decimals. */
export function formatMoney(amount, currency, locale) {
  const options = { style: 'currency', currency };
  const minorUnitCount = getNumberFormat(locale, options).resolvedOptions().maximumFractionDigits;
  const decimalCount = Math.min(minorUnitCount, MAX_DECIMAL_COUNT);
  return getNumberFormat(locale, {
    ...options,
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  }).format(amount);
}

export function pluralizeNoun(count, noun) {
  return count === 1 ? noun : `${noun}s`;
}

export function formatCount(count, noun) {
  return `${count} ${pluralizeNoun(count, noun)}`;
}

export function formatPercent(fraction) {
  return `${Math.round(fraction * 100)}%`;
}

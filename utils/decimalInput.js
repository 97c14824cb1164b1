import { MAX_DECIMAL_COUNT } from '../constants/limits';

// The digit zero of each script that a phone's keypad types: Arabic-Indic, Persian, Devanagari,
// Bengali, Thai, Myanmar and full-width.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0x1040, 0xff10];
const ASCII_SEPARATORS = { '٫': '.', '٬': ',', '．': '.', '，': ',' };

const DECIMAL_PATTERNS = [
  /^(\d*)(?:[.,](\d*))?$/, // 1234.5 or 1234,5
  /^(\d{1,3}(?:,\d{2,3})*,\d{3})\.(\d*)$/, // 1,234.5
  /^(\d{1,3}(?:\.\d{3})+),(\d*)$/, // 1.234,5
];

function convertToAscii(character) {
  const codePoint = character.codePointAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
  if (zeroCodePoint) {
    return String(codePoint - zeroCodePoint);
  }
  return ASCII_SEPARATORS[character] ?? character;
}

/**
 * Parses a typed, non-negative number. A lone comma or dot is the decimal mark in every locale.
 * Returns `{ value }`, or `{ errorCode }` with "empty", "negative", "malformed" or "tooPrecise".
 */
export function parseDecimalInput(text) {
  const asciiText = Array.from(text.trim(), convertToAscii).join('');
  if (asciiText === '') {
    return { errorCode: 'empty' };
  }
  if (/^[-−]/.test(asciiText)) {
    return { errorCode: 'negative' };
  }
  const pattern = DECIMAL_PATTERNS.find((candidate) => candidate.test(asciiText));
  if (!pattern || !/\d/.test(asciiText)) {
    return { errorCode: 'malformed' };
  }
  const [, integerPart, fractionPart = ''] = pattern.exec(asciiText);
  if (fractionPart.length > MAX_DECIMAL_COUNT) {
    return { errorCode: 'tooPrecise' };
  }
  return { value: Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`) };
}

/** Returns the initial text of a number field: "2" or "2.50", with the locale's decimal mark. */
export function formatDecimalInput(value, locale) {
  const decimalCount = Number.isInteger(value) ? 0 : MAX_DECIMAL_COUNT;
  return value.toFixed(decimalCount).replace('.', locale.decimalSeparator);
}

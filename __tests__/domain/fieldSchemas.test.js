import * as v from 'valibot';
import {
  createDecimalInputSchema,
  emojiSchema,
  nameSchema,
  noteSchema,
  priceSchema,
  timestampSchema,
} from '../../domain/fieldSchemas';

describe('typed price', () => {
  const schema = createDecimalInputSchema(priceSchema);

  test.each([
    ['2,50', 2.5],
    ['2.50', 2.5],
    [' 2.5 ', 2.5],
    ['.5', 0.5],
    ['3.', 3],
    ['0', 0],
    ['9999.99', 9999.99],
    ['1,234.50', 1234.5],
    ['1.234,50', 1234.5],
    ['٢٫٥٠', 2.5],
    ['۲٫۵', 2.5],
    ['２．５０', 2.5],
    ['२.५', 2.5],
  ])('parses "%s" as %d', (text, expectedValue) => {
    expect(v.parse(schema, text)).toBe(expectedValue);
  });

  test.each([
    ['', 'Enter a number.'],
    ['2.5.0', 'Use digits and one decimal mark'],
    ['1e3', 'Use digits and one decimal mark'],
    ['.', 'Use digits and one decimal mark'],
    ['2²', 'Use digits and one decimal mark'],
    ['1,2.50', 'Use digits and one decimal mark'],
    ['-1', 'This can’t be negative.'],
    ['10000', 'Enter 9999.99 or less.'],
    ['2.500', 'Use at most 2 decimals'],
  ])('rejects "%s" with "%s"', (text, expectedMessage) => {
    expect(() => v.parse(schema, text)).toThrow(expectedMessage);
  });
});

describe('text', () => {
  test('counts code points against the limit', () => {
    expect(v.is(nameSchema, '🍫'.repeat(40))).toBe(true);
    expect(v.is(nameSchema, '🍫'.repeat(41))).toBe(false);
  });

  test('rejects a name of only spaces', () => {
    expect(() => v.parse(nameSchema, '  ')).toThrow('Enter a name.');
  });

  test('parses a blank note as null', () => {
    expect(v.parse(noteSchema, ' \n')).toBeNull();
  });
});

test.each([
  ['🍫', true],
  ['☕️', true],
  ['🇳🇿', true],
  ['👨‍👩‍👧', true],
  ['', false],
  ['a', false],
  ['1', false],
  ['🍫🍫', false],
])('emojiSchema accepts "%s": %s', (text, isExpectedValid) => {
  expect(v.is(emojiSchema, text)).toBe(isExpectedValid);
});

test.each([
  ['2027-01-08T21:30:00.000-05:00', true],
  ['2027-01-08T21:30:00Z', true],
  ['2027-02-31T21:30:00.000Z', false],
  ['2027-13-01T21:30:00.000Z', false],
  ['2027-01-08T21:30:00.000', false],
  ['2027-01-08T21:30:00.000+05', false],
])('timestampSchema accepts %s: %s', (text, isExpectedValid) => {
  expect(v.is(timestampSchema, text)).toBe(isExpectedValid);
});

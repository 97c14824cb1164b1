import createEmojiRegex from 'emoji-regex';
import * as v from 'valibot';
import { FEELING_LABELS, INTENSITY_LEVELS } from '../constants/cravings';
import { PHOTO_DIRECTORY } from '../constants/files';
import {
  MAX_CAPTION_LENGTH,
  MAX_DECIMAL_COUNT,
  MAX_GOAL_AMOUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PLACE_LENGTH,
  MAX_UNIT_PRICE,
  MAX_UNITS_PER_DAY,
} from '../constants/limits';
import { parseDecimalInput } from '../utils/decimalInput';
import { getRecordedDate } from '../utils/timestamps';

const SINGLE_EMOJI_PATTERN = new RegExp(`^(?:${createEmojiRegex().source})\uFE0F?$`);
const TIMESTAMP_PATTERN =
  /^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{3})?(Z|[+-][01]\d:[0-5]\d)$/;

const DECIMAL_ERROR_MESSAGES = {
  empty: 'Enter a number.',
  negative: 'This can’t be negative.',
  malformed: 'Use digits and one decimal mark, like 2.50.',
  tooPrecise: `Use at most ${MAX_DECIMAL_COUNT} decimals, and no thousands separator.`,
};

// Date.parse rolls 31 February over into March, so the parsed day is compared with the written one.
function hasExistingDate(text) {
  const date = getRecordedDate(text);
  return new Date(date).getUTCDate() === Number(date.slice(-2));
}

function createTextSchema(maxCodePointCount) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check(
      (text) => Array.from(text).length <= maxCodePointCount,
      ({ input }) =>
        `Use at most ${maxCodePointCount} characters. This has ${Array.from(input).length}.`,
    ),
  );
}

function createOptionalTextSchema(maxCodePointCount) {
  return v.nullable(
    v.pipe(
      createTextSchema(maxCodePointCount),
      v.transform((text) => text || null),
    ),
  );
}

function createDecimalSchema(maxValue) {
  return v.pipe(
    v.number(),
    v.minValue(0, DECIMAL_ERROR_MESSAGES.negative),
    v.maxValue(maxValue, `Enter ${maxValue} or less.`),
    v.check(
      (value) => Number(value.toFixed(MAX_DECIMAL_COUNT)) === value,
      DECIMAL_ERROR_MESSAGES.tooPrecise,
    ),
  );
}

/** Returns a schema that parses typed text and then applies `numberSchema`. */
export function createDecimalInputSchema(numberSchema) {
  return v.pipe(
    v.string(),
    v.transform(parseDecimalInput),
    v.check(
      ({ errorCode }) => !errorCode,
      ({ input }) => DECIMAL_ERROR_MESSAGES[input.errorCode],
    ),
    v.transform(({ value }) => value),
    numberSchema,
  );
}

export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
export const dateSchema = v.pipe(v.string(), v.isoDate(), v.check(hasExistingDate));
export const timestampSchema = v.pipe(
  v.string(),
  v.regex(TIMESTAMP_PATTERN),
  v.check(hasExistingDate),
);
export const currencySchema = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));

export const photoPathSchema = v.pipe(
  v.string('Add a photo first.'),
  v.regex(new RegExp(`^${PHOTO_DIRECTORY}/[\\w-]{1,64}\\.jpg$`)),
);

export const nameSchema = v.pipe(createTextSchema(MAX_NAME_LENGTH), v.nonEmpty('Enter a name.'));
export const emojiSchema = v.pipe(
  v.string(),
  v.trim(),
  v.regex(SINGLE_EMOJI_PATTERN, 'Pick or type one emoji.'),
);
export const captionSchema = createTextSchema(MAX_CAPTION_LENGTH);
export const labelSchema = createOptionalTextSchema(MAX_NAME_LENGTH);
export const noteSchema = createOptionalTextSchema(MAX_NOTE_LENGTH);
export const placeSchema = createOptionalTextSchema(MAX_PLACE_LENGTH);

export const priceSchema = createDecimalSchema(MAX_UNIT_PRICE);
export const unitsPerDaySchema = createDecimalSchema(MAX_UNITS_PER_DAY);
export const goalAmountSchema = v.pipe(
  createDecimalSchema(MAX_GOAL_AMOUNT),
  v.gtValue(0, 'Enter an amount above 0.'),
);

export const feelingsSchema = v.pipe(
  v.array(v.picklist(Object.keys(FEELING_LABELS))),
  v.check((feelings) => new Set(feelings).size === feelings.length),
);
export const intensitySchema = v.nullable(v.picklist(INTENSITY_LEVELS));

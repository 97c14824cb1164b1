import * as v from 'valibot';
import {
  createDecimalInputSchema,
  currencySchema,
  emojiSchema,
  feelingsSchema,
  idSchema,
  intensitySchema,
  nameSchema,
  noteSchema,
  placeSchema,
  priceSchema,
  timestampSchema,
  unitsPerDaySchema,
} from './fieldSchemas';

export const targetInputSchema = v.object({
  name: nameSchema,
  emoji: emojiSchema,
  unitPrice: createDecimalInputSchema(priceSchema),
  unitsPerDay: createDecimalInputSchema(unitsPerDaySchema),
  currency: currencySchema,
  startAt: timestampSchema,
});

export const slipInputSchema = v.object({
  targetId: idSchema,
  at: timestampSchema,
  note: noteSchema,
});

export const triggerInputSchema = v.object({
  place: placeSchema,
  feelings: feelingsSchema,
  intensity: intensitySchema,
  note: noteSchema,
});

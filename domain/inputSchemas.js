import * as v from 'valibot';
import {
  captionSchema,
  createDecimalInputSchema,
  currencySchema,
  dateSchema,
  emojiSchema,
  feelingsSchema,
  goalAmountSchema,
  idSchema,
  intensitySchema,
  labelSchema,
  nameSchema,
  noteSchema,
  photoPathSchema,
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

export const goalInputSchema = v.object({
  name: nameSchema,
  amount: createDecimalInputSchema(goalAmountSchema),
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

export const skipInputSchema = v.object({
  targetId: idSchema,
  at: timestampSchema,
  amount: createDecimalInputSchema(priceSchema),
  photoPath: v.nullable(photoPathSchema),
});

export const reasonCardInputSchema = v.object({
  photoPath: photoPathSchema,
  caption: captionSchema,
});

export const progressPhotoInputSchema = v.object({
  photoPath: photoPathSchema,
  takenAt: dateSchema,
  label: labelSchema,
});

import * as v from 'valibot';
import { APPEARANCE_OPTIONS } from '../constants/appearance';
import { OUTCOME_LABELS } from '../constants/cravings';
import { MAX_REASON_CARD_COUNT } from '../constants/limits';
import { MILESTONE_DAYS } from '../constants/milestones';
import {
  currencySchema,
  goalAmountSchema,
  idSchema,
  nameSchema,
  priceSchema,
  timestampSchema,
  unitsPerDaySchema,
} from './fieldSchemas';
import {
  progressPhotoInputSchema,
  reasonCardInputSchema,
  skipInputSchema,
  slipInputSchema,
  targetInputSchema,
  triggerInputSchema,
} from './inputSchemas';

const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const priceEntries = { unitPrice: priceSchema, unitsPerDay: unitsPerDaySchema };

// A record has its form's fields, with numbers in place of typed text, and the fields that actions
// add.
export const RECORD_SCHEMAS = {
  targets: v.object({
    id: idSchema,
    ...targetInputSchema.entries,
    ...priceEntries,
    archived: v.boolean(),
    createdAt: timestampSchema,
    pastPrices: v.array(v.object({ ...priceEntries, endAt: timestampSchema })),
    goal: v.nullable(v.object({ name: nameSchema, amount: goalAmountSchema })),
  }),
  slips: v.object({ id: idSchema, ...slipInputSchema.entries, cravingId: v.nullable(idSchema) }),
  cravings: v.object({
    id: idSchema,
    targetId: idSchema,
    startedAt: timestampSchema,
    durationSec: countSchema,
    outcome: v.picklist(Object.keys(OUTCOME_LABELS)),
    ...triggerInputSchema.entries,
  }),
  skips: v.object({ id: idSchema, ...skipInputSchema.entries, amount: priceSchema }),
  reasonCards: v.object({
    id: idSchema,
    ...reasonCardInputSchema.entries,
    order: v.pipe(countSchema, v.ltValue(MAX_REASON_CARD_COUNT)),
  }),
  progressPhotos: v.object({ id: idSchema, ...progressPhotoInputSchema.entries }),
  badges: v.object({
    id: idSchema,
    targetId: idSchema,
    milestoneDays: v.picklist(MILESTONE_DAYS),
    earnedAt: timestampSchema,
  }),
};

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS);

export const settingsSchema = v.object({
  disclaimerAcceptedAt: v.nullable(timestampSchema),
  defaultCurrency: currencySchema,
  appearance: v.picklist(APPEARANCE_OPTIONS.map(({ value }) => value)),
  hapticsEnabled: v.boolean(),
  tonesEnabled: v.boolean(),
  widgetTargetId: v.nullable(idSchema),
});

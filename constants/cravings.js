import { SECOND_MS } from './time';

export const ROUND_DURATION_SEC = 90;
export const ROUND_DURATION_MS = ROUND_DURATION_SEC * SECOND_MS;
export const INHALE_DURATION_MS = 4 * SECOND_MS;
const EXHALE_DURATION_MS = 6 * SECOND_MS;
export const BREATH_DURATION_MS = INHALE_DURATION_MS + EXHALE_DURATION_MS;

export const OUTCOME_LABELS = {
  riddenOut: 'Ridden out',
  slipped: 'Slipped',
  abandoned: 'Left early',
};
export const FEELING_LABELS = {
  hungry: 'Hungry',
  upset: 'Upset',
  lonely: 'Lonely',
  tired: 'Tired',
};
export const PRESET_PLACES = ['Home', 'Work', 'Out', 'Car', 'Other'];
export const INTENSITY_LEVELS = [1, 2, 3, 4, 5];

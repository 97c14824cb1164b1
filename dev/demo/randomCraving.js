import { startOfDay } from 'date-fns/startOfDay';
import { HOUR_MS } from '../../constants/time';
import { createTimestamp } from '../../utils/timestamps';
import { pickItem } from './random';

// Repeated entries weight the choice.
const HOURS = [8, 11, 13, 14, 15, 15, 16, 16, 19, 20, 21, 21, 21, 21, 21, 22, 22, 22, 22, 23, 23];
const OUTCOMES = ['riddenOut', 'riddenOut', 'riddenOut', 'abandoned'];
const PLACES = ['Home', 'Home', 'Home', 'Work', 'Work', 'Out', 'Car', 'Cinema', null];
const FEELINGS = [['tired'], ['tired'], ['tired', 'upset'], ['hungry'], ['upset'], ['lonely'], []];
const NOTES = [null, null, null, null, 'Long day, nothing left in the tank', 'Cake in the office'];

/** Returns a craving at a random time on the calendar day of `dayMs`. */
export function createRandomCraving(getRandomNumber, { id, targetId, dayMs }) {
  const hour = pickItem(getRandomNumber, HOURS) + getRandomNumber();
  const outcome = pickItem(getRandomNumber, OUTCOMES);
  return {
    id,
    targetId,
    startedAt: createTimestamp(startOfDay(dayMs).getTime() + Math.floor(hour * HOUR_MS)),
    durationSec: outcome === 'riddenOut' ? 90 : 35,
    outcome,
    place: pickItem(getRandomNumber, PLACES),
    feelings: pickItem(getRandomNumber, FEELINGS),
    intensity: pickItem(getRandomNumber, [null, 2, 3, 3, 4, 5]),
    note: pickItem(getRandomNumber, NOTES),
  };
}

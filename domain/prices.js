import { createTimestamp } from '../utils/timestamps';

export function hasPriceChanged(target, { unitPrice, unitsPerDay }) {
  return unitPrice !== target.unitPrice || unitsPerDay !== target.unitsPerDay;
}

/** Returns the target's pastPrices after an edit. `priceScope` is "sinceStart" or "fromNow". */
export function updatePastPrices(target, newPrice, priceScope, nowMs) {
  if (!hasPriceChanged(target, newPrice)) {
    return target.pastPrices;
  }
  if (priceScope === 'sinceStart') {
    return [];
  }
  const { unitPrice, unitsPerDay } = target;
  return [...target.pastPrices, { unitPrice, unitsPerDay, endAt: createTimestamp(nowMs) }];
}

import { evaluateBadges } from '../domain/badges';

/** Stores every badge that is due and resolves to the newly awarded ones. */
export async function awardBadges({ store, services }) {
  let awardedBadges = [];
  await store.commitChanges((state) => {
    const { keptBadges, dueBadges } = evaluateBadges(state, Date.now());
    if (dueBadges.length === 0 && keptBadges.length === state.badges.length) {
      return {};
    }
    awardedBadges = dueBadges.map((badge) => ({ id: services.createId(), ...badge }));
    return { badges: [...keptBadges, ...awardedBadges] };
  });
  return awardedBadges;
}

import { createTimestamp } from '../utils/timestamps';

export function updateSettings({ store }, changes) {
  return store.commitChanges(({ settings }) => ({ settings: { ...settings, ...changes } }));
}

export function acceptDisclaimer(dependencies) {
  return updateSettings(dependencies, {
    disclaimerAcceptedAt: createTimestamp(Date.now()),
    defaultCurrency: dependencies.services.getLocale().currency,
  });
}

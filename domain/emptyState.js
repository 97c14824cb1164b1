export const EMPTY_STATE = {
  targets: [],
  slips: [],
  cravings: [],
  skips: [],
  reasonCards: [],
  progressPhotos: [],
  badges: [],
  settings: {
    disclaimerAcceptedAt: null,
    // Replaced by the device's currency when the disclaimer is accepted.
    defaultCurrency: 'USD',
    appearance: 'system',
    hapticsEnabled: true,
    tonesEnabled: false,
    widgetTargetId: null,
  },
  activeCraving: null,
  photoDraft: null,
  // Storage keys of unreadable values that the user chose to continue without.
  retainedKeys: [],
};

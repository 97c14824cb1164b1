// Expo Go does not contain the app's own native module, so it has no widget.
export const nativeModuleStandIn = {
  writeWidgetSnapshot: async () => {},
  excludeFromBackup: async () => {},
};

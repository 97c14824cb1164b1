module.exports = (appConfig) => ({
  type: 'widget',
  name: 'SugartideWidget',
  displayName: 'Sugartide',
  bundleIdentifier: '.widget',
  deploymentTarget: '16.4',
  entitlements: {
    'com.apple.security.application-groups':
      appConfig.ios.entitlements['com.apple.security.application-groups'],
  },
  colors: {
    paletteCard: { light: '#FFFFFF', dark: '#1A1F22' },
    paletteTint: { light: '#D9F2EC', dark: '#15362F' },
    paletteText: { light: '#12181A', dark: '#F3F6F6' },
    paletteSecondary: { light: '#465256', dark: '#B4BEC2' },
    paletteAccent: { light: '#09705F', dark: '#5ED3BC' },
  },
});

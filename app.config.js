const APP_ID = 'app.sugartide';

module.exports = {
  name: 'Sugartide',
  slug: 'sugartide',
  scheme: 'sugartide',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: '#0D1012',
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-localization',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 200,
        backgroundColor: '#F3F6F6',
        dark: { image: './assets/images/splash-dark.png', backgroundColor: '#0D1012' },
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    './plugins/withAsyncStorageCapacity',
  ],
  experiments: { reactCompiler: true },
};

const APP_ID = 'app.sugartide';

// The reasons for the APIs that React Native, AsyncStorage and the Expo modules call.
const PRIVACY_API_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: 'CA92.1',
  NSPrivacyAccessedAPICategoryFileTimestamp: 'C617.1',
  NSPrivacyAccessedAPICategorySystemBootTime: '35F9.1',
  NSPrivacyAccessedAPICategoryDiskSpace: 'E174.1',
};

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
    appleTeamId: process.env.APPLE_TEAM_ID,
    entitlements: { 'com.apple.security.application-groups': [`group.${APP_ID}`] },
    infoPlist: { ITSAppUsesNonExemptEncryption: false, RCTAsyncStorageExcludeFromBackup: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(PRIVACY_API_REASONS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: '#0D1012',
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // The text is English, so the layout stays left to right.
    ['expo-localization', { supportsRTL: false }],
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
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Sugartide uses the camera for your reason cards, skipped treats and progress photos. They stay on your phone.',
        photosPermission:
          'Sugartide keeps a copy of the photos you choose. They stay on your phone.',
        microphonePermission: false,
      },
    ],
    ['@bacons/apple-targets', { root: './widgets' }],
    './plugins/withAsyncStorageCapacity',
    './plugins/withReleasePermissions',
    './plugins/withReplayedLinkFilter',
  ],
  experiments: { reactCompiler: true },
};

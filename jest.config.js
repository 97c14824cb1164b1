const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// A zone with daylight saving time and a non-zero offset exposes UTC assumptions.
process.env.TZ = 'America/New_York';

const SOURCE_PATTERN = '\\.[jt]sx?$';
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'emoji-regex',
];

const TRANSFORM_IGNORE_PATTERNS = [
  `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
  '/node_modules/@react-native/babel-preset/',
];

function createPlatformProject(platform, preset) {
  const [transformer, options] = preset.transform[SOURCE_PATTERN];
  const compilerTransform = [
    transformer,
    { ...options, caller: { ...options.caller, supportsReactCompiler: true } },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['acceptance', 'screens', 'services'].map((name) => `<rootDir>/__tests__/${name}`),
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { [SOURCE_PATTERN]: compilerTransform, '\\.mjs$': compilerTransform },
    transformIgnorePatterns: TRANSFORM_IGNORE_PATTERNS,
    setupFilesAfterEnv: ['<rootDir>/test/setup.js', '<rootDir>/test/setupNativeMocks.js'],
  };
}

module.exports = {
  // The first test of a file includes the cold Babel transform of every route.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/__tests__/**/*.test.js'],
      testPathIgnorePatterns: ['/__tests__/(acceptance|screens|services)/'],
      transform: { '\\.m?js$': 'babel-jest' },
      transformIgnorePatterns: TRANSFORM_IGNORE_PATTERNS,
      setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    },
    createPlatformProject('ios', iosPreset),
    createPlatformProject('android', androidPreset),
  ],
};

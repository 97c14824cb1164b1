import '@shopify/flash-list/jestSetup';
import 'expo-router/testing-library';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The iOS picker becomes a host element that keeps its props; the Android dialog becomes a spy.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.requireMock('expo-linking').getLinkingURL = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
});

import { format } from 'node:util';
import { Dimensions } from 'react-native';

// Only third-party native modules are mocked. The app's own services are passed in.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@expo/ui', () => ({ Host: 'Host', Switch: 'Switch' }));

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

beforeEach(() => Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW }));

// The error boundary would otherwise hide a failed render from a test that expects an absence.
let consoleError;

beforeEach(() => {
  consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

afterEach(() => {
  const messages = consoleError.mock.calls.map((call) => format(...call).slice(0, 1000));
  consoleError.mockRestore();
  expect([...new Set(messages)]).toEqual([]);
});

import { recordError } from '@react-native-firebase/crashlytics';

import { createCrashlyticsReporter } from './crashlyticsReporter';

const mockCrashlytics = { isCrashlyticsCollectionEnabled: true };
const libraryHandler = jest.fn();
const mockInstallHandler = () => ErrorUtils.setGlobalHandler(libraryHandler);
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics() {
    mockInstallHandler();
    return mockCrashlytics;
  },
  recordError: jest.fn(),
}));

const ERROR = new TypeError('Cannot open contract.pdf');

test('records a non-fatal error without its message', () => {
  createCrashlyticsReporter().recordError(ERROR);

  expect(jest.mocked(recordError).mock.lastCall?.[1].message).toBe('TypeError');
});

test.each([
  [true, 'TypeError'],
  [false, ERROR.message],
])('with collection set to %s, an uncaught error has the message %j', (isEnabled, message) => {
  mockCrashlytics.isCrashlyticsCollectionEnabled = isEnabled;
  createCrashlyticsReporter();

  ErrorUtils.getGlobalHandler()(ERROR, true);

  expect(libraryHandler).toHaveBeenLastCalledWith(expect.objectContaining({ message }), true);
});

import * as Notifications from 'expo-notifications';

import { createDeviceNotifier } from '@/adapters/createDeviceNotifier';

const mockAlarmPermission = { isGranted: jest.fn() };

jest.mock('expo', () => ({ requireOptionalNativeModule: () => mockAlarmPermission }));
jest.mock('expo-linking', () => ({}));
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

test.each([
  ['granted', { granted: true }, true],
  ['inexact', { granted: true }, false],
  ['undetermined', { granted: false, canAskAgain: true }, true],
  ['denied', { granted: false, canAskAgain: false }, true],
])('the permission reads %s', async (expectedPermission, status, hasExactAlarms) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);
  mockAlarmPermission.isGranted.mockReturnValue(hasExactAlarms);

  expect(await createDeviceNotifier().getPermission()).toBe(expectedPermission);
});

test('the tap that launched the app reports the path that was scheduled', async () => {
  const notifier = createDeviceNotifier();
  await notifier.schedule({ id: 'a', timeMs: 1000, title: '', body: '', path: '/harbour/binic' });
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  const listener = jest.fn();

  notifier.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('/harbour/binic');
});

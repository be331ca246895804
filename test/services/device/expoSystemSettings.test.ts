import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { createExpoSystemSettings } from '../../../src/services/device/expoSystemSettings';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-constants', () => ({ expoConfig: require('../../../app.json').expo }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { APP_NOTIFICATION_SETTINGS: 'android.settings.APP_NOTIFICATION_SETTINGS' },
  startActivityAsync: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test.each(['ios', 'android'])('opens the app settings on %s', async (platform) => {
  Platform.OS = platform;

  await createExpoSystemSettings().openAppSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('opens the app settings for notifications on iOS, where the intent launcher throws', async () => {
  Platform.OS = 'ios';

  await createExpoSystemSettings().openNotificationSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(startActivityAsync).not.toHaveBeenCalled();
});

test('opens the notification settings of its own package on Android', async () => {
  Platform.OS = 'android';

  await createExpoSystemSettings().openNotificationSettings();

  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.APP_NOTIFICATION_SETTINGS', {
    extra: { 'android.provider.extra.APP_PACKAGE': 'app.rinktrace' },
  });
});

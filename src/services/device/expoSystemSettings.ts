import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import type { SystemSettings } from '../services';

async function openAndroidNotificationSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, {
    extra: { 'android.provider.extra.APP_PACKAGE': Constants.expoConfig?.android?.package },
  });
}

export function createExpoSystemSettings(): SystemSettings {
  return {
    openAppSettings: openSettings,
    // expo-intent-launcher throws on iOS, where the app's own settings page holds the notification switch.
    openNotificationSettings: Platform.OS === 'android' ? openAndroidNotificationSettings : openSettings,
  };
}

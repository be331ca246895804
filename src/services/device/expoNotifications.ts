import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';

import type { NotificationPermission, Notifications } from '../notifications';

const CHANNEL_ID = 'blades';

/** Idempotent on Android, and a no-op on iOS. */
async function createChannel(): Promise<void> {
  await setNotificationChannelAsync(CHANNEL_ID, { name: 'Blade reminders', importance: AndroidImportance.HIGH });
}

/**
 * Android 13 and later report the status `denied` before the first prompt, and `granted: true` with the status `denied`
 * when the permission is held but notifications are disabled.
 */
function convertPermission({ status, granted, canAskAgain }: NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted';
  return !granted && canAskAgain ? 'askable' : 'denied';
}

export function createExpoNotifications(): Notifications {
  // Without a handler, a notification sent in the foreground is dropped. Android shows no banner without sound.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  // Android can deliver one response more than once.
  const handledIdentifiers = new Set<string>();

  return {
    getPermission: async () => convertPermission(await getPermissionsAsync()),

    async requestPermission() {
      await createChannel();
      return convertPermission(await requestPermissionsAsync());
    },

    async send({ title, body }) {
      await createChannel();
      await scheduleNotificationAsync({ content: { title, body, sound: true }, trigger: { channelId: CHANNEL_ID } });
    },

    subscribeToTaps(listener) {
      function handleResponse(response: NotificationResponse): void {
        clearLastNotificationResponse();
        const { identifier } = response.notification.request;
        if (handledIdentifiers.has(identifier)) return;
        handledIdentifiers.add(identifier);
        listener();
      }

      const subscription = addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}

import type { LocalNotification, NotificationPermission, Notifications } from '../../src/services/notifications';

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  /** The user's answer to the system prompt. */
  promptResult: NotificationPermission;
  promptCount: number;
  sent: LocalNotification[];
  /** Before the app has subscribed, this is the tap that launches it. */
  emitTap(): void;
}

export function createFakeNotifications(): FakeNotifications {
  const tapListeners = new Set<() => void>();
  let hasLaunchTap = false;
  const notifications: FakeNotifications = {
    permission: 'granted',
    promptResult: 'granted',
    promptCount: 0,
    sent: [],
    emitTap() {
      hasLaunchTap = tapListeners.size === 0;
      tapListeners.forEach((listener) => listener());
    },
    getPermission: async () => notifications.permission,
    async requestPermission() {
      notifications.promptCount += 1;
      notifications.permission = notifications.promptResult;
      return notifications.permission;
    },
    async send(notification) {
      notifications.sent.push(notification);
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (hasLaunchTap) notifications.emitTap();
      return () => tapListeners.delete(listener);
    },
  };
  return notifications;
}

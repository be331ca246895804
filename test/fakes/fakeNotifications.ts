import type { LocalNotification, NotificationPermission, Notifications } from '../../src/services/notifications';

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  /** The user's answer to the system prompt. */
  promptResult: NotificationPermission;
  promptCount: number;
  sent: LocalNotification[];
  emitTap(): void;
}

export function createFakeNotifications(): FakeNotifications {
  const tapListeners = new Set<() => void>();
  const notifications: FakeNotifications = {
    permission: 'granted',
    promptResult: 'granted',
    promptCount: 0,
    sent: [],
    emitTap: () => tapListeners.forEach((listener) => listener()),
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
      return () => tapListeners.delete(listener);
    },
  };
  return notifications;
}

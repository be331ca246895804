/** `askable`: not granted, and the system can still prompt. `denied`: only the system settings can grant it. */
export type NotificationPermission = 'granted' | 'askable' | 'denied';

export interface LocalNotification {
  title: string;
  body: string;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Presents the notification immediately, in the foreground too. */
  send(notification: LocalNotification): Promise<void>;
  /** Calls `listener` once for each tap on a notification, including the tap that launched the app. */
  subscribeToTaps(listener: () => void): () => void;
}

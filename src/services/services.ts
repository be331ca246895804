import type { Appearance } from '../domain/settings/settings';
import type { AudioPlayer } from './audioPlayer';
import type { SqlConnection } from './database/database';
import type { FileStore, Pickers } from './files';
import type { Notifications } from './notifications';
import type { Printing, Sharing } from './sharing';

export interface Clock {
  getNow(): Date;
  /** Milliseconds on a monotonic clock with an arbitrary origin. */
  getMonotonicMs(): number;
}

export interface Haptics {
  tick(): void;
}

export interface NativeTheme {
  /** Applies to what the system draws for the app, such as pickers, share sheets and text menus. */
  setAppearance(appearance: Appearance): void;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
  openNotificationSettings(): Promise<void>;
}

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Services {
  /** Returns the app's single connection, opening it on the first call. */
  openConnection(): SqlConnection;
  audioPlayer: AudioPlayer;
  notifications: Notifications;
  sharing: Sharing;
  printing: Printing;
  fileStore: FileStore;
  pickers: Pickers;
  haptics: Haptics;
  nativeTheme: NativeTheme;
  systemSettings: SystemSettings;
  clock: Clock;
  createId(): string;
}

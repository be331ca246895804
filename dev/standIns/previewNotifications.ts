import { get, set } from 'idb-keyval';

import type { LocalNotification, NotificationPermission, Notifications } from '../../src/services/notifications';

const GRANT_KEY = 'isNotificationPermissionGranted';
const BANNER_DURATION_MS = 6000;
const BANNER_STYLE = `
  position: fixed; top: 8px; left: 8px; right: 8px; z-index: 1; max-width: 420px; margin: auto; padding: 12px 16px;
  border: 0; border-radius: 20px; background: #2b2f38; color: #fff; box-shadow: 0 8px 24px #0005;
  font: 14px/20px system-ui, sans-serif; text-align: left; cursor: pointer;`;

/** Draws a stand-in for the system's notification banner over the page. */
function showBanner({ title, body }: LocalNotification, onTap: () => void): void {
  const heading = document.createElement('strong');
  heading.textContent = title;
  const banner = document.createElement('button');
  banner.ariaLabel = `Notification: ${title}`;
  banner.style.cssText = BANNER_STYLE;
  banner.append(heading, document.createElement('br'), body);
  banner.onclick = () => {
    banner.remove();
    onTap();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/** The browser's `confirm` is the system prompt. A grant is stored; a denial lasts until the page reloads. */
export function createPreviewNotifications(): Notifications {
  const tapListeners = new Set<() => void>();
  let isDenied = false;

  async function getPermission(): Promise<NotificationPermission> {
    if (await get(GRANT_KEY)) return 'granted';
    return isDenied ? 'denied' : 'askable';
  }

  return {
    getPermission,
    async requestPermission() {
      isDenied = !confirm('Allow Rinktrace to send you notifications?');
      await set(GRANT_KEY, !isDenied);
      return getPermission();
    },
    async send(notification) {
      showBanner(notification, () => tapListeners.forEach((listener) => listener()));
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}

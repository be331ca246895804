import type { ReactElement } from 'react';

import { useNotificationPermission } from '../../hooks/blades/useNotificationPermission';
import { Banner } from '../common/Banner';

/** Explains that blade reminders cannot be delivered, and offers the way to allow them. */
export function NotificationNotice(): ReactElement | null {
  const { permission, changePermission } = useNotificationPermission();
  if (permission === null || permission === 'granted') return null;

  return (
    <Banner
      icon="notifications-off-outline"
      title="Notifications are off"
      message="Reminders only show in the Log."
      action={{ label: permission === 'askable' ? 'Turn on' : 'Open settings', onPress: changePermission }}
    />
  );
}

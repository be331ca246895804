import type { ReactElement } from 'react';

import { useNotificationPermission } from '../../hooks/blades/useNotificationPermission';
import type { NotificationPermission } from '../../services/notifications';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';

const PERMISSION_TEXT = {
  granted: { value: 'On', description: 'Reminders to sharpen your blades' },
  askable: { value: 'Off', description: 'Turn on to be reminded when your blades need sharpening' },
  denied: { value: 'Blocked', description: 'Allow them in your device’s settings to get sharpening reminders' },
} satisfies Record<NotificationPermission, { value: string; description: string }>;

export function NotificationsRow(): ReactElement {
  const { permission, changePermission } = useNotificationPermission();
  const isDenied = permission === 'denied';

  return (
    <ListRow
      icon={isDenied ? 'notifications-off-outline' : 'notifications-outline'}
      tone={isDenied ? 'warning' : 'primary'}
      title="Notifications"
      {...(permission && PERMISSION_TEXT[permission])}
      accessory={permission === 'askable' ? undefined : <Icon name="open-outline" size={18} color="secondaryText" />}
      onPress={changePermission}
    />
  );
}

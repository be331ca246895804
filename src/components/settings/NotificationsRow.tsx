import type { ReactElement } from 'react';

import { useNotificationPermission } from '../../hooks/blades/useNotificationPermission';
import type { NotificationPermission } from '../../services/notifications';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';

const PERMISSION_TEXT = {
  granted: { value: 'On', description: 'Sharpening reminders' },
  askable: { value: 'Off', description: 'Turn on for sharpening reminders' },
  denied: { value: 'Off', description: 'Blocked in your device’s settings. Allow them there for reminders' },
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

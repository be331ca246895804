import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { NotificationPermission } from '../../services/notifications';
import { requestAlertPermission } from '../../state/bladeAlertThunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { useAppStateChange } from '../common/useAppStateChange';
import { useMessages } from '../common/useMessages';

export const PERMISSION_FAILURE_MESSAGE = 'Notifications could not be changed from here. Use your device’s settings';

interface NotificationPermissionControl {
  /** Null while it is unknown. */
  permission: NotificationPermission | null;
  /** Shows the system prompt while that is possible, and otherwise opens the system settings. */
  changePermission(): void;
}

/** Rereads the permission on focus, on returning to the foreground and after the app's own offer. */
export function useNotificationPermission(): NotificationPermissionControl {
  const dispatch = useAppDispatch();
  const { notifications, systemSettings } = useServices();
  const { showError } = useMessages();
  const isFocused = useIsFocused();
  const hasOfferedNotifications = useAppSelector((state) => state.settings.hasOfferedNotifications);
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  const readPermission = useCallback(() => {
    notifications.getPermission().then(setPermission, () => setPermission(null));
  }, [notifications]);
  useEffect(readPermission, [readPermission, isFocused, hasOfferedNotifications]);
  useAppStateChange('active', readPermission);

  function changePermission(): void {
    const change =
      permission === 'askable'
        ? dispatch(requestAlertPermission()).then(setPermission)
        : systemSettings.openNotificationSettings();
    change.catch((error) => showError(error, PERMISSION_FAILURE_MESSAGE));
  }

  return { permission, changePermission };
}

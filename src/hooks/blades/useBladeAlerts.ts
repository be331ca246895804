import { useEffect, useEffectEvent, useState } from 'react';

import { requestAlertPermission, syncBladeAlerts } from '../../state/bladeAlertThunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { updateSettings } from '../../state/slices/settingsSlice';
import { useAppStateChange } from '../common/useAppStateChange';
import { useMessages } from '../common/useMessages';
import { useToday } from '../common/useToday';
import { PERMISSION_FAILURE_MESSAGE } from './useNotificationPermission';

const ALERT_FAILURE_MESSAGE = 'The blade reminder could not be sent. See Blades in the Log tab';

interface PermissionOffer {
  isOfferVisible: boolean;
  acceptOffer(): void;
  declineOffer(): void;
}

/**
 * Syncs the blade alerts at launch, after each log change, at midnight and on returning to the foreground. The permission
 * is offered once, when a log change leaves an alert pending.
 */
export function useBladeAlerts(): PermissionOffer {
  const dispatch = useAppDispatch();
  const { showError, tryAction } = useMessages();
  const today = useToday();
  const logRevision = useAppSelector((state) => state.revisions.log);
  const hasOfferedNotifications = useAppSelector((state) => state.settings.hasOfferedNotifications);
  const [needsPermission, setNeedsPermission] = useState(false);

  function syncAlerts({ canOffer }: { canOffer: boolean }): void {
    dispatch(syncBladeAlerts()).then(
      (result) => canOffer && setNeedsPermission(result === 'needsPermission'),
      (error) => showError(error, ALERT_FAILURE_MESSAGE),
    );
  }
  const syncAlertsInEffect = useEffectEvent(syncAlerts);
  useEffect(() => syncAlertsInEffect({ canOffer: logRevision > 0 }), [logRevision, today]);
  useAppStateChange('active', () => syncAlerts({ canOffer: false }));

  return {
    isOfferVisible: needsPermission && !hasOfferedNotifications,
    acceptOffer() {
      setNeedsPermission(false);
      dispatch(requestAlertPermission()).catch((error) => showError(error, PERMISSION_FAILURE_MESSAGE));
    },
    declineOffer() {
      tryAction(() => dispatch(updateSettings({ hasOfferedNotifications: true })));
    },
  };
}

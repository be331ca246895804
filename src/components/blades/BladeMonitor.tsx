import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useBladeAlerts } from '../../hooks/blades/useBladeAlerts';
import { ConfirmDialog } from '../common/ConfirmDialog';

/** Sends the blade alerts, opens Blades when one is tapped, and gives the reason before the system's permission prompt. */
export function BladeMonitor(): ReactElement | null {
  const navigation = useNavigation();
  const { notifications } = useServices();
  const { isOfferVisible, acceptOffer, declineOffer } = useBladeAlerts();

  useEffect(
    () =>
      notifications.subscribeToTaps(() =>
        navigation.navigate('Tabs', { screen: 'Log', params: { view: 'blades' } }, { pop: true }),
      ),
    [navigation, notifications],
  );

  if (!isOfferVisible) return null;
  return (
    <ConfirmDialog
      title="Get sharpening reminders?"
      message="Your blades are losing their edge. Allow notifications and Rinktrace will tell you once when a grind is coming up, and once when it is due. It sends nothing else."
      confirmLabel="Remind me"
      cancelLabel="Not now"
      onConfirm={acceptOffer}
      onCancel={declineOffer}
    />
  );
}

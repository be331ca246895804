import { type BladeWear, compareBladeStates } from '../domain/blades/bladeWear';
import { formatWearAlert } from '../domain/blades/wearText';
import { toCalendarDate } from '../domain/log/calendar';
import { readNotifiedState, replaceNotifiedState } from '../services/database/repositories/bladeSetRepository';
import type { NotificationPermission } from '../services/notifications';
import { readWearList } from './bladeThunks';
import { updateSettings } from './slices/settingsSlice';
import type { AppThunk } from './store';

/** Re-arms each active set whose state has stepped down, and returns those whose step up is not yet notified. */
function collectStepUps(): AppThunk<BladeWear[]> {
  return (dispatch, _getState, { database, services }) => {
    const stepUps: BladeWear[] = [];
    for (const wear of dispatch(readWearList(toCalendarDate(services.clock.getNow())))) {
      if (wear.bladeSet.isRetired) continue;
      // The cached wear list can predate the last write of `notifiedState`.
      const notifiedState = readNotifiedState(database, wear.bladeSet.id);
      const step = compareBladeStates(wear.state, notifiedState);
      if (step < 0) replaceNotifiedState(database, wear.bladeSet.id, notifiedState, wear.state);
      if (step > 0) stepUps.push(wear);
    }
    return stepUps;
  };
}

/** Stores the step before its first `await`, so an overlapping run finds nothing to send. A failed send undoes that. */
function sendAlert(wear: BladeWear): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { database, services }) => {
    const bladeSetId = wear.bladeSet.id;
    const previousState = readNotifiedState(database, bladeSetId);
    replaceNotifiedState(database, bladeSetId, previousState, wear.state);
    try {
      await services.notifications.send(formatWearAlert(wear));
    } catch (error) {
      replaceNotifiedState(database, bladeSetId, wear.state, previousState);
      throw error;
    }
  };
}

/**
 * Notifies once for each step up in a set's state. Without permission the alert stays pending for a later run, and the
 * result is `needsPermission` if the system can still prompt.
 */
export function syncBladeAlerts(): AppThunk<Promise<'done' | 'needsPermission'>> {
  return async (dispatch, _getState, { services }) => {
    if (dispatch(collectStepUps()).length === 0) return 'done';

    const permission = await services.notifications.getPermission();
    if (permission !== 'granted') return permission === 'askable' ? 'needsPermission' : 'done';
    // The log can change, and another run can send, while the permission is read.
    await Promise.all(dispatch(collectStepUps()).map((wear) => dispatch(sendAlert(wear))));
    return 'done';
  };
}

/** Shows the system prompt, then sends any pending alert that the answer allows. */
export function requestAlertPermission(): AppThunk<Promise<NotificationPermission>> {
  return async (dispatch, _getState, { services }) => {
    const permission = await services.notifications.requestPermission();
    dispatch(updateSettings({ hasOfferedNotifications: true }));
    await dispatch(syncBladeAlerts());
    return permission;
  };
}

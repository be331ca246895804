import { AccessibilityInfo } from 'react-native';
import { Toast } from 'react-native-toast-notifications';

import { RefusalError } from '../../domain/RefusalError';

const WRITE_FAILURE_MESSAGE = 'Not saved. Check that your device has free space, then try again';

export interface Messages {
  showMessage(message: string): void;
  /** Shows a `RefusalError`'s own message, and `failureMessage` for any other error. */
  showError(error: unknown, failureMessage?: string): void;
  /** Runs `action` and returns whether it succeeded. An error is shown as by `showError`. */
  tryAction(action: () => void, failureMessage?: string): boolean;
}

function showToast(message: string, type: 'normal' | 'danger'): void {
  Toast.hideAll();
  Toast.show(message, { type });
  AccessibilityInfo.announceForAccessibility(message);
}

function showError(error: unknown, failureMessage = WRITE_FAILURE_MESSAGE): void {
  showToast(error instanceof RefusalError ? error.message : failureMessage, 'danger');
}

function tryAction(action: () => void, failureMessage?: string): boolean {
  try {
    action();
    return true;
  } catch (error) {
    showError(error, failureMessage);
    return false;
  }
}

const MESSAGES: Messages = { showMessage: (message) => showToast(message, 'normal'), showError, tryAction };

/** Returns stable functions. */
export function useMessages(): Messages {
  return MESSAGES;
}

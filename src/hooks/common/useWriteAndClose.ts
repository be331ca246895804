import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useMessages } from './useMessages';

export interface FormSubmission {
  isWritten: boolean;
  /** Runs `write`, shows `message` and leaves the screen. If `write` throws, the form stays open and shows the error. */
  writeAndClose(write: () => void, message: string): void;
}

/** Closes a form screen after one successful write. */
export function useWriteAndClose(): FormSubmission {
  const navigation = useNavigation();
  const { showMessage, tryAction } = useMessages();
  const [isWritten, setIsWritten] = useState(false);
  // Validation is asynchronous, so two quick taps can both submit before `isWritten` is rendered.
  const isWrittenRef = useRef(false);

  // Leaving waits for a render with `isWritten` set, in which the screen lifts its discard guard.
  useEffect(() => {
    if (isWritten) navigation.goBack();
  }, [isWritten, navigation]);

  function writeAndClose(write: () => void, message: string): void {
    if (isWrittenRef.current || !tryAction(write)) return;
    isWrittenRef.current = true;
    showMessage(message);
    setIsWritten(true);
  }

  return { isWritten, writeAndClose };
}

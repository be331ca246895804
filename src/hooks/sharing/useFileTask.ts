import { useRef, useState } from 'react';

import { RefusalError } from '../../domain/RefusalError';

export interface TaskFailure<Name extends string> {
  taskName: Name;
  message: string;
}

export interface FileTask<Name extends string> {
  activeTaskName: Name | null;
  /** Stays until `clearFailure` or the next task. */
  failure: TaskFailure<Name> | null;
  /** Does nothing while another task runs. A `RefusalError` supplies its own message in place of `failureMessage`. */
  runTask(taskName: Name, failureMessage: string, action: () => Promise<void> | void): Promise<void>;
  clearFailure(): void;
}

/** Runs one slow file operation at a time and holds its busy and failure states. */
export function useFileTask<Name extends string>(): FileTask<Name> {
  const isRunningRef = useRef(false);
  const [activeTaskName, setActiveTaskName] = useState<Name | null>(null);
  const [failure, setFailure] = useState<TaskFailure<Name> | null>(null);

  async function runTask(taskName: Name, failureMessage: string, action: () => Promise<void> | void): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setActiveTaskName(taskName);
    setFailure(null);
    try {
      // Lets the busy state reach the screen before synchronous work blocks the thread.
      await new Promise((resolve) => requestAnimationFrame(resolve));
      await action();
    } catch (error) {
      setFailure({ taskName, message: error instanceof RefusalError ? error.message : failureMessage });
    } finally {
      isRunningRef.current = false;
      setActiveTaskName(null);
    }
  }

  return { activeTaskName, failure, runTask, clearFailure: () => setFailure(null) };
}

import { useReplay } from '../../context/ReplayContext';
import type { ReplayController } from '../../state/timingReplayController';
import { useMessages } from '../common/useMessages';

const FAILURE_MESSAGE = 'The replay could not start. End any call, check that your device has free space and try again';

/** Returns a function that runs an asynchronous replay command and shows its failure as a toast. */
export function useReplayCommand(): (command: (controller: ReplayController) => Promise<void>) => void {
  const { controller } = useReplay();
  const { showError } = useMessages();
  return (command) => void command(controller).catch((error) => showError(error, FAILURE_MESSAGE));
}

import { useState } from 'react';

import { useReplay } from '../../context/ReplayContext';
import { useServices } from '../../context/ServicesContext';
import type { PickedFile } from '../../services/files';
import { useAppDispatch } from '../../state/hooks';
import { importMusic } from '../../state/timingThunks';
import { useMessages } from '../common/useMessages';

export interface MusicPicker {
  /** `denied`: the system picker failed, and the user has not yet dismissed the explanation. */
  status: 'idle' | 'busy' | 'denied';
  chooseMusic(): void;
  dismissDenial(): void;
}

export function useMusicPicker(): MusicPicker {
  const dispatch = useAppDispatch();
  const { pickers } = useServices();
  const { controller } = useReplay();
  const { showError } = useMessages();
  const [status, setStatus] = useState<MusicPicker['status']>('idle');

  async function importPickedFile(file: PickedFile | null): Promise<void> {
    try {
      if (file === null) return;
      controller.stop();
      await dispatch(importMusic(file));
    } catch (error) {
      showError(error, 'The music could not be copied. Check that your device has free space, then try again');
    } finally {
      setStatus('idle');
    }
  }

  function chooseMusic(): void {
    if (status === 'busy') return;
    setStatus('busy');
    pickers.pickAudio().then(importPickedFile, () => setStatus('denied'));
  }

  return { status, chooseMusic, dismissDenial: () => setStatus('idle') };
}

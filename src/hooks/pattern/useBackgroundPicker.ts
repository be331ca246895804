import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../state/hooks';
import { setPanel } from '../../state/slices/patternToolsSlice';
import { useMessages } from '../common/useMessages';
import { useEditProgram } from '../programs/useEditProgram';

interface BackgroundPicker {
  pickBackground(): Promise<void>;
  isPicking: boolean;
  isDenied: boolean;
  dismissDenial(): void;
}

export function useBackgroundPicker(): BackgroundPicker {
  const dispatch = useAppDispatch();
  const editProgram = useEditProgram();
  const { pickers, fileStore } = useServices();
  const { showError } = useMessages();
  const [isPicking, setIsPicking] = useState(false);
  const [isDenied, setIsDenied] = useState(false);

  async function pickBackground(): Promise<void> {
    setIsPicking(true);
    try {
      const file = await pickers.pickImage().catch(() => setIsDenied(true));
      if (!file) return;
      const backgroundPath = await fileStore.storeMedia(file);
      editProgram((program) => ({ ...program, backgroundPath }));
      dispatch(setPanel('background'));
    } catch (error) {
      showError(error);
    } finally {
      setIsPicking(false);
    }
  }

  return { pickBackground, isPicking, isDenied, dismissDenial: () => setIsDenied(false) };
}

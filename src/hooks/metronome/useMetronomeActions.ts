import { useMemo } from 'react';

import type { DancePreset } from '../../domain/metronome/dancePreset';
import { clampTempo, type Signature } from '../../domain/metronome/tempo';
import type { Settings } from '../../domain/settings/settings';
import { useAppDispatch } from '../../state/hooks';
import { mergeSettings, updateSettings } from '../../state/slices/settingsSlice';
import { useMessages } from '../common/useMessages';

interface MetronomeActions {
  /** Applies `tempoBpm` without storing it, for the samples of a drag. */
  previewTempo(tempoBpm: number): void;
  setTempo(tempoBpm: number): void;
  setSignature(signature: Signature): void;
  selectPreset(preset: DancePreset): void;
}

export function useMetronomeActions(): MetronomeActions {
  const dispatch = useAppDispatch();
  const { tryAction } = useMessages();

  return useMemo(() => {
    const saveSettings = (changes: Partial<Settings>): boolean => tryAction(() => dispatch(updateSettings(changes)));
    return {
      previewTempo: (tempoBpm) => dispatch(mergeSettings({ metronomeTempoBpm: tempoBpm })),
      setTempo: (tempoBpm) => saveSettings({ metronomeTempoBpm: clampTempo(tempoBpm) }),
      setSignature: (signature) => saveSettings({ metronomeSignature: signature }),
      selectPreset: ({ name, tempoBpm, signature }) =>
        saveSettings({ metronomeTempoBpm: tempoBpm, metronomeSignature: signature, metronomePresetName: name }),
    };
  }, [dispatch, tryAction]);
}

import { useMemo } from 'react';

import { dancePresets } from '../../data/dancePresets';
import type { DancePreset } from '../../domain/metronome/dancePreset';
import { clampTempo, isSameRhythm, type Rhythm, type Signature } from '../../domain/metronome/tempo';
import type { Settings } from '../../domain/settings/settings';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { mergeSettings, updateSettings } from '../../state/slices/settingsSlice';
import { useMessages } from '../common/useMessages';

interface MetronomeSettings {
  rhythm: Rhythm;
  /** The last chosen dance, while the rhythm still matches it. */
  presetName: string | undefined;
}

export function useMetronomeSettings(): MetronomeSettings {
  const tempoBpm = useAppSelector((state) => state.settings.metronomeTempoBpm);
  const signature = useAppSelector((state) => state.settings.metronomeSignature);
  const lastPresetName = useAppSelector((state) => state.settings.metronomePresetName);

  return useMemo(() => {
    const rhythm = { tempoBpm, signature };
    const preset = dancePresets.find(({ name }) => name === lastPresetName);
    return { rhythm, presetName: preset && isSameRhythm(preset, rhythm) ? preset.name : undefined };
  }, [tempoBpm, signature, lastPresetName]);
}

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

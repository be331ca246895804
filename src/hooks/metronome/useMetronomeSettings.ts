import { useMemo } from 'react';

import { dancePresets } from '../../data/dancePresets';
import { isSameRhythm, type Rhythm } from '../../domain/metronome/tempo';
import { useAppSelector } from '../../state/hooks';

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

import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { appendTap, calculateTapTempo } from '../../domain/metronome/tapTempo';

interface TapTempo {
  /** The number of taps kept, up to `MAX_TAP_COUNT`. */
  tapCount: number;
  tempoBpm: number | null;
  recordTap(): void;
  resetTaps(): void;
}

export function useTapTempo(): TapTempo {
  const { clock, haptics } = useServices();
  const [tapTimesMs, setTapTimesMs] = useState<number[]>([]);

  function recordTap(): void {
    const timeMs = clock.getMonotonicMs();
    haptics.tick();
    setTapTimesMs((current) => appendTap(current, timeMs));
  }

  return {
    tapCount: tapTimesMs.length,
    tempoBpm: calculateTapTempo(tapTimesMs),
    recordTap,
    resetTaps: () => setTapTimesMs([]),
  };
}

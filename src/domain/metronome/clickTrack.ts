import { BEATS_PER_BAR, getBeatDurationMs, type Rhythm } from './tempo';
import { createSilentWav } from './wav';

export interface ClickTrack extends Rhythm {
  barCount: number;
}

const SAMPLE_RATE_HZ = 24_000;
const CLICK_DURATION_MS = 50;
const CLICK_DECAY_MS = 11;
const SATURATION_GAIN = 3;
const MAX_SAMPLE_VALUE = 32_767;

/** A decaying tone, saturated for loudness on a phone's speaker. Its first sample is non-zero. */
function synthesizeClick(frequencyHz: number, amplitude: number): Int16Array {
  return Int16Array.from({ length: (CLICK_DURATION_MS * SAMPLE_RATE_HZ) / 1000 }, (_, index) => {
    const timeSeconds = (index + 1) / SAMPLE_RATE_HZ;
    const tone = Math.sin(2 * Math.PI * frequencyHz * timeSeconds) * Math.exp((-timeSeconds * 1000) / CLICK_DECAY_MS);
    return Math.tanh(SATURATION_GAIN * tone) * amplitude * MAX_SAMPLE_VALUE;
  });
}

// Both pitches lie near the ear's most sensitive band and above the rumble of a rink's plant.
const ACCENTED_CLICK = synthesizeClick(2640, 1);
const UNACCENTED_CLICK = synthesizeClick(1760, 0.75);

/** Returns a WAV file of `barCount` whole bars, with beat 1 of each accented and the first click at time 0. */
export function renderClickTrack({ tempoBpm, signature, barCount }: ClickTrack): Uint8Array {
  const beatsPerBar = BEATS_PER_BAR[signature];
  const beatCount = barCount * beatsPerBar;
  // Each beat is rounded from its own ideal time, so rounding errors do not accumulate.
  const getSampleIndex = (beatIndex: number): number => Math.round((beatIndex * 60 * SAMPLE_RATE_HZ) / tempoBpm);

  const { bytes, samples } = createSilentWav(getSampleIndex(beatCount), SAMPLE_RATE_HZ);
  for (let beatIndex = 0; beatIndex < beatCount; beatIndex += 1) {
    samples.set(beatIndex % beatsPerBar === 0 ? ACCENTED_CLICK : UNACCENTED_CLICK, getSampleIndex(beatIndex));
  }
  return bytes;
}

/** Returns the fewest whole bars that last a minute, so that a gap at the loop point is rare. */
export function createClickLoop(rhythm: Rhythm): ClickTrack {
  return { ...rhythm, barCount: Math.ceil(rhythm.tempoBpm / BEATS_PER_BAR[rhythm.signature]) };
}

/** Returns the zero-based beat of the bar at `positionMs`, with the elapsed part of that beat as its fraction. */
export function getBeatInBar(positionMs: number, rhythm: Rhythm): number {
  'worklet';
  return (positionMs / getBeatDurationMs(rhythm.tempoBpm)) % BEATS_PER_BAR[rhythm.signature];
}

/** Returns the position that continues from `beatInBar` in a track of `rhythm` without repeating that beat's click. */
export function getResumePositionMs(beatInBar: number, rhythm: Rhythm): number {
  const beatDurationMs = getBeatDurationMs(rhythm.tempoBpm);
  return Math.max(beatInBar * beatDurationMs, Math.floor(beatInBar) * beatDurationMs + CLICK_DURATION_MS);
}

import type { DancePreset } from '../domain/metronome/dancePreset';
import dancePresetRecords from './dance-presets.json';

/** In alphabetical order. docs/data-sources.md names the sources. */
export const dancePresets = dancePresetRecords as DancePreset[];

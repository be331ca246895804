export const MIN_BAR_COUNT = 1;
/** Bounds the click track, which is rendered whole: 300 bars of 4/4 at 60 BPM take 58 MB. */
export const MAX_BAR_COUNT = 300;

/** Start beats and lengths are multiples of this. */
export const BEAT_STEP = 0.5;
export const MAX_LENGTH_BEATS = 256;
/** Far beyond the last bar, because a start past the end is kept and flagged. */
export const MAX_START_BEAT = 10_000;

/** The change for one adjustment of a mark. */
export const TIME_STEP_MS = 100;
/** Bounds `startMs`, `firstBeatMs` and `musicDurationMs`, all of which are integers. */
export const MAX_TIME_MS = 24 * 60 * 60 * 1000;

export const MAX_MUSIC_MEGABYTES = 200;
export const MAX_MUSIC_BYTES = MAX_MUSIC_MEGABYTES * 1024 * 1024;

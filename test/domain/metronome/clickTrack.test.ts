import fc from 'fast-check';

import {
  createClickLoop,
  getBeatInBar,
  getResumePositionMs,
  renderClickTrack,
} from '../../../src/domain/metronome/clickTrack';
import { decodeWav, findClicks } from './decodeWav';

const ALL_TEMPOS_BPM = Array.from({ length: 191 }, (_, index) => 60 + index);

test('writes a mono 16-bit PCM file at 24 kHz', () => {
  const bytes = renderClickTrack({ tempoBpm: 120, signature: '4/4', barCount: 1 });

  expect(decodeWav(bytes)).toMatchObject({
    container: 'RIFFWAVE',
    declaredSize: bytes.length,
    formatCode: 1,
    channelCount: 1,
    sampleRateHz: 24_000,
    byteRate: 48_000,
    blockSize: 2,
    bitsPerSample: 16,
  });
});

test('renders the requested number of bars', () => {
  const { samples } = decodeWav(renderClickTrack({ tempoBpm: 138, signature: '3/4', barCount: 17 }));

  expect(findClicks(samples)).toHaveLength(51);
});

describe.each([
  ['2/4', 2],
  ['3/4', 3],
  ['4/4', 4],
])('the decoded loop in %s, at every tempo', (signature, beatsPerBar) => {
  let loops;
  const listFailingTempos = (isCorrect) => loops.filter((loop) => !isCorrect(loop)).map((loop) => loop.tempoBpm);

  beforeAll(() => {
    loops = ALL_TEMPOS_BPM.map((tempoBpm) => {
      const { samples, sampleRateHz } = decodeWav(renderClickTrack(createClickLoop({ tempoBpm, signature })));
      const samplesPerBeat = (60 * sampleRateHz) / tempoBpm;
      return { tempoBpm, sampleRateHz, samplesPerBeat, sampleCount: samples.length, clicks: findClicks(samples) };
    });
  });

  test('starts each click within one sample of its ideal time', () => {
    const isOnTime = ({ clicks, samplesPerBeat }) =>
      clicks.every(({ startIndex }, beatIndex) => Math.abs(startIndex - beatIndex * samplesPerBeat) <= 1);

    expect(listFailingTempos(isOnTime)).toEqual([]);
  });

  test('lasts whole bars', () => {
    const hasWholeBars = ({ clicks, samplesPerBeat, sampleCount }) =>
      clicks.length % beatsPerBar === 0 && Math.abs(sampleCount - clicks.length * samplesPerBeat) <= 1;

    expect(listFailingTempos(hasWholeBars)).toEqual([]);
  });

  test('lasts at least a minute', () => {
    expect(listFailingTempos(({ sampleCount, sampleRateHz }) => sampleCount >= 60 * sampleRateHz)).toEqual([]);
  });

  test('makes only the first beat of each bar louder and higher', () => {
    const accentsFirstBeats = ({ clicks }) =>
      clicks.every(({ peak, crossingCount }, beatIndex) => {
        const isAccented = peak > clicks[1].peak && crossingCount > clicks[1].crossingCount;
        return isAccented === (beatIndex % beatsPerBar === 0);
      });

    expect(listFailingTempos(accentsFirstBeats)).toEqual([]);
  });
});

test('getBeatInBar wraps at the bar line', () => {
  expect(getBeatInBar(2250, { tempoBpm: 120, signature: '3/4' })).toBe(1.5);
});

describe('getResumePositionMs', () => {
  test('keeps the beat and its elapsed part', () => {
    expect(getResumePositionMs(2.5, { tempoBpm: 60, signature: '4/4' })).toBe(2500);
  });

  test('resumes after the click of the interrupted beat', () => {
    const beatInBar = fc.double({ min: 0, max: 3.99, noNaN: true });
    fc.assert(
      fc.property(beatInBar, fc.integer({ min: 60, max: 250 }), (beat, tempoBpm) => {
        const rhythm = { tempoBpm, signature: '4/4' };
        const { samples, sampleRateHz } = decodeWav(renderClickTrack({ ...rhythm, barCount: 1 }));
        const resumeIndex = Math.round((getResumePositionMs(beat, rhythm) * sampleRateHz) / 1000);

        expect(findClicks(samples.subarray(resumeIndex))).toHaveLength(3 - Math.floor(beat));
      }),
    );
  });
});

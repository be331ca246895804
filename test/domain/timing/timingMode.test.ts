import { clearTiming, setTimingMode } from '../../../src/domain/timing/timingMode';
import { buildElement, buildProgram } from '../../builders/programBuilders';

test('changing the timing mode clears starts and lengths', () => {
  const program = buildProgram({ timingMode: 'beat', elements: [buildElement({ startBeat: 4, lengthBeats: 2 })] });

  expect(setTimingMode(program, 'time')).toMatchObject({
    timingMode: 'time',
    elements: [{ startBeat: null, lengthBeats: null }],
  });
});

test('choosing the current timing mode changes nothing', () => {
  const program = buildProgram({ elements: [buildElement({ startMs: 500 })] });

  expect(setTimingMode(program, 'time')).toBe(program);
});

test('clearing one mark keeps the others', () => {
  const program = buildProgram({ elements: [buildElement({ startMs: 500 }), buildElement({ startMs: 900 })] });

  const { elements } = clearTiming(program, program.elements[0].id);

  expect(elements.map(({ startMs }) => startMs)).toEqual([null, 900]);
});

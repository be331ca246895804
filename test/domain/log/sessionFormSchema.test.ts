import { createSessionFormSchema, getTypedEfficiencyPercent } from '../../../src/domain/log/sessionFormSchema';
import { toFormValues } from '../../../src/domain/log/sessionFormValues';
import { storedSessionSchema } from '../../../src/domain/log/storedSchemas';
import { buildSession } from '../../builders/logBuilders';

function parseForm(overrides) {
  return createSessionFormSchema('£').safeParse({ ...toFormValues(buildSession()), ...overrides });
}

function getErrors(overrides) {
  return Object.fromEntries(parseForm(overrides).error.issues.map(({ path, message }) => [path.join('.'), message]));
}

test('takes blank ice time as the whole session', () => {
  expect(parseForm({ startTime: '7', endTime: '830', iceMinutes: ' ' }).data.iceMinutes).toBe(90);
});

test('keeps an ice time of zero', () => {
  expect(parseForm({ iceMinutes: '0' }).data.iceMinutes).toBe(0);
});

test('accepts a future date', () => {
  expect(parseForm({ date: '2099-01-01' }).data.date).toBe('2099-01-01');
});

test.each(['07:00', '6.30'])('refuses the end %s for a start at 07:00', (endTime) => {
  expect(getErrors({ endTime })).toEqual({ endTime: expect.stringContaining('End must be after the start') });
});

test('says how to enter an end at midnight', () => {
  expect(getErrors({ startTime: '23', endTime: '12 am' }).endTime).toContain('23.59');
});

test('refuses ice time over the length of the session', () => {
  expect(getErrors({ iceMinutes: '61' })).toEqual({ iceMinutes: 'Cannot be longer than the session (60 min)' });
});

test('refuses an activity that is longer than the session', () => {
  const activities = [{ activityTypeId: 'jumps', minutes: '61', note: '' }];

  expect(Object.keys(getErrors({ activities }))).toEqual(['activities.0.minutes']);
});

test('reports an invalid cost and an excessive ice time together', () => {
  expect(Object.keys(getErrors({ cost: '-1', iceMinutes: '61' })).sort()).toEqual(['cost', 'iceMinutes']);
});

test('reports only the start when it is not a time', () => {
  expect(Object.keys(getErrors({ startTime: 'soon', iceMinutes: '61' }))).toEqual(['startTime']);
});

test('produces a session that a backup accepts', () => {
  const { data } = parseForm({ startTime: '7pm', endTime: '2030', cost: '£999,999.99', rink: ' Town rink ' });

  expect(storedSessionSchema.safeParse({ ...data, id: 'session', recordIndex: 1 }).error).toBeUndefined();
});

test.each([
  ['45', 60, 75],
  ['', 60, 100],
  ['61', 60, null],
  ['x', 60, null],
  ['45', null, null],
])('previews ice time "%s" in %s minutes as %s per cent', (iceText, sessionMinutes, expected) => {
  expect(getTypedEfficiencyPercent(iceText, sessionMinutes)).toBe(expected);
});

import { getPrefilledValues, repairDraft, toFormValues } from '../../../src/domain/log/sessionFormValues';
import { buildActivity, buildSession } from '../../builders/logBuilders';

const BLADE_SETS = [
  { id: 'old', isRetired: true },
  { id: 'free', isRetired: false },
  { id: 'dance', isRetired: false },
];

test('prefills the blade set of the last session', () => {
  expect(getPrefilledValues(buildSession({ bladeSetId: 'dance' }), BLADE_SETS).bladeSetId).toBe('dance');
});

test.each(['old', null])('prefills the first set in use when the last session had the set %s', (bladeSetId) => {
  expect(getPrefilledValues(buildSession({ bladeSetId }), BLADE_SETS).bladeSetId).toBe('free');
});

test('shows ice time that fills the session as blank', () => {
  expect(toFormValues(buildSession({ iceMinutes: 60 })).iceMinutes).toBe('');
});

test('replaces the references of a draft to records that no longer exist', () => {
  const draft = toFormValues(buildSession({ bladeSetId: 'removed', activities: [buildActivity({ note: 'Axel' })] }));

  const repairedDraft = repairDraft(draft, { session: [{ id: 'patch' }], activity: [{ id: 'jumps' }] }, [
    { id: 'free' },
  ]);

  expect(repairedDraft).toMatchObject({
    sessionTypeId: 'patch',
    bladeSetId: 'free',
    activities: [{ activityTypeId: 'jumps', note: 'Axel' }],
  });
});

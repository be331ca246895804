import { getEfficiencyPercent } from '../../../src/domain/log/duration';
import { createCostReport, summarizeSessions } from '../../../src/domain/log/summary';
import { buildSession } from '../../builders/logBuilders';

function createReport(costs) {
  return createCostReport(
    costs.map((cost) => buildSession({ cost })),
    [],
  );
}

test('divides total ice time by total session time, which is not the mean of the percentages', () => {
  const { iceMinutes, sessionMinutes } = summarizeSessions([
    buildSession({ startTime: '07:00', endTime: '07:30', iceMinutes: 30 }),
    buildSession({ startTime: '14:00', endTime: '16:30', iceMinutes: 60 }),
  ]);

  expect(getEfficiencyPercent(iceMinutes, sessionMinutes)).toBe(50);
});

test('gives an empty period no efficiency', () => {
  expect(getEfficiencyPercent(0, 0)).toBeNull();
});

test('sums costs without floating-point error', () => {
  expect(createReport(['0.10', '0.20']).totalCost.toString()).toBe('0.3');
});

test('leaves a blank cost out of the average', () => {
  expect(createReport(['9.00', null]).averageCost.toString()).toBe('9');
});

test('counts a cost of zero in the average', () => {
  expect(createReport(['9.00', '0.00']).averageCost.toString()).toBe('4.5');
});

test('has no average when every cost is blank', () => {
  expect(createReport([null]).averageCost).toBeNull();
});

test('breaks the total down by the types that have sessions, highest first', () => {
  const sessions = [
    buildSession({ sessionTypeId: 'patch', cost: '5.00' }),
    buildSession({ sessionTypeId: 'patch', cost: '4.00' }),
    buildSession({ sessionTypeId: 'lesson', cost: '12.00' }),
  ];

  const { typeSummaries } = createCostReport(sessions, [{ id: 'patch' }, { id: 'club' }, { id: 'lesson' }]);

  expect(typeSummaries.map(({ type, totalCost }) => `${type.id} ${totalCost}`)).toEqual(['lesson 12', 'patch 9']);
});

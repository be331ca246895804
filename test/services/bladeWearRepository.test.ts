import { deriveBladeWear } from '../../src/domain/blades/bladeWear';
import { insertBladeSets, listBladeSets } from '../../src/services/database/repositories/bladeSetRepository';
import { listBladeWear } from '../../src/services/database/repositories/bladeWearRepository';
import { buildBladeSet, storeGrind } from '../builders/bladeBuilders';
import { storeSession } from '../builders/logBuilders';
import { createTestStore } from '../harness/createTestStore';

const TODAY = '2027-03-15';

test('counts a session towards its own set only', async () => {
  const { database } = await createTestStore();
  const secondSet = buildBladeSet();
  insertBladeSets(database, [secondSet]);
  storeSession(database, { bladeSetId: secondSet.id });
  storeSession(database, { bladeSetId: null });

  expect(listBladeWear(database, TODAY).map(({ minutes }) => minutes)).toEqual([0, 60]);
});

test('gives the same hours and three latest entries as a derivation over the whole log', async () => {
  const { database } = await createTestStore();
  const sessions = [];
  const grinds = [];
  for (const day of [1, 2, 3, 4, 5, 6]) {
    const date = `2027-03-0${day}`;
    sessions.push(storeSession(database, { date, endTime: `07:1${day}` }));
    grinds.push(storeGrind(database, { date }));
    sessions.push(storeSession(database, { date, endTime: `09:0${day}` }));
  }
  const completeWear = deriveBladeWear(listBladeSets(database)[0], grinds, sessions, TODAY);

  expect(listBladeWear(database, TODAY)).toEqual([{ ...completeWear, history: completeWear.history.slice(0, 3) }]);
});

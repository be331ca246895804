import type { BladeSet, Grind } from '../../src/domain/log/types';
import type { Database } from '../../src/services/database/database';
import { listBladeSets, updateBladeSet } from '../../src/services/database/repositories/bladeSetRepository';
import { insertGrinds } from '../../src/services/database/repositories/grindRepository';
import { readNextRecordIndex } from '../../src/services/database/repositories/recordIndex';

let idCount = 0;

/** A set with a 1-hour interval that warns at 48 minutes. */
export function buildBladeSet(overrides: Partial<BladeSet> = {}): BladeSet {
  return {
    id: `blade-set-${(idCount += 1)}`,
    name: 'Free skates',
    intervalHours: '1',
    warnAtPercent: 80,
    notifiedState: 'none',
    isRetired: false,
    sortIndex: 1,
    ...overrides,
  };
}

/** A grind on Monday 15 March 2027, the fake clock's date. */
export function buildGrind(overrides: Partial<Grind> = {}): Grind {
  return {
    id: `grind-${(idCount += 1)}`,
    bladeSetId: 'blade-set',
    date: '2027-03-15',
    sameDayOrder: 'recorded',
    recordIndex: 0,
    note: '',
    ...overrides,
  };
}

/** Stores a grind as the next record, on the first blade set unless `overrides` says otherwise. */
export function storeGrind(database: Database, overrides: Partial<Grind> = {}): Grind {
  const bladeSetId = listBladeSets(database)[0].id;
  const grind = buildGrind({ bladeSetId, recordIndex: readNextRecordIndex(database), ...overrides });
  insertGrinds(database, [grind]);
  return grind;
}

/** Gives the first set, "My skates", a 1-hour interval and returns its id. It warns at 48 minutes. */
export function storeOneHourInterval(database: Database): string {
  const bladeSetId = listBladeSets(database)[0].id;
  updateBladeSet(database, bladeSetId, { intervalHours: '1' });
  return bladeSetId;
}

import { and, eq, gte } from 'drizzle-orm';

import { type BladeWear, deriveBladeWear } from '../../../domain/blades/bladeWear';
import { sortGrindsLatestFirst } from '../../../domain/blades/grindOrder';
import type { BladeSet, Grind } from '../../../domain/log/types';
import type { Database } from '../database';
import { sessions } from '../schema/logTables';
import { listBladeSets } from './bladeSetRepository';
import { listGrinds } from './grindRepository';

const RECENT_HISTORY_LENGTH = 3;

interface WearQuery {
  bladeSet: BladeSet;
  grinds: Grind[];
  today: string;
  historyLength: number;
}

/** Derives the wear of one set, reading only the sessions that its latest `historyLength` history entries depend on. */
export function readBladeWear(database: Database, { bladeSet, grinds, today, historyLength }: WearQuery): BladeWear {
  const boundaryGrind = sortGrindsLatestFirst(grinds).at(historyLength);
  const sessionTimes = database
    .select({
      date: sessions.date,
      startTime: sessions.startTime,
      endTime: sessions.endTime,
      recordIndex: sessions.recordIndex,
    })
    .from(sessions)
    .where(and(eq(sessions.bladeSetId, bladeSet.id), boundaryGrind && gte(sessions.date, boundaryGrind.date)))
    .all();

  const wear = deriveBladeWear(bladeSet, grinds, sessionTimes, today);
  return { ...wear, history: wear.history.slice(0, historyLength) };
}

/** Returns the wear and the most recent history of every set, in creation order. */
export function listBladeWear(database: Database, today: string): BladeWear[] {
  return listBladeSets(database).map((bladeSet) => {
    const grinds = listGrinds(database, bladeSet.id);
    return readBladeWear(database, { bladeSet, grinds, today, historyLength: RECENT_HISTORY_LENGTH });
  });
}

import { and, type Column, desc, eq, inArray, or, type SQL, sql } from 'drizzle-orm';

import type { GrindItem } from '../../../domain/log/history';
import { countMatchingTerms } from '../../../domain/log/search';
import type { LogType } from '../../../domain/log/types';
import type { Database } from '../database';
import { activities, activityTypes, bladeSets, grinds, sessions } from '../schema/logTables';
import { listTypes } from './typeRepository';

/** Unlike `like`, `instr` gives `%` and `_` no special meaning. */
function containsTerm(column: Column, term: string): SQL {
  return sql`instr(${column}, ${term}) > 0`;
}

function hasMatchingType(column: Column, types: LogType[], term: string): SQL {
  const matchingTypes = types.filter((type) => countMatchingTerms(type.name, [term]) > 0);
  return inArray(
    column,
    matchingTypes.map((type) => type.id),
  );
}

/** Selects the sessions that have each of `terms` in their rink, note or type, or in an activity's note or type. */
export function createSearchCondition(database: Database, terms: string[]): SQL | undefined {
  if (terms.length === 0) return undefined;
  const knownSessionTypes = listTypes(database, 'session');
  const knownActivityTypes = listTypes(database, 'activity');

  const termConditions = terms.map((term) => {
    const isMatchingActivity = or(
      containsTerm(activities.searchText, term),
      hasMatchingType(activities.activityTypeId, knownActivityTypes, term),
    );
    return or(
      containsTerm(sessions.searchText, term),
      hasMatchingType(sessions.sessionTypeId, knownSessionTypes, term),
      inArray(sessions.id, database.select({ id: activities.sessionId }).from(activities).where(isMatchingActivity)),
    );
  });
  return and(...termConditions);
}

/** Returns each activity of the sessions as "Jumps: its note". */
export function listActivityNotes(database: Database, sessionIds: string[]): { sessionId: string; text: string }[] {
  return database
    .select({ sessionId: activities.sessionId, typeName: activityTypes.name, note: activities.note })
    .from(activities)
    .innerJoin(activityTypes, eq(activityTypes.id, activities.activityTypeId))
    .where(inArray(activities.sessionId, sessionIds))
    .orderBy(activities.position)
    .all()
    .map(({ sessionId, typeName, note }) => ({ sessionId, text: note === '' ? typeName : `${typeName}: ${note}` }));
}

/** Returns the grinds whose note contains every one of `terms`, newest first. */
export function searchGrinds(database: Database, terms: string[]): GrindItem[] {
  const { id, date, bladeSetId, note } = grinds;
  return database
    .select({ id, date, bladeSetId, note, bladeSetName: bladeSets.name })
    .from(grinds)
    .innerJoin(bladeSets, eq(bladeSets.id, bladeSetId))
    .where(and(...terms.map((term) => containsTerm(grinds.searchText, term))))
    .orderBy(desc(date), desc(grinds.recordIndex))
    .all()
    .map((grind) => ({ kind: 'grind', ...grind }));
}

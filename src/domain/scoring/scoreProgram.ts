import { getCode } from '../catalog/codes';
import { memoizeByCatalog } from '../catalog/memoizeByCatalog';
import type { Catalog } from '../catalog/types';
import { listEntries } from '../program/entries';
import type { ProgramElement, ScoringRules } from '../program/types';
import { scoreEntry, sumScores } from './scoreEntry';
import type { EntryScore, ProgramScore } from './types';

/** Keyed by an entry's first member. Elements are immutable, so identical members have an identical score. */
type EntryCache = WeakMap<ProgramElement, { members: ProgramElement[]; entryScore: EntryScore }>;

const getEntryCaches = memoizeByCatalog((): Record<ScoringRules, EntryCache> => ({
  simple: new WeakMap(),
  isu: new WeakMap(),
}));

function getEntryScore(catalog: Catalog, members: ProgramElement[], rules: ScoringRules): EntryScore {
  const cache = getEntryCaches(catalog)[rules];
  const cached = cache.get(members[0]);
  if (cached?.members.length === members.length && cached.members.every((member, index) => member === members[index])) {
    return cached.entryScore;
  }
  const entryScore = scoreEntry(catalog, members, rules);
  cache.set(members[0], { members, entryScore });
  return entryScore;
}

/** An unchanged entry keeps the same `EntryScore` and `ElementScore` objects from one call to the next. */
export function scoreProgram(catalog: Catalog, elements: ProgramElement[], rules: ScoringRules): ProgramScore {
  const scoredElements = elements.filter((element) => getCode(catalog, element.codeId).isScored);
  const entryScores = new Map(
    listEntries(scoredElements).map((entry) => [entry.id, getEntryScore(catalog, entry.members, rules)]),
  );
  const entryScoreList = [...entryScores.values()];
  const elementScoreList = entryScoreList.flatMap((entryScore) => entryScore.elementScores);

  return {
    ...sumScores(entryScoreList),
    missingValueCount: elementScoreList.filter((elementScore) => elementScore.isValueMissing).length,
    entryScores,
    elementScores: new Map(elementScoreList.map((elementScore) => [elementScore.elementId, elementScore])),
  };
}

import type { Grind, Session } from '../log/types';

/** Returns the position of `grind` among the record indexes of the sessions on its date. */
function getPositionInDay({ sameDayOrder, recordIndex }: Grind): number {
  if (sameDayOrder === 'before') return -1;
  if (sameDayOrder === 'after') return Number.MAX_SAFE_INTEGER;
  return recordIndex;
}

export function isSessionAfterGrind(session: Pick<Session, 'date' | 'recordIndex'>, grind: Grind): boolean {
  return session.date === grind.date ? session.recordIndex > getPositionInDay(grind) : session.date > grind.date;
}

export function sortGrindsLatestFirst(grinds: Grind[]): Grind[] {
  return [...grinds].sort((first, second) => {
    if (first.date !== second.date) return first.date < second.date ? 1 : -1;
    return getPositionInDay(second) - getPositionInDay(first) || second.recordIndex - first.recordIndex;
  });
}

export interface ListDiff<Item> {
  additions: { item: Item; position: number }[];
  updates: { id: string; fields: Partial<Item> }[];
  removedIds: string[];
  /** The ids whose index changed, grouped by the signed change. */
  movedIdsByOffset: Map<number, string[]>;
}

/** Returns the fields of `next` that are not identical to those of `previous`. */
export function getChangedFields<Item extends object>(previous: Item, next: Item): Partial<Item> {
  const changedFields: Partial<Item> = {};
  for (const key in next) {
    if (next[key] !== previous[key]) changedFields[key] = next[key];
  }
  return changedFields;
}

/** Compares two versions of an immutable list by id and reference. */
export function diffList<Item extends { id: string }>(previousItems: Item[], nextItems: Item[]): ListDiff<Item> {
  const diff: ListDiff<Item> = { additions: [], updates: [], removedIds: [], movedIdsByOffset: new Map() };
  if (previousItems === nextItems) return diff;

  const unmatchedPositions = new Map(previousItems.map((item, position) => [item.id, position]));
  nextItems.forEach((item, position) => {
    const previousPosition = unmatchedPositions.get(item.id);
    unmatchedPositions.delete(item.id);
    if (previousPosition === undefined) {
      diff.additions.push({ item, position });
      return;
    }
    const offset = position - previousPosition;
    if (offset !== 0) {
      const movedIds = diff.movedIdsByOffset.get(offset) ?? [];
      movedIds.push(item.id);
      diff.movedIdsByOffset.set(offset, movedIds);
    }
    const previousItem = previousItems[previousPosition];
    if (previousItem === item) return;
    const fields = getChangedFields(previousItem, item);
    if (Object.keys(fields).length > 0) diff.updates.push({ id: item.id, fields });
  });
  diff.removedIds = [...unmatchedPositions.keys()];
  return diff;
}

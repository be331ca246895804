/** Returns the `sortIndex` of a record appended to `records`, which are in ascending `sortIndex` order. */
export function getNextSortIndex(records: { sortIndex: number }[]): number {
  return (records.at(-1)?.sortIndex ?? -1) + 1;
}

export function ElementsPane(_props: { highlightedEntryId?: string | null }): null {
  return null;
}

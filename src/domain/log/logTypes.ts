import { RefusalError } from '../RefusalError';
import { normalizeText } from '../text/normalizeText';
import { MAX_TYPE_NAME_LENGTH } from './limits';
import type { LogType, TypeOrder } from './types';

type TypeComparator = (first: LogType, second: LogType) => number;

const TYPE_COMPARATORS: Record<TypeOrder, TypeComparator> = {
  recent: (first, second) => (second.lastUsedAt ?? '').localeCompare(first.lastUsedAt ?? ''),
  alphabetical: (first, second) => normalizeText(first.name).localeCompare(normalizeText(second.name), 'en-GB'),
  unordered: () => 0,
};

/** Ties, and the whole of `unordered`, follow creation order. */
export function sortTypes(types: LogType[], order: TypeOrder): LogType[] {
  return [...types].sort(
    (first, second) => TYPE_COMPARATORS[order](first, second) || first.sortIndex - second.sortIndex,
  );
}

/** Returns typed `text` with its whitespace collapsed. Throws a `RefusalError` if it is blank, too long or one of `otherTypes`. */
export function parseTypeName(text: string, otherTypes: LogType[]): string {
  const name = text.trim().replace(/\s+/g, ' ');
  if (name === '') throw new RefusalError('Enter a name');
  if (name.length > MAX_TYPE_NAME_LENGTH) throw new RefusalError(`Use at most ${MAX_TYPE_NAME_LENGTH} characters`);

  const duplicate = otherTypes.find((type) => normalizeText(type.name) === normalizeText(name));
  if (duplicate) throw new RefusalError(`You already have “${duplicate.name}”`);
  return name;
}

import { z } from 'zod';

import { RefusalError } from '../RefusalError';

/** The user's word for an item of each list in a file. */
const ITEM_LABELS = new Map([
  ['programs', 'program'],
  ['strokes', 'line'],
  ['elements', 'element'],
  ['sessionTypes', 'session type'],
  ['activityTypes', 'activity type'],
  ['sessions', 'session'],
  ['activities', 'activity'],
  ['bladeSets', 'blade set'],
  ['grinds', 'grind'],
]);

/** The user's word for each field whose key, split into words, does not serve. */
const FIELD_LABELS = new Map([
  ['strokes', 'pattern'],
  ['points', 'shape'],
  ['codeId', 'code'],
  ['goe', 'GOE'],
  ['manLevel', 'man’s level'],
  ['hasVCall', 'V call'],
  ['isRepeat', 'repeat call'],
  ['isSecondHalf', 'second-half bonus'],
  ['baseValueOverrides', 'base value'],
  ['groupId', 'combination'],
  ['groupKind', 'combination'],
  ['startMs', 'start time'],
  ['lengthBeats', 'length'],
  ['tempoBpm', 'tempo'],
  ['bars', 'number of bars'],
  ['firstBeatMs', 'time of beat 1'],
  ['createdAt', 'creation date'],
  ['updatedAt', 'edit date'],
  ['iceMinutes', 'ice time'],
  ['intervalHours', 'grind interval'],
  ['warnAtPercent', 'warning level'],
]);

function getFieldLabel(key: string): string {
  return FIELD_LABELS.get(key) ?? key.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

/** Describes `['programs', 0, 'elements', 2, 'goe']` as "the GOE of element 3 of program 1". */
function describePath([key, ...remainingPath]: PropertyKey[]): string {
  const [index, ...itemPath] = remainingPath;
  const itemLabel = ITEM_LABELS.get(String(key));
  if (itemLabel !== undefined && typeof index === 'number') {
    const item = `${itemLabel} ${index + 1}`;
    return itemPath.length === 0 ? item : `${describePath(itemPath)} of ${item}`;
  }
  const isContainer = (key === 'program' || key === 'settings') && remainingPath.length > 0;
  return isContainer ? describePath(remainingPath) : `the ${getFieldLabel(String(key))}`;
}

function describeIssue(issue: z.core.$ZodIssue): string {
  const subject = describePath(issue.path);
  if (issue.code !== 'too_big') return `it has no valid value for ${subject}`;
  const limit = issue.maximum.toLocaleString('en-GB');
  if (issue.origin === 'string') return `${subject} is longer than ${limit} characters`;
  return issue.origin === 'array' ? `there are more than ${limit} items in ${subject}` : `${subject} is above ${limit}`;
}

export function createDamageError(cause: string): RefusalError {
  return new RefusalError(`This file is damaged: ${cause}.`);
}

/** Parses `value`, or throws a `RefusalError` that names the first field at fault. */
export function parseFileContent<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success) throw createDamageError(describeIssue(result.error.issues[0]));
  return result.data;
}

/**
 * Like `z.array(itemSchema).max(maxLength)`, but it checks the length first and stops at the first invalid item.
 * `z.array` collects the issues of every item, which exhausts memory on a large invalid file.
 */
export function createListSchema<Item>(itemSchema: z.ZodType<Item>, maxLength = Infinity): z.ZodType<Item[]> {
  return z.custom<unknown[]>(Array.isArray).transform((values, context) => {
    if (values.length > maxLength) {
      context.addIssue({ code: 'too_big', origin: 'array', maximum: maxLength });
      return z.NEVER;
    }
    const items: Item[] = [];
    for (const [index, value] of values.entries()) {
      const result = itemSchema.safeParse(value);
      if (!result.success) {
        const [issue] = result.error.issues;
        context.addIssue({ ...issue, path: [index, ...issue.path] });
        return z.NEVER;
      }
      items.push(result.data);
    }
    return items;
  });
}

/** Returns the ids of `records`, or throws a `RefusalError` if two are equal. `pluralLabel` names the records. */
export function collectUniqueIds(records: { id: string }[], pluralLabel: string): Set<string> {
  const ids = new Set(records.map(({ id }) => id));
  if (ids.size < records.length) throw createDamageError(`one of its ${pluralLabel} appears twice`);
  return ids;
}

import { z } from 'zod';

import { MAX_LOG_NOTE_LENGTH, MAX_RINK_LENGTH } from './limits';

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en-GB')} characters`);
}

export const rinkSchema = createTextSchema(MAX_RINK_LENGTH);

/** The note of a session, an activity or a grind. */
export const noteSchema = createTextSchema(MAX_LOG_NOTE_LENGTH);

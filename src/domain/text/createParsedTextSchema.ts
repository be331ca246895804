import { z } from 'zod';

import { RefusalError } from '../RefusalError';

/** Returns the schema of a form's text field. A `RefusalError` from `parse` becomes the field's error message. */
export function createParsedTextSchema<Output>(parse: (text: string) => Output): z.ZodType<Output, string> {
  return z.string().transform((text, context) => {
    try {
      return parse(text);
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      context.addIssue({ code: 'custom', message: error.message });
      return z.NEVER;
    }
  });
}

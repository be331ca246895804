import { z } from 'zod';

import { deleteDraft, readDraft, writeDraft } from '../services/database/repositories/draftRepository';
import type { AppThunk } from './store';

const DRAFT_KEY = 'typedCodes';
const draftSchema = z.object({ programId: z.string(), text: z.string() });

/** Returns the text that was typed for `programId` and not added, or an empty string. */
export function readTypedCodesDraft(programId: string): AppThunk<string> {
  return (_dispatch, _getState, { database }) => {
    const draft = draftSchema.safeParse(readDraft(database, DRAFT_KEY)).data;
    return draft?.programId === programId ? draft.text : '';
  };
}

/** Replaces the one stored draft. Empty `text` deletes it. */
export function storeTypedCodesDraft(programId: string, text: string): AppThunk {
  return (_dispatch, _getState, { database }) => {
    if (text === '') deleteDraft(database, DRAFT_KEY);
    else writeDraft(database, DRAFT_KEY, { programId, text });
  };
}

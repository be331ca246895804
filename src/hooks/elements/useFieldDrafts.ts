import { useEffect, useMemo } from 'react';

import type { ProgramEdit } from '../../state/editorThunks';
import { useAppStateChange } from '../common/useAppStateChange';
import { useEditProgram } from '../programs/useEditProgram';

/** Text that is typed but not yet part of the program, by field name. Typing causes no render outside its field. */
export interface FieldDrafts {
  hasDraft(): boolean;
  getText(name: string): string | undefined;
  /** Stores `text`, and the edit that will save it. */
  setDraft(name: string, text: string, edit: ProgramEdit): void;
  /** Saves each draft as one edit. A refused draft shows its message and stays, and the result is then false. */
  commitDrafts(): boolean;
  discardDrafts(): void;
}

function createFieldDrafts(editProgram: (edit: ProgramEdit) => boolean): FieldDrafts {
  const drafts = new Map<string, { text: string; edit: ProgramEdit }>();
  return {
    hasDraft: () => drafts.size > 0,
    getText: (name) => drafts.get(name)?.text,
    setDraft: (name, text, edit) => void drafts.set(name, { text, edit }),
    commitDrafts() {
      for (const [name, { edit }] of drafts) {
        if (editProgram(edit)) drafts.delete(name);
      }
      return drafts.size === 0;
    },
    discardDrafts: () => drafts.clear(),
  };
}

/** Returns a stable store of drafts, which commits when the app goes to the background and on unmount. */
export function useFieldDrafts(): FieldDrafts {
  const editProgram = useEditProgram();
  const drafts = useMemo(() => createFieldDrafts(editProgram), [editProgram]);
  useAppStateChange('background', drafts.commitDrafts);
  useEffect(() => () => void drafts.commitDrafts(), [drafts]);
  return drafts;
}

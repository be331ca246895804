import { useCallback } from 'react';

import { editProgram, type ProgramEdit } from '../../state/editorThunks';
import { useAppDispatch } from '../../state/hooks';
import { useMessages } from '../common/useMessages';

/** Returns a stable function that applies an edit to the open program. A refusal shows as a toast and returns false. */
export function useEditProgram(): (edit: ProgramEdit) => boolean {
  const dispatch = useAppDispatch();
  const { tryAction } = useMessages();
  return useCallback(
    (edit) => tryAction(() => dispatch(editProgram(edit)), 'That change could not be made. Your program is as it was'),
    [dispatch, tryAction],
  );
}

import { useCallback } from 'react';

import { useAppDispatch } from '../../state/hooks';
import type { AppThunk } from '../../state/store';
import { useMessages } from '../common/useMessages';

/** Returns a stable function that dispatches a thunk. An error shows as a toast and returns false. */
export function useTryDispatch(): (thunk: AppThunk) => boolean {
  const dispatch = useAppDispatch();
  const { tryAction } = useMessages();
  return useCallback((thunk) => tryAction(() => dispatch(thunk)), [dispatch, tryAction]);
}

import { useEffect, useState } from 'react';
import type { ZodType } from 'zod';

import { deleteDraft, readDraft, writeDraft } from '../../services/database/repositories/draftRepository';
import { useAppDispatch } from '../../state/hooks';
import { useAppStateChange } from './useAppStateChange';
import { useMessages } from './useMessages';

/**
 * Keeps an unsaved form through process termination. `getChangedValues` is stored when the app goes to the background,
 * unless it returns null, and closing the form deletes it. Returns the draft that an earlier process left under `key`.
 */
export function useFormDraft<Values>(
  key: string,
  schema: ZodType<Values>,
  getChangedValues: () => Values | null,
): Values | undefined {
  const dispatch = useAppDispatch();
  const { tryAction } = useMessages();
  const [database] = useState(() => dispatch((_dispatch, _getState, dependencies) => dependencies.database));
  const [recoveredValues] = useState(() => schema.safeParse(readDraft(database, key)).data);

  useAppStateChange('background', () => {
    const values = getChangedValues();
    if (values !== null) tryAction(() => writeDraft(database, key, values));
  });
  useEffect(() => () => void tryAction(() => deleteDraft(database, key)), [database, key, tryAction]);

  return recoveredValues;
}

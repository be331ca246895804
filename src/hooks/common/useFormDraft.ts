import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { ZodType } from 'zod';

import { deleteDraft, readDraft, writeDraft } from '../../services/database/repositories/draftRepository';
import { useAppDispatch } from '../../state/hooks';
import { useAppStateChange } from './useAppStateChange';
import { useMessages } from './useMessages';

/**
 * Keeps an unsaved form through process termination. `getChangedValues` is stored when the app goes to the background,
 * and a null result or closing the form deletes it. Returns the draft that an earlier process left under `key`.
 */
export function useFormDraft<Values>(
  key: string,
  schema: ZodType<Values>,
  getChangedValues: () => Values | null,
): Values | undefined {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { tryAction } = useMessages();
  const [database] = useState(() => dispatch((_dispatch, _getState, dependencies) => dependencies.database));
  const [recoveredValues] = useState(() => schema.safeParse(readDraft(database, key)).data);
  const isInBackgroundRef = useRef(false);

  useAppStateChange('active', () => (isInBackgroundRef.current = false));
  useAppStateChange('background', () => {
    isInBackgroundRef.current = true;
    // A closed form stays mounted while it slides away.
    const values = navigation.isFocused() ? getChangedValues() : null;
    tryAction(() => (values === null ? deleteDraft(database, key) : writeDraft(database, key, values)));
  });
  useEffect(
    () => () => {
      // Android unmounts the whole app when it destroys a background activity, which does not close the form.
      if (!isInBackgroundRef.current) tryAction(() => deleteDraft(database, key));
    },
    [database, key, tryAction],
  );

  return recoveredValues;
}

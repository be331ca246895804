import { useEffect, useEffectEvent, useState } from 'react';

import { RefusalError } from '../../domain/RefusalError';
import { selectProgram } from '../../state/editorSelectors';
import { addTypedCodes } from '../../state/elementThunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { readTypedCodesDraft, storeTypedCodesDraft } from '../../state/typedCodesDraftThunks';
import { useAppStateChange } from '../common/useAppStateChange';
import { useMessages } from '../common/useMessages';

interface TypedCodes {
  text: string;
  /** Why the last submission was refused. It lasts until the text changes. */
  error: string | undefined;
  changeText(text: string): void;
  submitText(): void;
}

/** The state of the typed-entry field. Text that was not added is stored, so it outlasts the pane and the process. */
export function useTypedCodes(): TypedCodes {
  const dispatch = useAppDispatch();
  const { showError, tryAction } = useMessages();
  const programId = useAppSelector((state) => selectProgram(state).id);
  const [storedText, setStoredText] = useState(() => dispatch(readTypedCodesDraft(programId)));
  const [text, setText] = useState(storedText);
  const [error, setError] = useState<string>();

  function storeText(nextText: string): void {
    if (nextText === storedText) return;
    setStoredText(nextText);
    tryAction(() => dispatch(storeTypedCodesDraft(programId, nextText)));
  }

  const storeCurrentText = useEffectEvent(() => storeText(text));
  useEffect(() => () => storeCurrentText(), []);
  useAppStateChange('background', () => storeText(text));

  function changeText(nextText: string): void {
    setText(nextText);
    setError(undefined);
  }

  function submitText(): void {
    try {
      dispatch(addTypedCodes(text));
      changeText('');
      storeText('');
    } catch (cause) {
      if (cause instanceof RefusalError) setError(cause.message);
      else showError(cause);
    }
  }

  return { text, error, changeText, submitText };
}

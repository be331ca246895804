import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { ZodType } from 'zod';

import { useFormDraft } from '../common/useFormDraft';
import { useMessages } from '../common/useMessages';

interface StoredFormOptions<Values, Output> {
  schema: ZodType<Output, Values>;
  defaultValues: DefaultValues<Values>;
  draftKey: string;
  draftSchema: ZodType<Values>;
}

interface StoredForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  hasUnsavedChanges: boolean;
  /** Runs `write`, shows `message` and leaves the screen. If `write` throws, the form stays open and shows the error. */
  writeAndClose(write: () => void, message: string): void;
}

/** The state of a form screen that survives process termination and closes after one successful write. */
export function useStoredForm<Values extends FieldValues, Output>(
  options: StoredFormOptions<Values, Output>,
): StoredForm<Values, Output> {
  const { schema, defaultValues, draftKey, draftSchema } = options;
  const navigation = useNavigation();
  const { showMessage, tryAction } = useMessages();
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const [isWritten, setIsWritten] = useState(false);
  const hasUnsavedChanges = form.formState.isDirty && !isWritten;

  const draft = useFormDraft(draftKey, draftSchema, () => (hasUnsavedChanges ? form.getValues() : null));
  useEffect(() => {
    if (draft !== undefined) form.reset(draft, { keepDefaultValues: true });
  }, [draft, form]);

  // Leaving waits for the render in which `hasUnsavedChanges` is false, so that the discard guard lets it pass.
  useEffect(() => {
    if (isWritten) navigation.goBack();
  }, [isWritten, navigation]);

  // Validation is asynchronous, so two quick taps can both submit before `isWritten` is rendered.
  const hasWrittenRef = useRef(false);
  function writeAndClose(write: () => void, message: string): void {
    if (hasWrittenRef.current || !tryAction(write)) return;
    hasWrittenRef.current = true;
    showMessage(message);
    setIsWritten(true);
  }

  return { form, hasUnsavedChanges, writeAndClose };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { ZodType } from 'zod';

import { useFormDraft } from '../common/useFormDraft';
import { type FormSubmission, useWriteAndClose } from '../common/useWriteAndClose';

interface StoredFormOptions<Values, Output> {
  schema: ZodType<Output, Values>;
  defaultValues: DefaultValues<Values>;
  draftKey: string;
  draftSchema: ZodType<Values>;
}

interface StoredForm<Values extends FieldValues, Output> extends Pick<FormSubmission, 'writeAndClose'> {
  form: UseFormReturn<Values, unknown, Output>;
  hasUnsavedChanges: boolean;
  /** Whether the form opened with a draft from an earlier process. */
  isRecovered: boolean;
}

/** The state of a form screen that survives process termination and closes after one successful write. */
export function useStoredForm<Values extends FieldValues, Output>(
  options: StoredFormOptions<Values, Output>,
): StoredForm<Values, Output> {
  const { schema, defaultValues, draftKey, draftSchema } = options;
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { isWritten, writeAndClose } = useWriteAndClose();
  const hasUnsavedChanges = form.formState.isDirty && !isWritten;

  const draft = useFormDraft(draftKey, draftSchema, () => (hasUnsavedChanges ? form.getValues() : null));
  useEffect(() => {
    if (draft !== undefined) form.reset(draft, { keepDefaultValues: true });
  }, [draft, form]);

  return { form, hasUnsavedChanges, isRecovered: draft !== undefined, writeAndClose };
}

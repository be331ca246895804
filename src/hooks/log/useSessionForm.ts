import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef } from 'react';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';

import { createSessionFormSchema, type SessionDetails } from '../../domain/log/sessionFormSchema';
import {
  PREFILLED_FIELDS,
  repairDraft,
  sessionDraftSchema,
  type SessionFormValues,
} from '../../domain/log/sessionFormValues';
import type { BladeSet } from '../../domain/log/types';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { readTypePrefill } from '../../state/logSessionThunks';
import { useBladeSets } from '../blades/useBladeSets';
import { useFormDraft } from '../common/useFormDraft';
import { useToday } from '../common/useToday';
import { useBaselineValues } from './useBaselineValues';
import { useLogTypes } from './useLogTypes';

export type SessionFormMethods = UseFormReturn<SessionFormValues, unknown, SessionDetails>;
export type SessionFormControl = Control<SessionFormValues, unknown, SessionDetails>;

interface SessionForm {
  form: SessionFormMethods;
  baselineValues: SessionFormValues;
  /** The sets in use, and a retired one only if the stored session has it. */
  bladeSets: BladeSet[];
  isRecovered: boolean;
  /** Sets the type. In a new session, it also copies that type's last values into the fields not yet edited. */
  selectSessionType(sessionTypeId: string): void;
  /** Sets a field as if the user had typed `text`. */
  enterText(name: 'endTime' | 'rink', text: string): void;
}

/** The fields whose errors can depend on another field's value. */
const DEPENDENT_FIELDS = ['endTime', 'iceMinutes', 'activities'] as const;

/** `sessionId` is undefined for a new session. */
export function useSessionForm(sessionId: string | undefined): SessionForm {
  const dispatch = useAppDispatch();
  const today = useToday();
  const types = { session: useLogTypes('session'), activity: useLogTypes('activity') };
  const baselineValues = useBaselineValues(sessionId);
  const bladeSets = useBladeSets().filter(({ id, isRetired }) => !isRetired || id === baselineValues.bladeSetId);
  const currencySymbol = useAppSelector((state) => state.settings.currencySymbol);
  const resolver = useMemo(() => zodResolver(createSessionFormSchema(currencySymbol)), [currencySymbol]);
  const form = useForm({ resolver, defaultValues: baselineValues, mode: 'onTouched' });
  const editedFields = useRef(new Set<string>());

  const draft = useFormDraft(`session:${sessionId ?? 'new'}`, sessionDraftSchema, () =>
    isEqual(form.getValues(), baselineValues) ? null : form.getValues(),
  );
  const restoreDraft = useEffectEvent(() => {
    if (draft === undefined) return;
    form.reset(repairDraft(draft, types, bladeSets));
    editedFields.current = new Set(PREFILLED_FIELDS.filter((name) => draft[name] !== baselineValues[name]));
  });
  useLayoutEffect(() => restoreDraft(), []);

  function revalidateDependentFields(): void {
    const invalidFields = DEPENDENT_FIELDS.filter((name) => form.getFieldState(name).invalid);
    if (invalidFields.length > 0) void form.trigger(invalidFields);
  }

  function recordEdit(name: string): void {
    editedFields.current.add(name);
    revalidateDependentFields();
  }

  const handleUserEdit = useEffectEvent(recordEdit);
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, type }) => type === 'change' && name !== undefined && handleUserEdit(name),
      }),
    [form],
  );

  function enterText(name: 'endTime' | 'rink', text: string): void {
    form.setValue(name, text, { shouldValidate: true });
    recordEdit(name);
  }

  function selectSessionType(sessionTypeId: string): void {
    form.setValue('sessionTypeId', sessionTypeId, { shouldValidate: true });
    const prefill = sessionId === undefined ? dispatch(readTypePrefill(sessionTypeId, today)) : null;
    if (prefill === null) return;
    for (const name of PREFILLED_FIELDS) {
      if (!editedFields.current.has(name)) form.setValue(name, prefill[name], { shouldValidate: true });
    }
    revalidateDependentFields();
  }

  return { form, baselineValues, bladeSets, isRecovered: draft !== undefined, selectSessionType, enterText };
}

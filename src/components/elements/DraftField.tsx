import { type ReactElement, useState } from 'react';

import type { Program } from '../../domain/program/types';
import { createParsedTextSchema } from '../../domain/text/createParsedTextSchema';
import type { FieldDrafts } from '../../hooks/elements/useFieldDrafts';
import { TextField, type TextFieldProps } from '../common/TextField';

interface DraftFieldProps<Value> extends Omit<TextFieldProps, 'value' | 'error' | 'onChangeText' | 'onBlur'> {
  drafts: FieldDrafts;
  /** The key of this field in `drafts`. */
  name: string;
  savedText: string;
  /** Throws a `RefusalError`, whose message shows under the field. */
  parseText(text: string): Value;
  applyValue(program: Program, value: Value): Program;
}

/** A field whose text becomes one edit of the program when it loses focus or its `drafts` commit. */
export function DraftField<Value>(props: DraftFieldProps<Value>): ReactElement {
  const { drafts, name, savedText, parseText, applyValue, ...fieldProps } = props;
  const [field, setField] = useState(() => ({ savedText, text: drafts.getText(name) ?? savedText }));
  if (field.savedText !== savedText) setField({ savedText, text: savedText });

  function changeText(text: string): void {
    setField({ savedText, text });
    drafts.setDraft(name, text, (program) => applyValue(program, parseText(text)));
  }

  return (
    <TextField
      {...fieldProps}
      value={field.text}
      error={createParsedTextSchema(parseText).safeParse(field.text).error?.issues[0].message}
      onChangeText={changeText}
      onBlur={drafts.commitDrafts}
    />
  );
}

import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { parseTime } from '../../domain/log/parseTime';
import type { SessionFormMethods } from '../../hooks/log/useSessionForm';
import { layoutStyles } from '../common/layoutStyles';
import { TextField } from '../common/TextField';

interface TimeFieldProps {
  form: SessionFormMethods;
  name: 'startTime' | 'endTime';
  label: string;
  /** The field that the return key focuses. Without one, the key closes the keypad. */
  nextName?: 'endTime';
}

/** Takes a time from the numeric keypad, and rewrites it as HH:mm on losing focus. */
export function TimeField({ form, name, label, nextName }: TimeFieldProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;

  function formatTime(): void {
    form.setValue(name, parseTime(value) ?? value);
    onBlur();
  }

  return (
    <TextField
      ref={ref}
      label={label}
      placeholder="hh:mm"
      keyboardType="decimal-pad"
      returnKeyType={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={nextName && (() => form.setFocus(nextName))}
      selectTextOnFocus
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={formatTime}
      style={layoutStyles.fill}
    />
  );
}

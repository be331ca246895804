import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { RefusalError } from '../../domain/RefusalError';
import { IconButton } from '../common/IconButton';
import { TextField } from '../common/TextField';

interface NumberFieldProps {
  label: string;
  value: number | null;
  hint?: string;
  allowsHalves?: boolean;
  /** Receives typed text when editing ends. The message of a `RefusalError` that it throws shows under the field. */
  onSubmit(text: string): void;
  /** May follow `onSubmit` before the next render, so it must step the stored value and not `value`. */
  onStep(direction: 1 | -1): void;
  style?: StyleProp<ViewStyle>;
}

/** A number that can be typed or stepped. Text that is refused stays in the field. */
export function NumberField(props: NumberFieldProps): ReactElement {
  const { value, allowsHalves, onSubmit, onStep, ...textFieldProps } = props;
  const [draft, setDraft] = useState<{ text: string; error?: string } | null>(null);

  function submitDraft(): void {
    if (draft === null) return;
    try {
      onSubmit(draft.text);
      setDraft(null);
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      setDraft({ ...draft, error: error.message });
    }
  }

  function stepValue(direction: 1 | -1): void {
    // On a phone, pressing a stepper does not blur the field.
    submitDraft();
    setDraft(null);
    onStep(direction);
  }

  return (
    <TextField
      {...textFieldProps}
      value={draft?.text ?? String(value ?? '')}
      error={draft?.error}
      placeholder="–"
      inputMode={allowsHalves ? 'decimal' : 'numeric'}
      returnKeyType="done"
      selectTextOnFocus
      onChangeText={(text) => setDraft({ text })}
      onSubmitEditing={submitDraft}
      onBlur={submitDraft}
      boxStyle={styles.box}
      trailing={
        <>
          <IconButton icon="remove" color="primary" label={`Decrease ${props.label}`} onPress={() => stepValue(-1)} />
          <IconButton icon="add" color="primary" label={`Increase ${props.label}`} onPress={() => stepValue(1)} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, paddingRight: 0 },
});

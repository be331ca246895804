import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { RefusalError } from '../../domain/RefusalError';
import { useMessages } from '../../hooks/common/useMessages';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { TextField } from '../common/TextField';

interface TypeNameFieldProps {
  label: string;
  submitLabel: string;
  initialName?: string;
  /** A `RefusalError` that this throws is shown under the field. */
  onSubmit(nameText: string): void;
  onCancel?(): void;
}

/** Adds or renames a type inside the picker. */
export function TypeNameField({
  label,
  submitLabel,
  initialName,
  onSubmit,
  onCancel,
}: TypeNameFieldProps): ReactElement {
  const { showError } = useMessages();
  const [nameText, setNameText] = useState(initialName ?? '');
  const [errorMessage, setErrorMessage] = useState<string>();

  function submitName(): void {
    try {
      onSubmit(nameText);
    } catch (error) {
      if (error instanceof RefusalError) setErrorMessage(error.message);
      else showError(error);
    }
  }

  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={nameText}
      error={errorMessage}
      autoFocus={initialName !== undefined}
      returnKeyType="done"
      submitBehavior="submit"
      onChangeText={(text) => {
        setNameText(text);
        setErrorMessage(undefined);
      }}
      onSubmitEditing={submitName}
      boxStyle={styles.box}
      trailing={
        <>
          {onCancel && (
            <IconButton icon="close" iconSize={20} color="secondaryText" label="Cancel renaming" onPress={onCancel} />
          )}
          <Button label={submitLabel} variant="tonal" isCompact onPress={submitName} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.xs, paddingRight: 3, paddingVertical: 2 },
});

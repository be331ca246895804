import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ClearButton } from './ClearButton';
import { Icon } from './Icon';
import { TextField, type TextFieldProps } from './TextField';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ trailing, ...textFieldProps }: SearchFieldProps): ReactElement {
  const { label, value, onChangeText } = textFieldProps;
  return (
    <TextField
      placeholder={label}
      isLabelHidden
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={MAX_QUERY_LENGTH}
      {...textFieldProps}
      leading={<Icon name="search-outline" size={19} color="secondaryText" />}
      trailing={
        <>
          {value !== '' && (
            <ClearButton label="Clear search" onPress={() => onChangeText('')} style={styles.clearButton} />
          )}
          {trailing}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginHorizontal: -10 },
});

import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, StyleSheet, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { fonts, spacing } from '../../theme/tokens';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { layoutStyles } from './layoutStyles';
import { MAX_FONT_SCALE } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'>, Omit<FieldFrameProps, 'children'> {
  /** Content inside the box, before and after the text. */
  leading?: ReactNode;
  trailing?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, isLabelHidden, error, hint, style, leading, trailing, boxStyle, ...inputProps } = props;
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = isFocused ? colors.primary : colors.border;

  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} error={error} hint={hint} style={style}>
      <View
        style={[
          layoutStyles.fieldBox,
          { backgroundColor: colors.surface, borderColor: error ? colors.error : restingBorderColor },
          boxStyle,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The box's border shows focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { maxHeight: 140, paddingVertical: spacing.md, textAlignVertical: 'top' },
});

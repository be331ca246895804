import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { type ColorName, fonts, typography } from '../../theme/tokens';

export const MAX_FONT_SCALE = 1.6;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: keyof typeof fonts;
  /** Uses tabular numerals. */
  isFigure?: boolean;
}

export function Text({ variant = 'body', color, weight, isFigure, style, ...textProps }: TextProps): ReactElement {
  const { colors } = useTheme();
  const defaultColor = variant === 'secondary' || variant === 'section' ? 'secondaryText' : 'text';

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor] },
        weight && { fontFamily: fonts[weight] },
        isFigure && styles.figure,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  figure: { fontVariant: ['tabular-nums'] },
});

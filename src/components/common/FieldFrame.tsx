import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  /** Leaves `label` to screen readers. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A form control with its label above and its error, or else its hint, below. */
export function FieldFrame({ label, isLabelHidden, error, hint, style, children }: FieldFrameProps): ReactElement {
  return (
    <View style={[styles.frame, style]}>
      {!isLabelHidden && <Text variant="section">{label}</Text>}
      {children}
      {error !== undefined && (
        <Text variant="secondary" color="error" role="alert">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && <Text variant="secondary">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
});

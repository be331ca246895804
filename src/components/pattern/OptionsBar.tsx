import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../../hooks/common/useWindowLayout';
import { spacing } from '../../theme/tokens';
import { layoutStyles } from '../common/layoutStyles';

interface OptionsBarProps {
  /** Laid out in a row that takes the width the actions leave. */
  children: ReactNode;
  actions: ReactNode;
}

/** Content with icon buttons beside it, or under it in the side panel of a phone held sideways. */
export function OptionsBar({ children, actions }: OptionsBarProps): ReactElement {
  const { isShort } = useWindowLayout();
  return (
    <View style={[styles.bar, isShort && styles.stackedBar]}>
      <View style={[styles.content, !isShort && layoutStyles.fill]}>{children}</View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  stackedBar: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.xs, paddingRight: spacing.lg },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  actions: { flexDirection: 'row', justifyContent: 'space-around' },
});

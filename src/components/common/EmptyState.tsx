import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import type { LabelledAction } from './Banner';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  /** An `Illustration`, or a drawing of the screen's own. */
  illustration: ReactNode;
  title: string;
  message: string;
  action?: LabelledAction & { icon?: IconName };
  secondaryAction?: LabelledAction;
}

/** Fills and centres itself in its parent, which should scroll. */
export function EmptyState({ illustration, title, message, action, secondaryAction }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        {illustration}
      </View>
      <Text variant="title" role="heading" style={styles.centered}>
        {title}
      </Text>
      <Text color="secondaryText" style={styles.centered}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="text" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 380,
    padding: spacing.lg,
  },
  illustration: { alignItems: 'center', marginBottom: spacing.lg },
  centered: { textAlign: 'center' },
  action: { marginTop: spacing.md },
});

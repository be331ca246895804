import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../../hooks/common/useWindowLayout';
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

/** Fills and centres itself in its parent, which should scroll. In a short window, the illustration is beside the text. */
export function EmptyState({ illustration, title, message, action, secondaryAction }: EmptyStateProps): ReactElement {
  const { isShort } = useWindowLayout();
  return (
    <View style={[styles.container, isShort && styles.shortContainer]}>
      {illustration && (
        <View aria-hidden style={styles.illustration}>
          {illustration}
        </View>
      )}
      <View style={[styles.content, isShort && styles.shortContent]}>
        <Text variant="title" role="heading" style={styles.centered}>
          {title}
        </Text>
        <Text color="secondaryText" style={styles.centered}>
          {message}
        </Text>
        {action && <Button {...action} style={styles.action} />}
        {secondaryAction && <Button {...secondaryAction} variant="text" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    gap: spacing.xl,
    width: '100%',
    maxWidth: 380,
    padding: spacing.lg,
  },
  shortContainer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    maxWidth: '100%',
    paddingVertical: 0,
  },
  illustration: { alignItems: 'center' },
  content: { gap: spacing.sm },
  shortContent: { flexGrow: 1, flexShrink: 1, flexBasis: 240, maxWidth: 340 },
  centered: { textAlign: 'center' },
  action: { marginTop: spacing.md },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Text } from './Text';

interface SectionProps {
  title: string;
  children: ReactNode;
}

/** A capitalised label above a card or a control. */
export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Text variant="section" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';

/** The space between cards in a `FlatList`, whose virtualisation does not measure a `gap` style. */
export function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: { height: spacing.md },
});

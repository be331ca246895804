import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';

export const formStyles = StyleSheet.create({
  /** Fields side by side. They stay aligned when one of them shows an error. */
  fieldRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  fieldWithChips: { gap: spacing.xs },
  card: { gap: spacing.md },
});

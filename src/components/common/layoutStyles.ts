import { StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, radii, spacing } from '../../theme/tokens';

const column = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' } as const;

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  /** Centres content and limits its width on tablets. */
  column,
  /** A `column` with gutters and the gap between cards, for `contentContainerStyle`. */
  content: { ...column, flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  /** The bordered box of a text field or a select field. */
  fieldBox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TYPE_LABELS } from '../../domain/catalog/labels';
import type { CodeSection } from '../../domain/catalog/searchCodes';
import { formatCount } from '../../domain/text/formatCount';
import { spacing } from '../../theme/tokens';
import { Text } from '../common/Text';

/** The type's full name and count, and the seasons that its values come from. */
export function CodeSectionHeading({ section: { type, codes } }: { section: CodeSection }): ReactElement {
  const seasons = [...new Set(codes.flatMap((code) => code.season ?? []))].sort();
  return (
    <View style={styles.row}>
      <Text variant="section" role="heading">
        {`${TYPE_LABELS[type]} · ${formatCount(codes.length, 'code')}`}
      </Text>
      {seasons.length > 0 && (
        <Text variant="caption" weight="regular" color="secondaryText">
          {`ISU ${seasons.join(', ')}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: spacing.sm,
    marginBottom: -spacing.xs,
  },
});

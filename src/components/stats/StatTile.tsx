import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';

interface StatTileProps {
  icon: IconName;
  label: string;
  value: string;
}

export function StatTile({ icon, label, value }: StatTileProps): ReactElement {
  return (
    <Card accessible aria-label={`${label}, ${value}`} style={styles.tile}>
      <IconTile icon={icon} size={36} />
      <Text variant="cardTitle" weight="bold" isFigure numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
        {value}
      </Text>
      <Text variant="secondary" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  value: { marginTop: 6 },
});

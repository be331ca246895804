import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme/tokens';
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
      <View style={styles.disc}>
        <IconTile icon={icon} size={36} />
      </View>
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
  disc: { borderRadius: radii.pill, overflow: 'hidden' },
  value: { marginTop: 6 },
});

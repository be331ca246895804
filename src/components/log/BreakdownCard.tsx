import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { layoutStyles } from '../common/layoutStyles';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

interface BreakdownRow {
  name: string;
  detail?: string;
  valueText: string;
  /** Sets the length of the bar, as a share of all the rows. */
  magnitude: number;
}

interface BreakdownCardProps {
  title: string;
  /** Their names are unique. */
  rows: BreakdownRow[];
  emptyMessage?: string;
}

/** A total divided between types, with a bar for each. */
export function BreakdownCard({ title, rows, emptyMessage }: BreakdownCardProps): ReactElement {
  const total = rows.reduce((sum, row) => sum + row.magnitude, 0);
  return (
    <Card style={styles.card}>
      <Text variant="cardTitle" role="heading">
        {title}
      </Text>
      {rows.length === 0 && <Text color="secondaryText">{emptyMessage}</Text>}
      {rows.map(({ name, detail, valueText, magnitude }) => (
        <View key={name} style={styles.row}>
          <View style={layoutStyles.row}>
            <Text variant="control" weight="medium" style={layoutStyles.fill}>
              {name}
              {detail !== undefined && <Text variant="secondary">{` · ${detail}`}</Text>}
            </Text>
            <Text variant="control" isFigure>
              {valueText}
            </Text>
          </View>
          <ProgressBar label={`${name} share`} percent={total === 0 ? 0 : (magnitude / total) * 100} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { gap: 6 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BladeWear } from '../../domain/blades/bladeWear';
import { spacing } from '../../theme/tokens';
import { IconTile } from '../common/IconTile';
import { layoutStyles } from '../common/layoutStyles';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { STATE_APPEARANCE } from './stateAppearance';

const RETIRED_APPEARANCE = { label: 'Retired', tone: 'neutral' } as const;

interface BladeSetHeadingProps {
  wear: BladeWear;
  subtitle: string;
}

/** The name and state of a set. The state wraps under the name where the row is too narrow for both. */
export function BladeSetHeading({ wear: { bladeSet, state }, subtitle }: BladeSetHeadingProps): ReactElement {
  const { label, tone } = bladeSet.isRetired ? RETIRED_APPEARANCE : STATE_APPEARANCE[state];
  return (
    <View style={layoutStyles.row}>
      <IconTile icon="snow" tone={bladeSet.isRetired ? 'neutral' : 'primary'} />
      <View style={styles.details}>
        <View style={styles.names}>
          <Text variant="cardTitle" role="heading">
            {bladeSet.name}
          </Text>
          <Text variant="secondary">{subtitle}</Text>
        </View>
        <Tag label={label} tone={tone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  names: { flexGrow: 1, flexBasis: 140 },
});

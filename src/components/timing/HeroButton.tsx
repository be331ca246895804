import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/tokens';
import { HeroCard } from '../common/HeroCard';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable, type TouchableProps } from '../common/Touchable';

interface HeroButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  /** Follows `label` in a lighter weight. */
  detail?: string;
  isCompact: boolean;
  isBusy?: boolean;
}

/** The pane's main action, large enough to hit without looking. */
export function HeroButton({
  icon,
  label,
  detail,
  isCompact,
  isBusy,
  ...touchableProps
}: HeroButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={detail ? `${label} ${detail}` : label} disabled={isBusy} {...touchableProps}>
      <HeroCard style={[styles.card, isCompact && styles.compactCard]}>
        {isBusy ? <ActivityIndicator size={22} color={colors.onHero} /> : <Icon name={icon} color="onHero" />}
        <Text variant="cardTitle" weight="bold" color="onHero" numberOfLines={1} style={styles.label}>
          {label}
          {detail !== undefined && (
            <Text variant="cardTitle" weight="medium" color="onHero" style={styles.label}>
              {`  ${detail}`}
            </Text>
          )}
        </Text>
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    minHeight: 68,
    paddingVertical: spacing.sm,
  },
  compactCard: { minHeight: 56 },
  label: { flexShrink: 1, fontSize: 20, lineHeight: 26 },
});

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/common/Icon';
import { layoutStyles } from '../components/common/layoutStyles';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { MetronomeStatusBar } from '../components/metronome/MetronomeStatusBar';
import { useTheme } from '../context/ThemeContext';
import { useWorstBladeState } from '../hooks/blades/useWorstBladeState';
import { useWindowLayout } from '../hooks/common/useWindowLayout';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/tokens';
import type { TabParamList } from './routes';

const TAB_ICONS = {
  Programs: 'albums',
  Metronome: 'pulse',
  Tools: 'construct',
  Log: 'calendar',
  Settings: 'settings',
} as const satisfies Record<keyof TabParamList, string>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const { isShort } = useWindowLayout();
  const bladeState = useWorstBladeState();
  const badgeColor = bladeState === 'due' ? colors.error : colors.warningFill;

  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {state.routes[state.index].name !== 'Metronome' && <MetronomeStatusBar />}
      <View style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
        <View role="tablist" style={[layoutStyles.column, styles.tabs]}>
          {state.routes.map(({ key, name }, index) => {
            const isSelected = index === state.index;
            const color = isSelected ? 'primary' : 'secondaryText';
            const icon = TAB_ICONS[name as keyof TabParamList];
            const hasBadge = name === 'Log' && bladeState !== 'none';
            return (
              <Touchable
                key={key}
                role="tab"
                aria-label={hasBadge ? `${name}, blades need attention` : name}
                aria-selected={isSelected}
                onPress={() => navigation.navigate(name, undefined, { merge: true })}
                style={[styles.tab, isShort && styles.shortTab]}
              >
                <View>
                  <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
                  {hasBadge && (
                    <View style={[styles.badge, { backgroundColor: badgeColor, borderColor: colors.surface }]} />
                  )}
                </View>
                <Text
                  variant="caption"
                  weight={isSelected ? 'semibold' : 'medium'}
                  color={color}
                  maxFontSizeMultiplier={1.1}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  style={styles.label}
                >
                  {name}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: 60,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  shortTab: { flexDirection: 'row', minHeight: MIN_TOUCH_SIZE, gap: spacing.sm },
  label: { fontSize: 11 },
  badge: { position: 'absolute', top: -2, right: -5, width: 13, height: 13, borderRadius: radii.pill, borderWidth: 2 },
});

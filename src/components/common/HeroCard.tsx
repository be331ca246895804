import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { heroGradient, radii, spacing } from '../../theme/tokens';

/** The gradient card. Its text takes the `onHero` colour. */
export function HeroCard({ style, children, ...viewProps }: ViewProps): ReactElement {
  const { accentShadow } = useTheme();
  return (
    <View {...viewProps} style={[styles.card, accentShadow, style]}>
      <LinearGradient colors={heroGradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.gradient} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.hero },
  gradient: { position: 'absolute', inset: 0, borderRadius: radii.hero },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, TONE_COLORS } from './tones';

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

/** A static pill, such as a discipline, level or blade state. */
export function Tag({ label, icon, tone = 'primary' }: TagProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={13} color={content} />}
      <Text variant="caption" color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});

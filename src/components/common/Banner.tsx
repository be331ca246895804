import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, TONE_COLORS } from './tones';
import { Touchable } from './Touchable';

export interface LabelledAction {
  label: string;
  onPress(): void;
}

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: LabelledAction;
}

export function Banner({ icon, title, message, tone = 'primary', action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={20} color={content} />
      <View style={styles.text}>
        <Text variant="control">{title}</Text>
        {message !== undefined && <Text variant="secondary">{message}</Text>}
      </View>
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="control" color={content} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 14, borderRadius: radii.button },
  text: { flex: 1, paddingVertical: spacing.md },
  action: { minWidth: MIN_TOUCH_SIZE, maxWidth: '36%', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  actionLabel: { textAlign: 'right' },
});

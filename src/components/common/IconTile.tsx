import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { type Tone, TONE_COLORS } from './tones';

interface IconTileProps {
  icon?: IconName;
  tone?: Tone;
  size?: number;
  /** Short text in place of an icon. */
  children?: ReactNode;
}

export function IconTile({ icon, tone = 'primary', size = 40, children }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, { minWidth: size, minHeight: size, backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={size * 0.52} color={content} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.input },
});

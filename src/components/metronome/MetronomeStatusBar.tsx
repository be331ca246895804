import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useAudioStatus } from '../../hooks/audio/useAudioStatus';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';

/** Shows that the metronome is playing, and stops it. Renders nothing while it is silent. */
export function MetronomeStatusBar(): ReactElement | null {
  const { audioPlayer } = useServices();
  const { colors } = useTheme();
  const { left, right } = useSafeAreaInsets();
  const { track, isPlaying } = useAudioStatus('metronome');
  if (!isPlaying) return null;

  return (
    <View style={{ paddingLeft: left, paddingRight: right, backgroundColor: colors.primaryContainer }}>
      <View style={[layoutStyles.column, layoutStyles.row, styles.content]}>
        <Icon name="pulse" size={20} color="primary" />
        <Text variant="control" numberOfLines={1} style={layoutStyles.fill}>
          {track?.title}
        </Text>
        <Button label="Stop" aria-label="Stop metronome" variant="text" isCompact onPress={() => audioPlayer.pause()} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.xs },
});

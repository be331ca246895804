import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReplay } from '../../context/ReplayContext';
import { formatRhythm } from '../../domain/metronome/tempo';
import { useReplayClockText } from '../../hooks/timing/useReplayClockText';
import { useReplayCommand } from '../../hooks/timing/useReplayCommand';
import { selectProgram } from '../../state/editorSelectors';
import { useAppSelector } from '../../state/hooks';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { SeekBar } from './SeekBar';

const PLAY_BUTTON_SIZE = 54;
const FALLBACK_NOTICE = 'Music unavailable, using metronome';

interface TransportCardProps {
  /** Puts the buttons beside the seek bar, and the notice of missing music in the title row. */
  isCompact: boolean;
  /** True while music is being imported, which needs the player. */
  isBusy: boolean;
  onOpenSettings(): void;
}

export function TransportCard({ isCompact, isBusy, onOpenSettings }: TransportCardProps): ReactElement {
  const { controller, source, musicStatus, isPlaying, isActive, isRepeating, isLoading } = useReplay();
  const runCommand = useReplayCommand();
  const clockText = useReplayClockText();
  const program = useAppSelector(selectProgram);
  const title = [program.timingMode === 'beat' && formatRhythm(program), source === 'music' && program.musicName]
    .filter(Boolean)
    .join(' · ');
  const showsFallbackNotice = isCompact && musicStatus === 'unavailable' && !isBusy;

  const rewindButton = (
    <IconButton
      icon="play-skip-back"
      iconSize={20}
      label="Back to start"
      disabled={!isActive}
      onPress={() => runCommand(({ seek }) => seek(0))}
    />
  );
  const playButton = (
    <IconButton
      variant="filled"
      icon={isPlaying ? 'pause' : 'play'}
      iconSize={isCompact ? 22 : 26}
      label={isPlaying ? 'Pause' : 'Play'}
      disabled={isBusy || isLoading}
      onPress={isPlaying ? controller.pause : () => runCommand(({ play }) => play())}
      style={!isCompact && styles.largePlayButton}
    />
  );
  const repeatButton = (
    <IconButton
      role="switch"
      aria-checked={isRepeating}
      icon="repeat"
      iconSize={24}
      label="Repeat"
      variant={isRepeating ? 'tonal' : 'plain'}
      color={isRepeating ? 'primary' : 'secondaryText'}
      onPress={() => controller.setRepeating(!isRepeating)}
    />
  );

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`Timing settings, ${showsFallbackNotice ? FALLBACK_NOTICE : title}`}
        onPress={onOpenSettings}
        style={styles.titleRow}
      >
        {showsFallbackNotice ? (
          <>
            <Icon name="warning" size={18} color="warning" />
            <Text variant="caption" color="warning" aria-live="polite" style={layoutStyles.fill}>
              {FALLBACK_NOTICE}
            </Text>
          </>
        ) : (
          <>
            <Icon name={source === 'music' ? 'musical-notes' : 'pulse'} size={18} color="primary" />
            <Text variant="control" numberOfLines={1} style={layoutStyles.fill}>
              {isBusy ? 'Adding music…' : title}
            </Text>
          </>
        )}
        <Text variant="secondary" isFigure>
          {clockText}
        </Text>
        <Icon name="options-outline" size={20} color="primary" />
      </Touchable>
      {isCompact ? (
        <View style={styles.compactControls}>
          {playButton}
          {rewindButton}
          <View style={layoutStyles.fill}>
            <SeekBar valueText={clockText} />
          </View>
          {repeatButton}
        </View>
      ) : (
        <>
          <View style={styles.seekBar}>
            <SeekBar valueText={clockText} />
          </View>
          <View style={styles.controls}>
            {rewindButton}
            {playButton}
            {repeatButton}
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm, paddingTop: 0, paddingBottom: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
  },
  // The slider's touch target is much taller than its track.
  seekBar: { marginVertical: -spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: spacing.lg, marginBottom: 2 },
  compactControls: { flexDirection: 'row', alignItems: 'center' },
  largePlayButton: { width: PLAY_BUTTON_SIZE, height: PLAY_BUTTON_SIZE },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatClockTime } from '../../domain/timing/formatTiming';
import { setFirstBeatTime } from '../../domain/timing/marks';
import { type MusicStatus, removeMusic } from '../../domain/timing/music';
import type { AudioSource } from '../../domain/timing/timeline';
import { useEditProgram } from '../../hooks/programs/useEditProgram';
import { selectProgram } from '../../state/editorSelectors';
import { useAppSelector } from '../../state/hooks';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { layoutStyles } from '../common/layoutStyles';
import { Section } from '../common/Section';
import { type Option, SegmentedControl } from '../common/SegmentedControl';
import { Text } from '../common/Text';
import { TimeAdjuster } from './TimeAdjuster';

const SOURCE_OPTIONS: Option<AudioSource>[] = [
  { value: 'music', label: 'Music' },
  { value: 'metronome', label: 'Metronome' },
];

export interface MusicSettingsProps {
  musicStatus: MusicStatus;
  source: AudioSource;
  onChangeSource(source: AudioSource): void;
  onChooseMusic(): void;
  onMarkFirstBeat(): void;
}

export function MusicSettings(props: MusicSettingsProps): ReactElement {
  const { musicStatus, source, onChangeSource, onChooseMusic, onMarkFirstBeat } = props;
  const editProgram = useEditProgram();
  const { timingMode, musicName, musicDurationMs, firstBeatMs } = useAppSelector(selectProgram);
  const isAvailable = musicStatus === 'available';

  if (musicStatus === 'none') {
    return (
      <Section title="Music">
        <Button variant="tonal" isCompact icon="musical-notes-outline" label="Choose music" onPress={onChooseMusic} />
      </Section>
    );
  }

  return (
    <>
      <Section title="Music">
        <View style={layoutStyles.row}>
          <IconTile icon={isAvailable ? 'musical-notes' : 'warning'} tone={isAvailable ? 'primary' : 'warning'} />
          <View style={layoutStyles.fill}>
            <Text variant="row" numberOfLines={1}>
              {musicName}
            </Text>
            <Text variant="secondary">{isAvailable ? formatClockTime(musicDurationMs ?? 0) : 'Unavailable'}</Text>
          </View>
          <IconButton icon="swap-horizontal" variant="tonal" label="Change music" onPress={onChooseMusic} />
          <IconButton
            icon="trash-outline"
            color="error"
            label="Remove music"
            onPress={() => editProgram(removeMusic)}
          />
        </View>
      </Section>
      {timingMode === 'beat' && isAvailable && (
        <>
          <Section title="Beat 1 falls at">
            <TimeAdjuster
              timeMs={firstBeatMs}
              onChange={(timeMs) => editProgram((program) => setFirstBeatTime(program, timeMs))}
            />
            <Button
              variant="tonal"
              isCompact
              icon="flag-outline"
              label="Play and mark beat 1"
              onPress={onMarkFirstBeat}
            />
          </Section>
          <Section title="Replay with">
            <SegmentedControl label="Replay with" options={SOURCE_OPTIONS} value={source} onChange={onChangeSource} />
          </Section>
        </>
      )}
    </>
  );
}

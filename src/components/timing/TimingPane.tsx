import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReplay } from '../../context/ReplayContext';
import type { ProgramEntry } from '../../domain/program/entries';
import { useWindowLayout } from '../../hooks/common/useWindowLayout';
import { useMusicPicker } from '../../hooks/timing/useMusicPicker';
import { useReplayCommand } from '../../hooks/timing/useReplayCommand';
import { useTimingLayout } from '../../hooks/timing/useTimingLayout';
import { useTimingTarget } from '../../hooks/timing/useTimingTarget';
import { useAppDispatch } from '../../state/hooks';
import { setSelectedElementId } from '../../state/slices/editorSlice';
import { spacing } from '../../theme/tokens';
import { Banner } from '../common/Banner';
import { layoutStyles } from '../common/layoutStyles';
import { PermissionDialog } from '../common/PermissionDialog';
import { EntryTimingSheet } from './EntryTimingSheet';
import { MusicPromptCard } from './MusicPromptCard';
import { NoElementsNotice } from './NoElementsNotice';
import { PatternHintCard } from './PatternHintCard';
import { ReplayRink } from './ReplayRink';
import { TimingAction } from './TimingAction';
import { TimingList } from './TimingList';
import { TimingListHeader } from './TimingListHeader';
import { TimingSettingsSheet } from './TimingSettingsSheet';
import { TransportCard } from './TransportCard';

/** How much music plays before the old mark when it is redone. */
const REDO_LEAD_IN_MS = 3000;

interface TimingPaneProps {
  onOpenPattern(): void;
  onOpenElements(): void;
}

/** With three panes it has no rink, because the Pattern pane shows the replay. */
export function TimingPane({ onOpenPattern, onOpenElements }: TimingPaneProps): ReactElement {
  const dispatch = useAppDispatch();
  const { isShort, hasThreePanes } = useWindowLayout();
  const { isCompact, rinkHeight } = useTimingLayout();
  const { controller, source, musicStatus } = useReplay();
  const runCommand = useReplayCommand();
  const musicPicker = useMusicPicker();
  const { target, requestMark } = useTimingTarget();
  const [openEntryId, setOpenEntryId] = useState<string | null>(null);
  const [areSettingsVisible, setAreSettingsVisible] = useState(false);
  const canPlay = target.kind !== 'music';
  const gapStyle = isCompact ? styles.compactGap : styles.gap;

  const openEntry = useCallback(
    (entryId: string) => {
      dispatch(setSelectedElementId(entryId));
      setOpenEntryId(entryId);
    },
    [dispatch],
  );

  function startEntryMark({ id, members }: ProgramEntry): void {
    requestMark({ kind: 'entry', entryId: id });
    if (members[0].startMs !== null) runCommand(({ playFromEntry }) => playFromEntry(id, REDO_LEAD_IN_MS));
  }

  function startFirstBeatMark(): void {
    setAreSettingsVisible(false);
    controller.setPreferredSource('music');
    requestMark({ kind: 'firstBeat' });
    runCommand(({ playFromStart }) => playFromStart());
  }

  function chooseMusic(): void {
    setAreSettingsVisible(false);
    musicPicker.chooseMusic();
  }

  return (
    <View
      style={[
        layoutStyles.fill,
        isShort ? styles.columns : layoutStyles.column,
        isCompact ? styles.compactPane : styles.pane,
        hasThreePanes && styles.titledPane,
        gapStyle,
      ]}
    >
      <View style={[isShort && layoutStyles.fill, gapStyle]}>
        {!hasThreePanes && (
          <View style={isShort ? layoutStyles.fill : { height: rinkHeight }}>
            <ReplayRink />
            <PatternHintCard onOpenPattern={onOpenPattern} />
          </View>
        )}
        {canPlay ? (
          <TransportCard
            isCompact={isCompact}
            isBusy={musicPicker.status === 'busy'}
            onOpenSettings={() => setAreSettingsVisible(true)}
          />
        ) : (
          <MusicPromptCard onOpenSettings={() => setAreSettingsVisible(true)} />
        )}
        {canPlay && !isCompact && musicStatus === 'unavailable' && (
          <Banner
            tone="warning"
            icon="warning"
            title="Music file unavailable"
            message="Using the metronome."
            action={{ label: 'Choose', onPress: chooseMusic }}
          />
        )}
      </View>
      <View style={[layoutStyles.fill, gapStyle]}>
        <View style={layoutStyles.fill}>
          <TimingList
            nextEntryId={target.entry?.id}
            header={<TimingListHeader showsPatternHint={hasThreePanes} isCompact={isCompact} />}
            isCompact={isCompact}
            emptyState={
              <NoElementsNotice isCompact={isCompact} onOpenElements={hasThreePanes ? undefined : onOpenElements} />
            }
            onPressEntry={openEntry}
          />
        </View>
        <TimingAction
          target={target}
          musicPicker={musicPicker}
          isCompact={isCompact}
          onEndRequest={() => requestMark(null)}
        />
      </View>

      <EntryTimingSheet
        entryId={openEntryId}
        canPlay={canPlay}
        onPlay={(entryId) => runCommand(({ playFromEntry }) => playFromEntry(entryId))}
        onMark={startEntryMark}
        onClose={() => setOpenEntryId(null)}
      />
      <TimingSettingsSheet
        isVisible={areSettingsVisible}
        onClose={() => setAreSettingsVisible(false)}
        musicStatus={musicStatus}
        source={source}
        onChangeSource={controller.setPreferredSource}
        onChooseMusic={chooseMusic}
        onMarkFirstBeat={startFirstBeatMark}
      />
      {musicPicker.status === 'denied' && (
        <PermissionDialog
          title="Your music could not be opened"
          message="Rinktrace needs access to your files to add music. Allow it in Settings, then try again. Everything else keeps working."
          onClose={musicPicker.dismissDenial}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  pane: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  compactPane: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  // The editor's title row is above the pane.
  titledPane: { paddingTop: spacing.xs },
  gap: { gap: spacing.md },
  compactGap: { gap: spacing.sm },
});

import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useReplay } from '../../context/ReplayContext';
import { catalog } from '../../data/catalog';
import { formatEntry } from '../../domain/notation/formatElement';
import { clampValue } from '../../domain/pattern/geometry';
import type { ProgramEntry } from '../../domain/program/entries';
import { formatStart } from '../../domain/timing/formatTiming';
import { selectProgram, selectVisibleEntries } from '../../state/editorSelectors';
import { useAppSelector } from '../../state/hooks';
import { selectTimingFlags } from '../../state/timingSelectors';
import { Card } from '../common/Card';
import { MAX_FONT_SCALE } from '../common/Text';
import { TimingRow } from './TimingRow';

const ROW_HEIGHT = 48;

interface TimingListProps {
  /** The entry that the Mark button or the keypad acts on. */
  nextEntryId: string | undefined;
  header: ReactElement;
  /** Lets the header scroll away with the rows. */
  isCompact: boolean;
  emptyState: ReactElement;
  /** Must be stable, so that a replay step renders only the rows that it changes. */
  onPressEntry(entryId: string): void;
}

export function TimingList(props: TimingListProps): ReactElement {
  const { nextEntryId, header, isCompact, emptyState, onPressEntry } = props;
  const { currentEntryIds, isPlaying, timeline } = useReplay();
  const program = useAppSelector(selectProgram);
  const entries = useAppSelector(selectVisibleEntries);
  const flags = useAppSelector(selectTimingFlags);
  const isMotionReduced = useReducedMotion();
  const rowHeight = Math.round(ROW_HEIGHT * clampValue(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE));
  const listRef = useRef<FlatList<ProgramEntry>>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [listHeight, setListHeight] = useState(0);

  const scrollToEntry = useEffectEvent((entryId: string | undefined) => {
    // Centring a row needs the list's height.
    if (listHeight === 0) return;
    const index = entries.findIndex(({ id }) => id === entryId);
    const animated = !isMotionReduced;
    // The first row brings the header back into view with it.
    if (index === 0) listRef.current?.scrollToOffset({ offset: 0, animated });
    else if (index > 0) listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated });
  });
  // Before the first cue, as during a count-in, the list shows the entry that is about to start.
  const replayEntryId = currentEntryIds[0] ?? (isPlaying ? timeline.cues.at(0)?.entryId : undefined);
  useEffect(() => scrollToEntry(nextEntryId), [nextEntryId, listHeight, headerHeight]);
  useEffect(() => scrollToEntry(replayEntryId), [replayEntryId, listHeight, headerHeight]);

  const firstRowOffset = isCompact ? headerHeight : 0;
  const measuredHeader = (
    <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>{header}</View>
  );

  return (
    <Card isFlush style={styles.card}>
      {!isCompact && measuredHeader}
      <FlatList
        ref={listRef}
        data={entries}
        initialNumToRender={16}
        windowSize={7}
        getItemLayout={(_, index) => ({ index, length: rowHeight, offset: firstRowOffset + index * rowHeight })}
        ListHeaderComponent={isCompact ? measuredHeader : null}
        ListEmptyComponent={emptyState}
        onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
        style={styles.list}
        renderItem={({ item: { id, number, partner, members }, index }) => (
          <TimingRow
            entryId={id}
            number={number}
            code={formatEntry(catalog, members)}
            partner={partner}
            startText={formatStart(members[0], program)}
            lengthBeats={members[0].lengthBeats}
            flag={flags.get(id)}
            isCurrent={currentEntryIds.includes(id)}
            isNext={id === nextEntryId}
            hasDivider={index > 0 || headerHeight > 0}
            height={rowHeight}
            onPress={onPressEntry}
          />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  list: { flexGrow: 0 },
});

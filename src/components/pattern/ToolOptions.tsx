import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TrayGestures } from '../../hooks/pattern/useTrayDrag';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import {
  selectIsBackgroundPanelOpen,
  selectPlacingEntry,
  selectSelectedPlacedEntry,
  selectUnplacedEntries,
} from '../../state/patternSelectors';
import { setEraseMode } from '../../state/slices/patternToolsSlice';
import { spacing } from '../../theme/tokens';
import { SegmentedControl } from '../common/SegmentedControl';
import { Text } from '../common/Text';
import { PartnerViewControl } from '../editor/PartnerViewControl';
import { BackgroundBar, type BackgroundControls } from './BackgroundBar';
import { MarkerBar } from './MarkerBar';
import { MarkerTray } from './MarkerTray';
import { SwatchPicker } from './SwatchPicker';

const ERASE_OPTIONS = [
  { value: 'whole', label: 'Whole line' },
  { value: 'part', label: 'Part' },
] as const;

/** The one set of options that fits the open panel, the active tool or the markers. */
export function ToolOptions({
  createTrayGesture,
  ...backgroundControls
}: BackgroundControls & TrayGestures): ReactElement {
  const dispatch = useAppDispatch();
  const { tool, panel, eraseMode } = useAppSelector((state) => state.patternTools);
  const isBackgroundPanelOpen = useAppSelector(selectIsBackgroundPanelOpen);
  const unplacedEntries = useAppSelector(selectUnplacedEntries);
  const activeEntry = useAppSelector((state) => selectPlacingEntry(state) ?? selectSelectedPlacedEntry(state));

  if (isBackgroundPanelOpen) return <BackgroundBar {...backgroundControls} />;
  if (panel === 'partner') {
    return (
      <View style={styles.inset}>
        <PartnerViewControl label="Partner" />
      </View>
    );
  }
  if (tool === 'erase') {
    return (
      <View style={styles.inset}>
        <SegmentedControl
          label="What to erase"
          options={ERASE_OPTIONS}
          value={eraseMode}
          onChange={(mode) => dispatch(setEraseMode(mode))}
        />
      </View>
    );
  }
  if (tool === 'colour') return <SwatchPicker />;
  if (activeEntry) return <MarkerBar entry={activeEntry} />;
  if (unplacedEntries.length > 0) return <MarkerTray entries={unplacedEntries} createTrayGesture={createTrayGesture} />;
  if (tool === 'draw') return <SwatchPicker />;
  return (
    <Text variant="secondary" maxFontSizeMultiplier={1.3} style={[styles.inset, styles.hint]}>
      Drag any part of a line to reshape it
    </Text>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.md },
  hint: { textAlign: 'center' },
});

import type { ReactElement } from 'react';

import { catalog } from '../../data/catalog';
import { formatEntry } from '../../domain/notation/formatElement';
import { autoplaceEntry, shiftMarker } from '../../domain/pattern/autoplace';
import { setMarker } from '../../domain/pattern/markers';
import type { ProgramEntry } from '../../domain/program/entries';
import { useEditProgram } from '../../hooks/programs/useEditProgram';
import { selectPartnerView } from '../../state/editorSelectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { setSelectedElementId } from '../../state/slices/editorSlice';
import { setPlacingEntryId } from '../../state/slices/patternToolsSlice';
import { IconButton } from '../common/IconButton';
import { layoutStyles } from '../common/layoutStyles';
import { NumberBadge } from '../common/NumberBadge';
import { Text } from '../common/Text';
import { OptionsBar } from './OptionsBar';

const SHIFT_METERS = 2;

/** The actions for an entry that is being placed or whose marker is selected. They do without any dragging. */
export function MarkerBar({ entry }: { entry: ProgramEntry }): ReactElement {
  const dispatch = useAppDispatch();
  const editProgram = useEditProgram();
  const partnerView = useAppSelector(selectPartnerView);
  const isPlaced = entry.members[0].marker !== null;
  const text = formatEntry(catalog, entry.members);

  const shiftSelectedMarker = (meters: number): boolean =>
    editProgram((program) => shiftMarker(program, entry, partnerView, meters));

  function placeOnLine(): void {
    if (!editProgram((program) => autoplaceEntry(program, entry, partnerView))) return;
    dispatch(setPlacingEntryId(null));
    dispatch(setSelectedElementId(entry.id));
  }

  const actions = isPlaced ? (
    <>
      <IconButton
        icon="play-back-outline"
        label="Move back along the line"
        onPress={() => shiftSelectedMarker(-SHIFT_METERS)}
      />
      <IconButton
        icon="play-forward-outline"
        label="Move on along the line"
        onPress={() => shiftSelectedMarker(SHIFT_METERS)}
      />
      <IconButton
        icon="file-tray-outline"
        label="Return to the tray"
        onPress={() => editProgram((program) => setMarker(program, entry.id, null))}
      />
      <IconButton icon="close" label="Deselect marker" onPress={() => dispatch(setSelectedElementId(null))} />
    </>
  ) : (
    <>
      <IconButton icon="sparkles-outline" label="Place on the line for me" onPress={placeOnLine} />
      <IconButton icon="close" label="Cancel placing" onPress={() => dispatch(setPlacingEntryId(null))} />
    </>
  );

  return (
    <OptionsBar actions={actions}>
      <NumberBadge number={entry.number} isHighlighted />
      <Text
        variant="control"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        aria-live="polite"
        style={layoutStyles.fill}
      >
        {isPlaced ? text : `Tap the rink to place ${text}`}
      </Text>
    </OptionsBar>
  );
}

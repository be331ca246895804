import { type ReactElement, useState } from 'react';

import { autoplaceAllEntries, autoplaceEntries, clearMarkers } from '../../domain/pattern/autoplace';
import { useMessages } from '../../hooks/common/useMessages';
import { useEditProgram } from '../../hooks/programs/useEditProgram';
import { selectPartnerView } from '../../state/editorSelectors';
import { useAppStore } from '../../state/hooks';
import { selectPlacedEntries, selectUnplacedEntries } from '../../state/patternSelectors';
import { ActionSheet } from '../common/ActionSheet';
import { ToolButton } from './ToolButton';

/** Places what is in the tray. With nothing left to place, it offers to start again. */
export function AutoplaceButton(): ReactElement {
  const store = useAppStore();
  const editProgram = useEditProgram();
  const { showMessage } = useMessages();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const applyToView = (edit: typeof autoplaceEntries): boolean =>
    editProgram((program) => edit(program, selectPartnerView(store.getState())));

  function handlePress(): void {
    const placedCount = selectPlacedEntries(store.getState()).length;
    if (placedCount > 0 && selectUnplacedEntries(store.getState()).length === 0) {
      setIsMenuVisible(true);
      return;
    }
    if (!applyToView(autoplaceEntries)) return;
    const [remainingEntry] = selectUnplacedEntries(store.getState());
    if (remainingEntry) showMessage(`Draw the ${remainingEntry.partner}’s pattern to place the rest`);
    else if (selectPlacedEntries(store.getState()).length === 0) showMessage('Add elements first, then place them');
  }

  return (
    <>
      <ToolButton icon="sparkles-outline" label="Autoplace" onPress={handlePress} />
      <ActionSheet
        title="Everything is placed"
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        actions={[
          {
            icon: 'sparkles-outline',
            label: 'Place all again',
            description: 'Spreads every marker evenly along the pattern',
            onPress: () => applyToView(autoplaceAllEntries),
          },
          {
            icon: 'file-tray-outline',
            label: 'Return all to the tray',
            description: 'Clears the markers and keeps the elements',
            onPress: () => applyToView(clearMarkers),
          },
        ]}
      />
    </>
  );
}

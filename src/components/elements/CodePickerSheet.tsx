import { type ReactElement, useCallback } from 'react';

import type { ElementCode } from '../../domain/catalog/types';
import { useTryDispatch } from '../../hooks/elements/useTryDispatch';
import { selectPartnerView, selectProgram } from '../../state/editorSelectors';
import { addPickedCode } from '../../state/elementThunks';
import { useAppSelector } from '../../state/hooks';
import { CodeFinder } from '../catalog/CodeFinder';
import { Sheet, type SheetVisibility } from '../common/Sheet';

/** Appends each picked code to the list and stays open. */
export function CodePickerSheet(props: SheetVisibility): ReactElement {
  const tryDispatch = useTryDispatch();
  const discipline = useAppSelector((state) => selectProgram(state).discipline);
  const partnerView = useAppSelector(selectPartnerView);
  const addCode = useCallback((code: ElementCode) => tryDispatch(addPickedCode(code)), [tryDispatch]);

  return (
    <Sheet title={partnerView === 'both' ? 'Add elements' : `Add the ${partnerView}’s steps`} size="full" {...props}>
      <CodeFinder discipline={discipline} onPick={addCode} onDone={props.onClose} />
    </Sheet>
  );
}

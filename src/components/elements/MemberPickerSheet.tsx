import type { ReactElement } from 'react';

import { catalog } from '../../data/catalog';
import { getCode } from '../../domain/catalog/codes';
import type { ElementCode } from '../../domain/catalog/types';
import { getEntryMembers } from '../../domain/elements/entryMembers';
import { formatEntry } from '../../domain/notation/formatElement';
import { useTryDispatch } from '../../hooks/elements/useTryDispatch';
import { selectProgram } from '../../state/editorSelectors';
import { addCodeToGroup } from '../../state/elementThunks';
import { useAppSelector } from '../../state/hooks';
import { CodeFinder } from '../catalog/CodeFinder';
import { Sheet } from '../common/Sheet';

interface MemberPickerSheetProps {
  /** The element whose entry gains a member. Null hides the sheet. */
  elementId: string | null;
  onClose(): void;
}

/** Picks one jump or lift for a combination or sequence, and closes. */
export function MemberPickerSheet({ elementId, onClose }: MemberPickerSheetProps): ReactElement {
  const tryDispatch = useTryDispatch();
  const { discipline, elements } = useAppSelector(selectProgram);
  if (elementId === null) {
    return (
      <Sheet title="" isVisible={false} onClose={onClose}>
        {null}
      </Sheet>
    );
  }
  const members = getEntryMembers(elements, elementId);
  const { type } = getCode(catalog, members[0].codeId);

  const addMember = (code: ElementCode): boolean => {
    const isAdded = tryDispatch(addCodeToGroup(elementId, code));
    if (isAdded) onClose();
    return isAdded;
  };

  return (
    <Sheet title={`Add a ${type} to ${formatEntry(catalog, members)}`} size="full" isVisible onClose={onClose}>
      <CodeFinder discipline={discipline} type={type} onPick={addMember} />
    </Sheet>
  );
}

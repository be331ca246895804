import { type ReactElement, useState } from 'react';

import { catalog } from '../../data/catalog';
import { assertGroupHasCapacity, deleteElement } from '../../domain/elements/groupEdits';
import type { ProgramElement } from '../../domain/program/types';
import { useMessages } from '../../hooks/common/useMessages';
import { useFieldDrafts } from '../../hooks/elements/useFieldDrafts';
import { useEditProgram } from '../../hooks/programs/useEditProgram';
import { Sheet } from '../common/Sheet';
import { ElementDetails } from './ElementDetails';

interface ElementSheetProps {
  /** Null hides the sheet. */
  elementId: string | null;
  onAddMember(): void;
  onClose(): void;
}

export function ElementSheet({ elementId, onAddMember, onClose }: ElementSheetProps): ReactElement {
  const editProgram = useEditProgram();
  const { tryAction } = useMessages();
  const drafts = useFieldDrafts();
  const [refusalCount, setRefusalCount] = useState(0);

  // A swipe or a tap on the backdrop has already closed the sheet. A new key opens it again with the refused text.
  function dismissSheet(): void {
    if (drafts.commitDrafts()) onClose();
    else setRefusalCount(refusalCount + 1);
  }

  function addMember(members: ProgramElement[]): void {
    if (drafts.commitDrafts() && tryAction(() => assertGroupHasCapacity(catalog, members))) onAddMember();
  }

  function deleteAndClose(deletedId: string): void {
    drafts.commitDrafts();
    drafts.discardDrafts();
    editProgram((program) => deleteElement(program, deletedId));
    onClose();
  }

  return (
    <Sheet
      key={refusalCount}
      title="Element details"
      header={false}
      isVisible={elementId !== null}
      onClose={dismissSheet}
    >
      {elementId !== null && (
        <ElementDetails
          elementId={elementId}
          drafts={drafts}
          onAddMember={addMember}
          onDelete={() => deleteAndClose(elementId)}
          onDone={() => drafts.commitDrafts() && onClose()}
        />
      )}
    </Sheet>
  );
}

import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import type { Program, ProgramDetails } from '../../domain/program/types';
import { useMessages } from '../../hooks/common/useMessages';
import { useAppDispatch } from '../../state/hooks';
import { duplicateProgram, removeProgram } from '../../state/programThunks';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import { ConfirmDialog } from '../common/ConfirmDialog';
import type { SheetVisibility } from '../common/Sheet';
import { ShareProgramSheet } from '../sharing/ShareProgramSheet';
import { RenameSheet } from './RenameSheet';

interface ProgramMenuProps extends SheetVisibility {
  program: Pick<ProgramDetails, 'id' | 'name'>;
  /** Returns the whole program, for sharing and duplicating. */
  getProgram(): Program;
  /** Returns whether the name was stored. */
  onRename(name: string): boolean;
  onDeleted?(): void;
}

/** Rename, duplicate, share and delete, for the program list and the editor. */
export function ProgramMenu(props: ProgramMenuProps): ReactElement {
  const { isVisible, onClose, program, getProgram, onRename, onDeleted } = props;
  const dispatch = useAppDispatch();
  const { showMessage, tryAction } = useMessages();
  const [prompt, setPrompt] = useState<'rename' | 'delete' | null>(null);
  const [sharedProgram, setSharedProgram] = useState<Program | null>(null);
  const [isDeleted, setIsDeleted] = useState(false);

  // Waits for a render after the deletion, in which the editor lifts its discard guard.
  const reportDeletion = useEffectEvent(() => onDeleted?.());
  useEffect(() => {
    if (isDeleted) reportDeletion();
  }, [isDeleted]);

  function handleDuplicate(): void {
    if (tryAction(() => dispatch(duplicateProgram(getProgram())))) showMessage('A copy is now in your programs');
  }

  function handleShare(): void {
    tryAction(() => setSharedProgram(getProgram()), 'That program could not be read');
  }

  function handleDelete(): void {
    setPrompt(null);
    setIsDeleted(tryAction(() => dispatch(removeProgram(program.id)), 'That program could not be deleted'));
  }

  const actions: SheetAction[] = [
    { label: 'Rename', icon: 'pencil-outline', onPress: () => setPrompt('rename') },
    { label: 'Duplicate', icon: 'copy-outline', onPress: handleDuplicate },
    { label: 'Share', icon: 'share-outline', onPress: handleShare },
    { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: () => setPrompt('delete') },
  ];

  return (
    <>
      <ActionSheet title={program.name} isVisible={isVisible} onClose={onClose} actions={actions} />
      <RenameSheet
        isVisible={prompt === 'rename'}
        onClose={() => setPrompt(null)}
        name={program.name}
        onRename={onRename}
      />
      <ShareProgramSheet program={sharedProgram} onClose={() => setSharedProgram(null)} />
      {prompt === 'delete' && (
        <ConfirmDialog
          title={`Delete “${program.name}”?`}
          message="Its pattern, elements and timing will be deleted. This cannot be undone."
          confirmLabel="Delete program"
          isDestructive
          onConfirm={handleDelete}
          onCancel={() => setPrompt(null)}
        />
      )}
    </>
  );
}

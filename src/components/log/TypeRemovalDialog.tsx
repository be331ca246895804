import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { LogType, TypeKind } from '../../domain/log/types';
import { formatCount } from '../../domain/text/formatCount';
import { useMessages } from '../../hooks/common/useMessages';
import { useAppDispatch } from '../../state/hooks';
import { countLogTypeUses, deleteLogType, mergeLogTypes } from '../../state/logTypeThunks';
import { spacing } from '../../theme/tokens';
import { Chip } from '../common/Chip';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { FieldFrame } from '../common/FieldFrame';
import { ChipRow } from './ChipRow';

const RECORD_NOUNS: Record<TypeKind, [singular: string, plural: string]> = {
  session: ['session', 'sessions'],
  activity: ['activity', 'activities'],
};

interface TypeRemovalDialogProps {
  kind: TypeKind;
  type: LogType;
  /** At least one. The first replaces an unused type in the open form. */
  otherTypes: LogType[];
  isInOpenForm: boolean;
  onRemove(replacementId: string): void;
  onCancel(): void;
}

/** Confirms the deletion of an unused type. For a type in use, it refuses and offers a merge. */
export function TypeRemovalDialog(props: TypeRemovalDialogProps): ReactElement {
  const { kind, type, otherTypes, isInOpenForm, onRemove, onCancel } = props;
  const dispatch = useAppDispatch();
  const { tryAction, showMessage } = useMessages();
  const [useCount] = useState(() => dispatch(countLogTypeUses(kind, type.id)));
  const [isMerging, setIsMerging] = useState(false);
  const [target, setTarget] = useState<LogType>();
  const [targetError, setTargetError] = useState<string>();
  const recordCountText = formatCount(useCount, ...RECORD_NOUNS[kind]);

  function confirmDeletion(): void {
    if (tryAction(() => dispatch(deleteLogType(kind, type.id)))) onRemove(otherTypes[0].id);
  }

  function confirmMerge(): void {
    if (target === undefined) {
      setTargetError('Choose the type to keep');
    } else if (tryAction(() => dispatch(mergeLogTypes(kind, type, target)))) {
      showMessage(`Merged “${type.name}” into “${target.name}”`);
      onRemove(target.id);
    }
  }

  if (useCount === 0) {
    const replacementText = isInOpenForm ? ` This session will have “${otherTypes[0].name}” instead.` : '';
    return (
      <ConfirmDialog
        title={`Delete “${type.name}”?`}
        message={`Nothing saved in your log uses it.${replacementText}`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={onCancel}
      />
    );
  }
  if (!isMerging) {
    return (
      <ConfirmDialog
        title={`“${type.name}” cannot be deleted`}
        message={`It is used by ${recordCountText}. You can merge it into another type instead.`}
        confirmLabel="Merge into another type"
        onConfirm={() => setIsMerging(true)}
        onCancel={onCancel}
      />
    );
  }
  return (
    <ConfirmDialog
      title={`Merge “${type.name}”`}
      message={`Its ${recordCountText} will move to the type you choose. This cannot be undone.`}
      confirmLabel="Merge"
      onConfirm={confirmMerge}
      onCancel={onCancel}
    >
      <FieldFrame label="Merge into" error={target ? undefined : targetError} style={styles.targetField}>
        <ChipRow>
          {otherTypes.map((otherType) => (
            <Chip
              key={otherType.id}
              label={otherType.name}
              aria-label={`Merge into ${otherType.name}`}
              isSelected={otherType.id === target?.id}
              onPress={() => setTarget(otherType)}
            />
          ))}
        </ChipRow>
      </FieldFrame>
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  targetField: { marginTop: spacing.sm },
});

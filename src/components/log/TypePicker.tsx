import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { sortTypes } from '../../domain/log/logTypes';
import type { LogType, TypeKind, TypeOrder } from '../../domain/log/types';
import { useMessages } from '../../hooks/common/useMessages';
import { useLogTypes } from '../../hooks/log/useLogTypes';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { addLogType, renameLogType } from '../../state/logTypeThunks';
import { updateSettings } from '../../state/slices/settingsSlice';
import { type Option, SegmentedControl } from '../common/SegmentedControl';
import { Sheet, type SheetVisibility } from '../common/Sheet';
import { TypeNameField } from './TypeNameField';
import { TypeRemovalDialog } from './TypeRemovalDialog';
import { TypeRow } from './TypeRow';

const TITLES: Record<TypeKind, string> = { session: 'Session type', activity: 'Activity type' };
const ORDER_SETTINGS = { session: 'sessionTypeOrder', activity: 'activityTypeOrder' } as const;
const ORDER_OPTIONS: Option<TypeOrder>[] = [
  { value: 'recent', label: 'Recent' },
  { value: 'alphabetical', label: 'A–Z' },
  { value: 'unordered', label: 'Unordered' },
];

interface TypeListProps {
  kind: TypeKind;
  selectedId: string | undefined;
  /** Every type of this kind that the open form refers to. */
  formTypeIds: string[];
  onSelect(typeId: string): void;
  /** Called after a deletion or merge, so that an open form can replace its references to `removedId`. */
  onRemove(removedId: string, replacementId: string): void;
}

function TypeList({ kind, selectedId, formTypeIds, onSelect, onRemove }: TypeListProps): ReactElement {
  const dispatch = useAppDispatch();
  const { tryAction, showMessage } = useMessages();
  const order = useAppSelector((state) => state.settings[ORDER_SETTINGS[kind]]);
  const types = sortTypes(useLogTypes(kind), order);
  const [typeIdToRename, setTypeIdToRename] = useState<string | null>(null);
  const [typeToRemove, setTypeToRemove] = useState<LogType | null>(null);

  function requestRemoval(type: LogType): void {
    if (types.length > 1) setTypeToRemove(type);
    else showMessage('Keep at least one type. You can rename this one');
  }

  function renderType(type: LogType): ReactElement {
    if (type.id === typeIdToRename) {
      return (
        <TypeNameField
          key={type.id}
          label={`New name for ${type.name}`}
          submitLabel="Rename"
          initialName={type.name}
          onSubmit={(nameText) => {
            dispatch(renameLogType(kind, type.id, nameText));
            setTypeIdToRename(null);
          }}
          onCancel={() => setTypeIdToRename(null)}
        />
      );
    }
    return (
      <TypeRow
        key={type.id}
        name={type.name}
        isSelected={type.id === selectedId}
        onSelect={() => onSelect(type.id)}
        onRename={() => setTypeIdToRename(type.id)}
        onDelete={() => requestRemoval(type)}
      />
    );
  }

  return (
    <>
      <SegmentedControl
        label="Order"
        options={ORDER_OPTIONS}
        value={order}
        onChange={(nextOrder) => tryAction(() => dispatch(updateSettings({ [ORDER_SETTINGS[kind]]: nextOrder })))}
      />
      <View role="radiogroup" aria-label={`${TITLES[kind]}s`}>
        {types.map(renderType)}
      </View>
      <TypeNameField
        label="New type"
        submitLabel="Add"
        onSubmit={(nameText) => onSelect(dispatch(addLogType(kind, nameText)))}
      />
      {typeToRemove && (
        <TypeRemovalDialog
          kind={kind}
          type={typeToRemove}
          otherTypes={types.filter((type) => type.id !== typeToRemove.id)}
          isInOpenForm={formTypeIds.includes(typeToRemove.id)}
          onRemove={(replacementId) => {
            setTypeToRemove(null);
            onRemove(typeToRemove.id, replacementId);
          }}
          onCancel={() => setTypeToRemove(null)}
        />
      )}
    </>
  );
}

/** Chooses and manages session or activity types. Choosing or adding a type closes it. */
export function TypePicker({ isVisible, onClose, ...listProps }: TypeListProps & SheetVisibility): ReactElement {
  function selectType(typeId: string): void {
    onClose();
    listProps.onSelect(typeId);
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={TITLES[listProps.kind]}>
      <TypeList {...listProps} onSelect={selectType} />
    </Sheet>
  );
}

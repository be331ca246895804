import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { sortTypes } from '../../domain/log/logTypes';
import { useLogTypes } from '../../hooks/log/useLogTypes';
import type { SessionFormControl } from '../../hooks/log/useSessionForm';
import { Chip } from '../common/Chip';
import { SelectField } from '../common/SelectField';
import { ChipStrip } from './ChipStrip';
import { formStyles } from './formStyles';
import { TypePicker } from './TypePicker';

const SHORTCUT_COUNT = 4;

interface SessionTypeFieldProps {
  control: SessionFormControl;
  onSelect(sessionTypeId: string): void;
}

/** Opens the type picker, above one-tap shortcuts to the most recently used types. */
export function SessionTypeField({ control, onSelect }: SessionTypeFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'sessionTypeId' });
  const types = useLogTypes('session');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View style={formStyles.fieldWithChips}>
      <SelectField
        label="Session type"
        value={types.find((type) => type.id === field.value)?.name ?? 'Choose a type'}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <ChipStrip>
        {sortTypes(types, 'recent')
          .slice(0, SHORTCUT_COUNT)
          .map(({ id, name }) => (
            <Chip key={id} label={name} isSelected={id === field.value} onPress={() => onSelect(id)} />
          ))}
      </ChipStrip>
      <TypePicker
        kind="session"
        isVisible={isPickerOpen}
        selectedId={field.value}
        formTypeIds={[field.value]}
        onClose={() => setIsPickerOpen(false)}
        onSelect={onSelect}
        onRemove={(removedId, replacementId) => removedId === field.value && field.onChange(replacementId)}
      />
    </View>
  );
}

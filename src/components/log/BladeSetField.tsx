import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { BladeSet } from '../../domain/log/types';
import type { SessionFormControl } from '../../hooks/log/useSessionForm';
import { Chip } from '../common/Chip';
import { FieldFrame } from '../common/FieldFrame';
import { ChipRow } from './ChipRow';

interface BladeSetFieldProps {
  control: SessionFormControl;
  bladeSets: BladeSet[];
}

export function BladeSetField({ control, bladeSets }: BladeSetFieldProps): ReactElement {
  const { field } = useController({ control, name: 'bladeSetId' });

  return (
    <FieldFrame
      label="Blade set"
      hint={field.value === null ? 'This session adds no hours to your blades.' : undefined}
    >
      <ChipRow>
        {bladeSets.map(({ id, name, isRetired }) => (
          <Chip
            key={id}
            label={isRetired ? `${name} (retired)` : name}
            isSelected={id === field.value}
            onPress={() => field.onChange(id)}
          />
        ))}
        <Chip
          label="None"
          aria-label="No blade set"
          isSelected={field.value === null}
          onPress={() => field.onChange(null)}
        />
      </ChipRow>
    </FieldFrame>
  );
}

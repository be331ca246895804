import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { useBladeSets } from '../../hooks/blades/useBladeSets';
import type { SessionFormControl } from '../../hooks/log/useSessionForm';
import { Chip } from '../common/Chip';
import { FieldFrame } from '../common/FieldFrame';
import { ChipRow } from './ChipRow';

/** Offers the sets in use, and a retired set only to the session that already has it. */
export function BladeSetField({ control }: { control: SessionFormControl }): ReactElement {
  const { field } = useController({ control, name: 'bladeSetId' });
  const [initialId] = useState(field.value);
  const bladeSets = useBladeSets().filter(({ id, isRetired }) => !isRetired || id === initialId);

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

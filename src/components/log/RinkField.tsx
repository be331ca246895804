import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { suggestRinks } from '../../domain/log/suggestRinks';
import { useRinks } from '../../hooks/log/useRinks';
import type { SessionFormControl } from '../../hooks/log/useSessionForm';
import { Chip } from '../common/Chip';
import { FormTextField } from '../common/FormTextField';
import { ChipStrip } from './ChipStrip';
import { formStyles } from './formStyles';

interface RinkFieldProps {
  control: SessionFormControl;
  onSelect(rink: string): void;
}

/** The rink's name, above suggestions from earlier sessions. */
export function RinkField({ control, onSelect }: RinkFieldProps): ReactElement {
  const suggestions = suggestRinks(useRinks(), useWatch({ control, name: 'rink' }));
  return (
    <View style={formStyles.fieldWithChips}>
      <FormTextField control={control} name="rink" label="Rink" placeholder="Where you skated" returnKeyType="done" />
      {suggestions.length > 0 && (
        <ChipStrip>
          {suggestions.map((rink) => (
            <Chip key={rink} label={rink} onPress={() => onSelect(rink)} />
          ))}
        </ChipStrip>
      )}
    </View>
  );
}

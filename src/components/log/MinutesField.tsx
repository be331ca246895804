import type { ReactElement } from 'react';

import type { SessionFormControl } from '../../hooks/log/useSessionForm';
import { FormTextField } from '../common/FormTextField';
import { Text } from '../common/Text';
import type { TextFieldProps } from '../common/TextField';

interface MinutesFieldProps extends TextFieldProps {
  control: SessionFormControl;
  name: 'iceMinutes' | `activities.${number}.minutes`;
}

export function MinutesField(props: MinutesFieldProps): ReactElement {
  return (
    <FormTextField
      keyboardType="number-pad"
      returnKeyType="done"
      selectTextOnFocus
      trailing={<Text color="secondaryText">min</Text>}
      {...props}
    />
  );
}

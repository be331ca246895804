import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from './IconButton';

interface ClearButtonProps {
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** The trailing button of a text field that empties it. */
export function ClearButton(props: ClearButtonProps): ReactElement {
  return <IconButton icon="close-circle" iconSize={18} color="secondaryText" {...props} />;
}

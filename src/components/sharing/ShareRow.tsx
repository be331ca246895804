import type { ReactElement } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { ShareRequest } from '../../services/sharing';
import { Icon, type IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';

export const CREATE_FAILURE_MESSAGE =
  'The file could not be made. Check that your device has free space, then try again.';

interface ShareRowProps {
  title: string;
  description: string;
  icon: IconName;
  isBusy: boolean;
  isDisabled: boolean;
  /** Receives the touch position, at which an iPad points its share popover. */
  onShare(anchor: ShareRequest['anchor']): void;
}

/** A row that hands a file to the system's share sheet. */
export function ShareRow({ isBusy, isDisabled, onShare, ...rowProps }: ShareRowProps): ReactElement {
  function handlePress(event?: GestureResponderEvent): void {
    onShare(event && { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY, width: 1, height: 1 });
  }

  return (
    <ListRow
      {...rowProps}
      aria-busy={isBusy}
      disabled={isDisabled}
      accessory={
        isBusy ? (
          <ActivityIndicator size={20} />
        ) : (
          <Icon name="share-outline" size={20} color={isDisabled ? 'disabled' : 'primary'} />
        )
      }
      onPress={handlePress}
    />
  );
}

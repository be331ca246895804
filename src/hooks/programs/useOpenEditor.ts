import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { openProgram } from '../../state/editorThunks';
import { useAppDispatch } from '../../state/hooks';
import { useMessages } from '../common/useMessages';

export function useOpenEditor(): (programId: string) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { tryAction } = useMessages();

  return useCallback(
    (programId) => {
      if (tryAction(() => dispatch(openProgram(programId)), 'That program could not be opened')) {
        navigation.navigate('ProgramEditor');
      }
    },
    [dispatch, navigation, tryAction],
  );
}

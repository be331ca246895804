import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { saveProgram } from '../../state/editorThunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { spacing } from '../../theme/tokens';
import { Banner } from '../common/Banner';
import { DiscardGuard } from '../common/DiscardGuard';
import { layoutStyles } from '../common/layoutStyles';

/** Shows while the open program has edits that could not be written, and asks before they are abandoned. */
export function SaveFailureNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const hasSaveFailed = useAppSelector((state) => state.editor.hasSaveFailed);
  if (!hasSaveFailed) return null;

  return (
    <View style={[layoutStyles.column, styles.notice]}>
      <Banner
        tone="error"
        icon="alert-circle"
        title="Not saved"
        message="Your changes are still here. Check that your device has free space."
        action={{ label: 'Retry', onPress: () => dispatch(saveProgram()) }}
      />
      <DiscardGuard hasUnsavedChanges message="Your latest changes could not be saved and will be lost if you leave." />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { spacing } from '../../theme/tokens';
import { DialogFrame } from '../common/DialogFrame';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';

interface ProgressDialogProps {
  label: string;
}

/** Blocks the screen for as long as it is mounted. */
export function ProgressDialog({ label }: ProgressDialogProps): ReactElement {
  return (
    <DialogFrame>
      <View accessible role="alert" aria-label={label} aria-busy style={[layoutStyles.row, styles.content]}>
        <ActivityIndicator size={22} />
        <Text variant="row" style={styles.label}>
          {label}
        </Text>
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.xl },
  label: { flexShrink: 1 },
});

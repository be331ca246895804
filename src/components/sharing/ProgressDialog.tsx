import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Dialog, Portal } from 'react-native-paper';

import { radii, spacing } from '../../theme/tokens';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';

interface ProgressDialogProps {
  label: string;
}

/** Blocks the screen for as long as it is mounted. */
export function ProgressDialog({ label }: ProgressDialogProps): ReactElement {
  return (
    <Portal>
      <Dialog visible dismissable={false} style={styles.dialog}>
        <View accessible role="alert" aria-label={label} aria-busy style={[layoutStyles.row, styles.content]}>
          <ActivityIndicator size={22} />
          <Text variant="row" style={styles.label}>
            {label}
          </Text>
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', borderRadius: radii.sheet },
  // Paper's dialog gives its first child a top margin.
  content: { marginTop: 0, padding: spacing.xl },
  label: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Illustration } from '../common/Illustration';
import { Text } from '../common/Text';

export function NoElementsNotice({ isCompact }: { isCompact: boolean }): ReactElement {
  return (
    <View style={styles.notice}>
      {!isCompact && <Illustration icon="stopwatch-outline" />}
      <Text variant="cardTitle" role="heading">
        Nothing to time yet
      </Text>
      <Text color="secondaryText" style={styles.message}>
        Add steps and elements in Elements, then set when each one starts here.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: spacing.xs, padding: spacing.lg },
  message: { maxWidth: 300, textAlign: 'center' },
});

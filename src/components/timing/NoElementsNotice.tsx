import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Illustration } from '../common/Illustration';
import { Text } from '../common/Text';

interface NoElementsNoticeProps {
  isCompact: boolean;
  /** Omitted where the Elements pane is on screen. */
  onOpenElements?(): void;
}

export function NoElementsNotice({ isCompact, onOpenElements }: NoElementsNoticeProps): ReactElement {
  const showsMessage = !isCompact || onOpenElements === undefined;
  return (
    <View style={styles.notice}>
      {!isCompact && <Illustration icon="stopwatch-outline" />}
      <Text variant="cardTitle" role="heading">
        Nothing to time yet
      </Text>
      {showsMessage && (
        <Text color="secondaryText" style={styles.message}>
          Add steps and elements, then set when each one starts here.
        </Text>
      )}
      {onOpenElements && (
        <Button
          variant="tonal"
          isCompact
          icon="add"
          label="Add elements"
          onPress={onOpenElements}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: spacing.xs, padding: spacing.lg },
  message: { maxWidth: 300, textAlign: 'center' },
  button: { marginTop: spacing.xs },
});

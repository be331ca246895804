import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../state/hooks';
import { selectPatternHint } from '../../state/timingSelectors';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

/** Covers the rink with what the pattern lacks for a replay, if anything. */
export function PatternHintCard({ onOpenPattern }: { onOpenPattern(): void }): ReactElement | null {
  const hint = useAppSelector(selectPatternHint);
  if (hint === null) return null;

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Card style={styles.card}>
        <Text variant="control" maxFontSizeMultiplier={1.3} style={styles.title}>
          {hint.title}
        </Text>
        <Button variant="tonal" isCompact label={hint.actionLabel} onPress={onOpenPattern} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center' },
  card: { gap: spacing.xs, padding: 6 },
  title: { textAlign: 'center' },
});

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../../hooks/common/useWindowLayout';
import { useTapTempo } from '../../hooks/tools/useTapTempo';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { layoutStyles } from '../common/layoutStyles';
import { TapPad } from './TapPad';
import { TapTempoCard } from './TapTempoCard';

export function BpmCalculator({ onSend }: { onSend(tempoBpm: number): void }): ReactElement {
  const { tapCount, tempoBpm, recordTap, resetTaps } = useTapTempo();
  const { isShort } = useWindowLayout();

  const result = <TapTempoCard tapCount={tapCount} tempoBpm={tempoBpm} />;
  const pad = <TapPad onTap={recordTap} />;
  const actions = (
    <View style={styles.actions}>
      <Button label="Reset" variant="outlined" disabled={tapCount === 0} onPress={resetTaps} />
      <Button
        label="Send to metronome"
        disabled={tempoBpm === null}
        onPress={() => tempoBpm !== null && onSend(tempoBpm)}
        style={layoutStyles.fill}
      />
    </View>
  );

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={[layoutStyles.content, isShort && styles.sideways]}>
      {isShort ? (
        <>
          <View style={styles.summary}>
            {result}
            {actions}
          </View>
          {pad}
        </>
      ) : (
        <>
          <View>{result}</View>
          {pad}
          {actions}
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sideways: { flexDirection: 'row' },
  summary: { width: 320, gap: spacing.md },
  actions: { flexDirection: 'row', gap: spacing.sm },
});

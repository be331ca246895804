import { type ReactElement, useCallback, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { HelpSheet } from '../components/common/HelpSheet';
import { IconButton } from '../components/common/IconButton';
import { layoutStyles } from '../components/common/layoutStyles';
import { TabScreen } from '../components/common/TabScreen';
import { DancePresetCard } from '../components/metronome/DancePresetCard';
import { MetronomeCard } from '../components/metronome/MetronomeCard';
import { METRONOME_HELP } from '../data/help/metronomeHelp';
import type { DancePreset } from '../domain/metronome/dancePreset';
import { useMetronomeLayout } from '../hooks/metronome/useMetronomeLayout';
import { useMetronomePlayback } from '../hooks/metronome/useMetronomePlayback';
import { useMetronomeActions, useMetronomeSettings } from '../hooks/metronome/useMetronomeSettings';
import { spacing } from '../theme/tokens';

export function MetronomeScreen(): ReactElement {
  const { rhythm, presetName } = useMetronomeSettings();
  const { selectPreset } = useMetronomeActions();
  const controls = useMetronomePlayback(rhythm);
  const { arrangement, dialSize } = useMetronomeLayout();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const pageRef = useRef<ScrollView>(null);

  const selectPresetAndShowDial = useCallback(
    (preset: DancePreset) => {
      selectPreset(preset);
      pageRef.current?.scrollTo({ y: 0 });
    },
    [selectPreset],
  );

  const card = <MetronomeCard rhythm={rhythm} presetName={presetName} controls={controls} dialSize={dialSize} />;
  const dances = (
    <DancePresetCard
      selectedName={presetName}
      isScrollable={arrangement !== 'page'}
      onSelect={selectPresetAndShowDial}
    />
  );

  return (
    <TabScreen
      title="Metronome"
      actions={<IconButton icon="help-circle-outline" label="Metronome help" onPress={() => setIsHelpVisible(true)} />}
    >
      {arrangement === 'page' && (
        <ScrollView ref={pageRef} contentContainerStyle={[layoutStyles.content, styles.stack]}>
          <View>{card}</View>
          {dances}
        </ScrollView>
      )}
      {arrangement === 'pinned' && (
        <View style={[layoutStyles.content, layoutStyles.fill, styles.stack]}>
          <View>{card}</View>
          {dances}
        </View>
      )}
      {arrangement === 'columns' && (
        <View style={styles.columns}>
          <View style={styles.cardColumn}>
            <ScrollView contentContainerStyle={layoutStyles.content}>{card}</ScrollView>
          </View>
          <View style={styles.danceColumn}>{dances}</View>
        </View>
      )}
      <HelpSheet topic={isHelpVisible ? METRONOME_HELP : null} onClose={() => setIsHelpVisible(false)} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 0 },
  columns: { flex: 1, flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: 1000 },
  cardColumn: { flex: 1.9 },
  danceColumn: { flex: 1, paddingRight: spacing.lg, paddingBottom: spacing.lg },
});

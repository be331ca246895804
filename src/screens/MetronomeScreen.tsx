import { type ReactElement, useCallback, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { HelpSheet } from '../components/common/HelpSheet';
import { IconButton } from '../components/common/IconButton';
import { layoutStyles } from '../components/common/layoutStyles';
import { TabScreen } from '../components/common/TabScreen';
import { DancePresetCard } from '../components/metronome/DancePresetCard';
import { MetronomeCard } from '../components/metronome/MetronomeCard';
import { METRONOME_HELP } from '../data/help/metronomeHelp';
import type { DancePreset } from '../domain/metronome/dancePreset';
import { useMetronomeActions } from '../hooks/metronome/useMetronomeActions';
import { useMetronomeLayout } from '../hooks/metronome/useMetronomeLayout';
import { useMetronomePlayback } from '../hooks/metronome/useMetronomePlayback';
import { useMetronomeSettings } from '../hooks/metronome/useMetronomeSettings';

export function MetronomeScreen(): ReactElement {
  const { rhythm, presetName } = useMetronomeSettings();
  const { selectPreset } = useMetronomeActions();
  const controls = useMetronomePlayback(rhythm);
  const layout = useMetronomeLayout();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const pageRef = useRef<ScrollView>(null);

  const selectPresetAndShowDial = useCallback(
    (preset: DancePreset) => {
      selectPreset(preset);
      pageRef.current?.scrollTo({ y: 0 });
    },
    [selectPreset],
  );

  return (
    <TabScreen
      title="Metronome"
      actions={<IconButton icon="help-circle-outline" label="Metronome help" onPress={() => setIsHelpVisible(true)} />}
    >
      <ScrollView
        ref={pageRef}
        scrollEnabled={!layout.isCardPinned}
        contentContainerStyle={[layoutStyles.content, styles.stack, layout.isCardPinned && layoutStyles.fill]}
      >
        <MetronomeCard rhythm={rhythm} presetName={presetName} controls={controls} layout={layout} />
        <DancePresetCard
          selectedName={presetName}
          isScrollable={layout.isCardPinned}
          onSelect={selectPresetAndShowDial}
        />
      </ScrollView>
      <HelpSheet topic={isHelpVisible ? METRONOME_HELP : null} onClose={() => setIsHelpVisible(false)} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 0 },
});

import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CodeFinder } from '../components/catalog/CodeFinder';
import { HelpSheet } from '../components/common/HelpSheet';
import { IconButton } from '../components/common/IconButton';
import { layoutStyles } from '../components/common/layoutStyles';
import { SubTabs } from '../components/common/SubTabs';
import { TabScreen } from '../components/common/TabScreen';
import { BpmCalculator } from '../components/tools/BpmCalculator';
import { TOOLS_HELP } from '../data/help/toolsHelp';
import { limitTempo } from '../domain/metronome/tempo';
import { useMessages } from '../hooks/common/useMessages';
import { useMetronomeActions } from '../hooks/metronome/useMetronomeActions';

const TOOL_OPTIONS = [
  { value: 'codeFinder', label: 'Code finder' },
  { value: 'bpmCalculator', label: 'BPM calculator' },
] as const;

type Tool = (typeof TOOL_OPTIONS)[number]['value'];

export function ToolsScreen(): ReactElement {
  const navigation = useNavigation();
  const { setTempo } = useMetronomeActions();
  const { showMessage } = useMessages();
  const [tool, setTool] = useState<Tool>('codeFinder');
  const [isHelpVisible, setIsHelpVisible] = useState(false);

  function sendToMetronome(tappedBpm: number): void {
    const { tempoBpm, notice } = limitTempo(tappedBpm);
    if (notice !== null) showMessage(notice);
    setTempo(tempoBpm);
    navigation.navigate('Tabs', { screen: 'Metronome' });
  }

  // Both tools stay mounted, so switching loses neither the search nor the taps.
  return (
    <TabScreen
      title="Tools"
      actions={<IconButton icon="help-circle-outline" label="Tools help" onPress={() => setIsHelpVisible(true)} />}
      tabs={<SubTabs<Tool> label="Tools" options={TOOL_OPTIONS} value={tool} onChange={setTool} />}
    >
      <View style={tool === 'codeFinder' ? layoutStyles.fill : styles.hidden}>
        <CodeFinder />
      </View>
      <View style={tool === 'bpmCalculator' ? layoutStyles.fill : styles.hidden}>
        <BpmCalculator onSend={sendToMetronome} />
      </View>
      <HelpSheet topic={isHelpVisible ? TOOLS_HELP : null} onClose={() => setIsHelpVisible(false)} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});

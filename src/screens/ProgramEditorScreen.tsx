import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HelpSheet } from '../components/common/HelpSheet';
import { layoutStyles } from '../components/common/layoutStyles';
import { SubTabs } from '../components/common/SubTabs';
import { EditorHeader } from '../components/editor/EditorHeader';
import { EditorPanes, type Pane, PANE_HELP, PANES } from '../components/editor/EditorPanes';
import { SaveFailureNotice } from '../components/editor/SaveFailureNotice';
import { MetronomeStatusBar } from '../components/metronome/MetronomeStatusBar';
import { ReplayProvider } from '../components/timing/ReplayProvider';
import { useTheme } from '../context/ThemeContext';
import type { HelpTopic } from '../data/help/helpTopic';
import { useWindowLayout } from '../hooks/common/useWindowLayout';
import { useReplayPlayListener } from '../hooks/timing/useReplayPlayListener';
import { useAppDispatch } from '../state/hooks';
import { invalidatePrograms } from '../state/slices/revisionsSlice';

const PANE_OPTIONS = PANES.map((pane) => ({ value: pane, label: pane }));

export function ProgramEditorScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { hasThreePanes } = useWindowLayout();
  const [activePane, setActivePane] = useState<Pane>('Pattern');
  const [helpTopic, setHelpTopic] = useState<HelpTopic | null>(null);
  // The bottom inset continues the bar that the Pattern and Elements panes end with.
  const insetColor = activePane === 'Timing' && !hasThreePanes ? colors.background : colors.surface;

  // A tablet that is turned upright during a replay keeps its controls and highlight in view.
  useReplayPlayListener(() => {
    if (hasThreePanes) setActivePane('Timing');
  });

  // The list under this screen reads again once, on leaving, and not after every edit.
  useFocusEffect(useCallback(() => () => void dispatch(invalidatePrograms()), [dispatch]));

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={layoutStyles.fill}>
      <EditorHeader
        tabs={<SubTabs<Pane> label="Editor pane" options={PANE_OPTIONS} value={activePane} onChange={setActivePane} />}
        onShowHelp={() => setHelpTopic(PANE_HELP[activePane])}
      />
      <View style={[layoutStyles.fill, { marginLeft: insets.left, marginRight: insets.right }]}>
        <SaveFailureNotice />
        <ReplayProvider>
          <EditorPanes activePane={activePane} onOpenPane={setActivePane} onShowHelp={setHelpTopic} />
        </ReplayProvider>
      </View>
      <View style={{ paddingBottom: insets.bottom, backgroundColor: insetColor }}>
        <MetronomeStatusBar />
      </View>
      <HelpSheet topic={helpTopic} onClose={() => setHelpTopic(null)} />
    </KeyboardAvoidingView>
  );
}

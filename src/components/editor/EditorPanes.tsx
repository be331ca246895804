import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { ELEMENTS_HELP } from '../../data/help/elementsHelp';
import type { HelpTopic } from '../../data/help/helpTopic';
import { PATTERN_HELP } from '../../data/help/patternHelp';
import { TIMING_HELP } from '../../data/help/timingHelp';
import { useWindowLayout } from '../../hooks/common/useWindowLayout';
import { useReplayEntryId } from '../../hooks/timing/useReplayEntryId';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { ElementsPane } from '../elements/ElementsPane';
import { PatternPane } from '../pattern/PatternPane';
import { ReplayHighlights } from '../timing/ReplayHighlights';
import { TimingPane } from '../timing/TimingPane';

export const PANES = ['Pattern', 'Elements', 'Timing'] as const;
export type Pane = (typeof PANES)[number];

export const PANE_HELP: Record<Pane, HelpTopic> = {
  Pattern: PATTERN_HELP,
  Elements: ELEMENTS_HELP,
  Timing: TIMING_HELP,
};

const PANE_FLEX: Record<Pane, number> = { Pattern: 1.2, Elements: 1.1, Timing: 1 };

const renderReplayHighlights: ComponentProps<typeof PatternPane>['renderOverlay'] = (projection) => (
  <ReplayHighlights projection={projection} />
);

function ReplayedElementsPane(): ReactElement {
  return <ElementsPane highlightedEntryId={useReplayEntryId()} />;
}

function PaneContent({ pane, onOpenPane }: { pane: Pane; onOpenPane(pane: Pane): void }): ReactElement {
  const { hasThreePanes } = useWindowLayout();
  switch (pane) {
    case 'Pattern':
      return <PatternPane renderOverlay={hasThreePanes ? renderReplayHighlights : undefined} />;
    case 'Elements':
      return <ReplayedElementsPane />;
    case 'Timing':
      return <TimingPane onOpenPattern={() => onOpenPane('Pattern')} onOpenElements={() => onOpenPane('Elements')} />;
  }
}

interface EditorPanesProps {
  activePane: Pane;
  onOpenPane(pane: Pane): void;
  onShowHelp(topic: HelpTopic): void;
}

/** The active pane, or all three on a sideways tablet. The active pane stays mounted through a rotation. */
export function EditorPanes({ activePane, onOpenPane, onShowHelp }: EditorPanesProps): ReactElement {
  const { colors } = useTheme();
  const { hasThreePanes } = useWindowLayout();

  return (
    <View style={styles.panes}>
      {(hasThreePanes ? PANES : [activePane]).map((pane, index) => (
        <View
          key={pane}
          style={[styles.pane, { flex: PANE_FLEX[pane], borderColor: colors.border }, index > 0 && styles.dividedPane]}
        >
          {hasThreePanes && (
            <View style={styles.titleRow}>
              <Text variant="section" role="heading" style={layoutStyles.fill}>
                {pane}
              </Text>
              <IconButton
                icon="help-circle-outline"
                label={`${pane} help`}
                color="secondaryText"
                onPress={() => onShowHelp(PANE_HELP[pane])}
              />
            </View>
          )}
          <PaneContent pane={pane} onOpenPane={onOpenPane} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { minWidth: 0 },
  dividedPane: { borderLeftWidth: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: spacing.xs },
});

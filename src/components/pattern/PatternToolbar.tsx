import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasPartners } from '../../domain/program/disciplines';
import { PARTNER_LABELS } from '../../domain/program/labels';
import { useWindowLayout } from '../../hooks/common/useWindowLayout';
import { selectPartnerView, selectProgram } from '../../state/editorSelectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { setPanel, setTool } from '../../state/slices/patternToolsSlice';
import { spacing } from '../../theme/tokens';
import { AutoplaceButton } from './AutoplaceButton';
import { ToolButton } from './ToolButton';

const TOOLS = [
  { tool: 'draw', icon: 'pencil-outline', label: 'Draw' },
  { tool: 'nudge', icon: 'move-outline', label: 'Nudge' },
  { tool: 'erase', icon: 'eraser', label: 'Erase' },
  { tool: 'colour', icon: 'color-palette-outline', label: 'Colour' },
] as const;

const PARTNER_ICONS = { man: 'man-outline', lady: 'woman-outline', both: 'people-outline' } as const;

export const PatternToolbar = memo(function PatternToolbar() {
  const dispatch = useAppDispatch();
  const { isShort } = useWindowLayout();
  const activeTool = useAppSelector((state) => state.patternTools.tool);
  const isPartnerPanelOpen = useAppSelector((state) => state.patternTools.panel === 'partner');
  const isPartnered = useAppSelector((state) => hasPartners(selectProgram(state).discipline));
  const partnerView = useAppSelector(selectPartnerView);

  return (
    <View role="toolbar" aria-label="Pattern tools" style={[styles.toolbar, isShort && styles.grid]}>
      {TOOLS.map(({ tool, icon, label }) => (
        <ToolButton
          key={tool}
          icon={icon}
          label={label}
          isSelected={tool === activeTool}
          onPress={() => dispatch(setTool(tool))}
        />
      ))}
      {isPartnered && (
        <ToolButton
          icon={PARTNER_ICONS[partnerView]}
          label={PARTNER_LABELS[partnerView]}
          aria-label={`Partner: ${PARTNER_LABELS[partnerView]}`}
          aria-expanded={isPartnerPanelOpen}
          isTinted={isPartnerPanelOpen || partnerView !== 'both'}
          onPress={() => dispatch(setPanel(isPartnerPanelOpen ? null : 'partner'))}
        />
      )}
      <AutoplaceButton />
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', paddingHorizontal: spacing.xs, paddingBottom: 2 },
  grid: { flexWrap: 'wrap', paddingVertical: spacing.sm, rowGap: spacing.xs },
});

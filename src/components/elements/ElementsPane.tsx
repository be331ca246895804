import { type ReactElement, useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { hasPartners } from '../../domain/program/disciplines';
import { useWindowLayout } from '../../hooks/common/useWindowLayout';
import { selectProgram, selectVisibleEntries } from '../../state/editorSelectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { setSelectedElementId } from '../../state/slices/editorSlice';
import { spacing } from '../../theme/tokens';
import { layoutStyles } from '../common/layoutStyles';
import { PartnerViewControl } from '../editor/PartnerViewControl';
import { CodePickerSheet } from './CodePickerSheet';
import { ElementList } from './ElementList';
import { ElementSheet } from './ElementSheet';
import { MemberPickerSheet } from './MemberPickerSheet';
import { NoElements } from './NoElements';
import { ScoringRulesSheet } from './ScoringRulesSheet';
import { TotalCard } from './TotalCard';
import { TypedEntryBar } from './TypedEntryBar';

/** A shorter pane, as above a keyboard, shrinks the total card to one line. */
const MIN_FULL_CARD_PANE_HEIGHT = 380;
const MIN_ILLUSTRATED_PANE_HEIGHT = 580;

type OpenSheet = 'details' | 'codePicker' | 'memberPicker' | 'scoringRules' | null;

interface ElementsPaneProps {
  /** The replay's current entry, which the list highlights and scrolls to. */
  highlightedEntryId?: string | null;
}

export function ElementsPane({ highlightedEntryId = null }: ElementsPaneProps): ReactElement {
  const dispatch = useAppDispatch();
  const { isShort, hasThreePanes } = useWindowLayout();
  const isPartnered = useAppSelector((state) => hasPartners(selectProgram(state).discipline));
  const isEmpty = useAppSelector((state) => selectVisibleEntries(state).length === 0);
  const selectedElementId = useAppSelector((state) => state.editor.selectedElementId);
  const [openSheet, setOpenSheet] = useState<OpenSheet>(null);
  const [paneHeight, setPaneHeight] = useState(Infinity);

  const closeSheet = (): void => setOpenSheet(null);
  const openElement = useCallback(
    (elementId: string) => {
      dispatch(setSelectedElementId(elementId));
      setOpenSheet('details');
    },
    [dispatch],
  );

  return (
    <View onLayout={({ nativeEvent }) => setPaneHeight(nativeEvent.layout.height)} style={layoutStyles.fill}>
      <View style={[layoutStyles.fill, isShort && styles.columns]}>
        {/* It scrolls only when a keyboard leaves too little height for both it and the entry bar. */}
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={isShort ? styles.sideSummary : styles.topSummary}
          contentContainerStyle={[layoutStyles.column, styles.summary, hasThreePanes && styles.titledSummary]}
        >
          <TotalCard
            isCompact={!isShort && paneHeight < MIN_FULL_CARD_PANE_HEIGHT}
            onOpenRules={() => setOpenSheet('scoringRules')}
          />
          {isPartnered && <PartnerViewControl label="Partner view" />}
        </ScrollView>
        <View style={[layoutStyles.fill, isShort && styles.sideList]}>
          {isEmpty ? (
            <NoElements
              hasIllustration={paneHeight >= MIN_ILLUSTRATED_PANE_HEIGHT}
              onOpenPicker={() => setOpenSheet('codePicker')}
            />
          ) : (
            <ElementList highlightedEntryId={highlightedEntryId} onOpenElement={openElement} />
          )}
        </View>
      </View>
      <TypedEntryBar onOpenPicker={() => setOpenSheet('codePicker')} />

      <ElementSheet
        elementId={openSheet === 'details' ? selectedElementId : null}
        onAddMember={() => setOpenSheet('memberPicker')}
        onClose={closeSheet}
      />
      <MemberPickerSheet
        elementId={openSheet === 'memberPicker' ? selectedElementId : null}
        onClose={() => setOpenSheet('details')}
      />
      <CodePickerSheet isVisible={openSheet === 'codePicker'} onClose={closeSheet} />
      <ScoringRulesSheet isVisible={openSheet === 'scoringRules'} onClose={closeSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.md },
  titledSummary: { paddingTop: 0 },
  topSummary: { flexGrow: 0, flexShrink: 1 },
  sideSummary: { flexGrow: 0, width: '42%', marginRight: -spacing.lg },
  columns: { flexDirection: 'row' },
  sideList: { paddingTop: spacing.md },
});

import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { catalog } from '../../data/catalog';
import { allowsSinglePartner, getCode } from '../../domain/catalog/codes';
import { setGoe, updateElement } from '../../domain/elements/elementEdits';
import { getEntryMembers, getNextEntryMembers } from '../../domain/elements/entryMembers';
import { parseNote } from '../../domain/elements/parseFields';
import { GROUP_KIND_LABELS } from '../../domain/program/labels';
import type { GroupKind, ProgramElement, ScoringRules } from '../../domain/program/types';
import { hasSingleGrade } from '../../domain/scoring/scoreEntry';
import type { FieldDrafts } from '../../hooks/elements/useFieldDrafts';
import { useEditProgram } from '../../hooks/programs/useEditProgram';
import { selectProgram } from '../../state/editorSelectors';
import type { ProgramEdit } from '../../state/editorThunks';
import { selectDisplayedGoe } from '../../state/elementSelectors';
import { useAppSelector } from '../../state/hooks';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { FieldFrame } from '../common/FieldFrame';
import { layoutStyles } from '../common/layoutStyles';
import { SegmentedControl } from '../common/SegmentedControl';
import { BaseValueFields } from './BaseValueFields';
import { CallControls } from './CallControls';
import { DraftField } from './DraftField';
import type { ElementSectionProps } from './elementSectionProps';
import { ElementSummary } from './ElementSummary';
import { GoeControl } from './GoeControl';
import { GroupControls } from './GroupControls';
import { LevelControls } from './LevelControls';
import { PARTNER_OPTIONS } from './partnerOptions';
import { PositionControl } from './PositionControl';

interface ElementDetailsProps {
  elementId: string;
  drafts: FieldDrafts;
  onAddMember(members: ProgramElement[]): void;
  onDelete(): void;
  onDone(): void;
}

function getGoeHint(groupKind: GroupKind | null, rules: ScoringRules): string | undefined {
  if (groupKind === null || !hasSingleGrade(groupKind, rules)) return undefined;
  return rules === 'isu'
    ? `One grade for the whole ${GROUP_KIND_LABELS[groupKind].toLowerCase()}.`
    : 'In a sequence, only the grade of the highest-valued jump counts.';
}

/** The content of the element sheet. It renders nothing once the element is deleted. */
export function ElementDetails(props: ElementDetailsProps): ReactElement | null {
  const { elementId, drafts, onAddMember, onDelete, onDone } = props;
  const editProgram = useEditProgram();
  const { elements, discipline, scoringRules } = useAppSelector(selectProgram);
  const goe = useAppSelector((state) => selectDisplayedGoe(state, elementId));
  // A sheet that reopens with a refused draft shows every field.
  const [isExpanded, setIsExpanded] = useState(() => drafts.hasDraft());

  const element = elements.find(({ id }) => id === elementId);
  if (!element) return null;
  const code = getCode(catalog, element.codeId);
  const members = getEntryMembers(elements, elementId);
  const lacksPublishedValue = code.isScored && code.season === null;
  const hasExpandableSection = code.isScored && !lacksPublishedValue;

  function applyEdit(edit: ProgramEdit): void {
    if (drafts.commitDrafts()) editProgram(edit);
  }

  const section: ElementSectionProps = {
    element,
    code,
    discipline,
    drafts,
    onEdit: applyEdit,
    onUpdate: (changes) => applyEdit((program) => updateElement(catalog, program, elementId, changes)),
  };

  return (
    <>
      <ElementSummary {...section} members={members} />
      <LevelControls {...section} />
      {lacksPublishedValue && <BaseValueFields {...section} />}
      {code.isScored && (
        <GoeControl
          value={goe}
          hint={getGoeHint(element.groupKind, scoringRules)}
          onChange={(nextGoe) => applyEdit((program) => setGoe(program, elementId, nextGoe))}
        />
      )}
      {allowsSinglePartner(code, discipline) && (
        <FieldFrame label="Skated by">
          <SegmentedControl
            label="Skated by"
            options={PARTNER_OPTIONS}
            value={element.partner}
            onChange={(partner) => section.onUpdate({ partner })}
          />
        </FieldFrame>
      )}
      <GroupControls
        {...section}
        members={members}
        nextMembers={getNextEntryMembers(elements, elementId)}
        onAddMember={() => onAddMember(members)}
      />
      <DraftField
        drafts={drafts}
        name="note"
        savedText={element.note}
        parseText={parseNote}
        applyValue={(program, note) => updateElement(catalog, program, elementId, { note })}
        label="Note"
        placeholder="Add a note"
        multiline
      />
      <View style={styles.secondaryRow}>
        {hasExpandableSection && (
          <Button
            label="More"
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            variant="text"
            isCompact
            aria-expanded={isExpanded}
            accessibilityHint="Calls, bonuses and base value"
            onPress={() => drafts.commitDrafts() && setIsExpanded(!isExpanded)}
            style={styles.moreButton}
          />
        )}
        <PositionControl {...section} />
      </View>
      {hasExpandableSection && isExpanded && (
        <>
          <CallControls {...section} />
          <BaseValueFields {...section} />
        </>
      )}
      <View style={layoutStyles.row}>
        <Button
          label="Delete"
          icon="trash-outline"
          variant="destructive"
          onPress={onDelete}
          style={layoutStyles.fill}
        />
        <Button label="Done" onPress={onDone} style={layoutStyles.fill} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  secondaryRow: { flexDirection: 'row', alignItems: 'center', marginVertical: -6 },
  moreButton: { marginLeft: -spacing.md },
});

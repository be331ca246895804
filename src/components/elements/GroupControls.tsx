import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { catalog } from '../../data/catalog';
import { getCode } from '../../domain/catalog/codes';
import { listGroupKinds } from '../../domain/catalog/groupRules';
import { dissolveGroup, joinNextEntry, setGroupKind } from '../../domain/elements/groupEdits';
import { formatEntry } from '../../domain/notation/formatElement';
import { GROUP_KIND_LABELS } from '../../domain/program/labels';
import type { ProgramElement } from '../../domain/program/types';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { SegmentedControl } from '../common/SegmentedControl';
import { Text } from '../common/Text';
import type { ElementSectionProps } from './elementSectionProps';

interface GroupControlsProps extends ElementSectionProps {
  members: ProgramElement[];
  nextMembers: ProgramElement[];
  onAddMember(): void;
}

/** Makes, changes and dissolves a combination or sequence. Codes other than jumps and lifts have no such controls. */
export function GroupControls(props: GroupControlsProps): ReactElement | null {
  const { element, code, members, nextMembers, onEdit, onAddMember } = props;
  const groupKinds = listGroupKinds(code);
  if (groupKinds.length === 0) return null;
  const { id, groupKind } = element;
  const isNextJoinable = nextMembers.length > 0 && getCode(catalog, nextMembers[0].codeId).type === code.type;

  return (
    <View style={styles.controls}>
      <Text variant="section" role="heading">
        {groupKinds.map((kind) => GROUP_KIND_LABELS[kind]).join(' or ')}
      </Text>
      {groupKind !== null && groupKinds.length > 1 && (
        <SegmentedControl
          label="Kind of group"
          options={groupKinds.map((kind) => ({ value: kind, label: GROUP_KIND_LABELS[kind] }))}
          value={groupKind}
          onChange={(kind) => onEdit((program) => setGroupKind(catalog, program, id, kind))}
        />
      )}
      <View style={styles.buttons}>
        <Button
          label={`Add a ${code.type} to this one`}
          icon="add"
          variant="tonal"
          isCompact
          onPress={onAddMember}
          style={styles.button}
        />
        {members.length > 1 && (
          <Button
            label="Split up"
            variant="outlined"
            isCompact
            onPress={() => onEdit((program) => dissolveGroup(program, id))}
            style={styles.button}
          />
        )}
        {isNextJoinable && (
          <Button
            label={`Join ${formatEntry(catalog, nextMembers)}`}
            icon="link"
            variant="outlined"
            isCompact
            onPress={() => onEdit((program, createId) => joinNextEntry(catalog, program, id, createId))}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 6 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});

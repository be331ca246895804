import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { allowsRepeat, allowsSecondHalf } from '../../domain/catalog/codes';
import type { Call } from '../../domain/catalog/types';
import { setSecondHalf } from '../../domain/elements/elementEdits';
import { EDGE_CALLS, ROTATION_CALLS } from '../../domain/program/types';
import { Chip } from '../common/Chip';
import { FieldFrame } from '../common/FieldFrame';
import type { ElementSectionProps } from './elementSectionProps';

const CALL_NAMES: Record<Call, string> = {
  q: 'On the quarter',
  '<': 'Under-rotated',
  '<<': 'Downgraded',
  e: 'Wrong edge',
  '!': 'Unclear edge',
  V: 'Requirements missed',
};

interface CallToggle {
  label: string;
  isChecked: boolean;
  onToggle(): void;
}

function listToggles({ element, code, discipline, onEdit, onUpdate }: ElementSectionProps): CallToggle[] {
  const { id, rotationCall, edgeCall, hasVCall, isRepeat, isSecondHalf } = element;
  const toggles: CallToggle[] = [];
  const addCall = (call: Call, isChecked: boolean, onToggle: () => void): void => {
    if (code.calls.includes(call)) toggles.push({ label: `${CALL_NAMES[call]} (${call})`, isChecked, onToggle });
  };

  for (const call of ROTATION_CALLS) {
    addCall(call, rotationCall === call, () => onUpdate({ rotationCall: rotationCall === call ? null : call }));
  }
  for (const call of EDGE_CALLS) {
    addCall(call, edgeCall === call, () => onUpdate({ edgeCall: edgeCall === call ? null : call }));
  }
  addCall('V', hasVCall, () => onUpdate({ hasVCall: !hasVCall }));
  if (allowsRepeat(code)) {
    toggles.push({ label: 'Repeat (+REP)', isChecked: isRepeat, onToggle: () => onUpdate({ isRepeat: !isRepeat }) });
  }
  if (allowsSecondHalf(code, discipline)) {
    const onToggle = (): void => onEdit((program) => setSecondHalf(program, id, !isSecondHalf));
    toggles.push({ label: 'Second half (x)', isChecked: isSecondHalf, onToggle });
  }
  return toggles;
}

/** The calls and bonuses that the element's code can take, if any. */
export function CallControls(props: ElementSectionProps): ReactElement | null {
  const toggles = listToggles(props);
  if (toggles.length === 0) return null;
  return (
    <FieldFrame label="Calls and bonuses">
      <View style={styles.chips}>
        {toggles.map(({ label, isChecked, onToggle }) => (
          <Chip
            key={label}
            role="checkbox"
            label={label}
            aria-checked={isChecked}
            aria-selected={undefined}
            isSelected={isChecked}
            onPress={onToggle}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});

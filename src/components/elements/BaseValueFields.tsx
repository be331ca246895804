import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { catalog } from '../../data/catalog';
import { usesCouplesValue } from '../../domain/catalog/codes';
import { setBaseValue } from '../../domain/elements/elementEdits';
import { parseBaseValue } from '../../domain/elements/parseFields';
import type { Level, Program } from '../../domain/program/types';
import { getPublishedValue } from '../../domain/scoring/elementValues';
import { formatLevel } from '../../domain/scoring/formatScore';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { DraftField } from './DraftField';
import type { ElementSectionProps } from './elementSectionProps';

function getHint(publishedValue: string | undefined, isOverridden: boolean, isCouplesValue: boolean): string {
  if (publishedValue === undefined) return 'There is no published solo value here. Enter the one from your rule book.';
  const source = isCouplesValue ? 'couples value' : 'ISU value';
  return isOverridden
    ? `Your own value, in place of the ${source} of ${publishedValue}. Each grade is worth 10\u00a0% of it.`
    : `This is the ${source}. Type over it if your category uses another.`;
}

function BaseValueField(props: ElementSectionProps & { level: Level | null }): ReactElement {
  const { element, code, discipline, drafts, level } = props;
  const name = `baseValue:${level}`;
  const override = element.baseValueOverrides[level ?? 'none'];
  const publishedValue = getPublishedValue(code, level, element);
  const applyValue = (program: Program, baseValue: string | null): Program =>
    setBaseValue(catalog, program, element.id, level, baseValue);

  function resetValue(): void {
    drafts.setDraft(name, '', (program) => applyValue(program, null));
    drafts.commitDrafts();
  }

  return (
    <DraftField
      drafts={drafts}
      name={name}
      savedText={override ?? ''}
      parseText={parseBaseValue}
      applyValue={applyValue}
      label={level !== null && code.levels.length > 1 ? `Base value at level ${formatLevel(level)}` : 'Base value'}
      placeholder={publishedValue ?? 'Add value'}
      hint={getHint(publishedValue, override !== undefined, usesCouplesValue(code, discipline))}
      keyboardType="decimal-pad"
      returnKeyType="done"
      trailing={
        override !== undefined && (
          <Button label="Reset" variant="text" isCompact onPress={resetValue} style={styles.reset} />
        )
      }
    />
  );
}

/** A field for each level in use: two when the partners' levels differ. */
export function BaseValueFields(props: ElementSectionProps): ReactElement {
  const { level, manLevel } = props.element;
  const levels = manLevel === null || manLevel === level ? [level] : [level, manLevel];
  return (
    <>
      {levels.map((fieldLevel) => (
        <BaseValueField key={String(fieldLevel)} {...props} level={fieldLevel} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  reset: { marginRight: -spacing.md },
});

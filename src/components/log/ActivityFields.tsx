import { type ReactElement, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { MAX_ACTIVITY_COUNT } from '../../domain/log/limits';
import { useLogTypes } from '../../hooks/log/useLogTypes';
import type { SessionFormMethods } from '../../hooks/log/useSessionForm';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FormTextField } from '../common/FormTextField';
import { IconButton } from '../common/IconButton';
import { layoutStyles } from '../common/layoutStyles';
import { Section } from '../common/Section';
import { SelectField } from '../common/SelectField';
import { formStyles } from './formStyles';
import { MinutesField } from './MinutesField';
import { TypePicker } from './TypePicker';

/** The session's activities, each with its type, minutes and note. */
export function ActivityFields({ form }: { form: SessionFormMethods }): ReactElement {
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'activities' });
  const typeIds = useWatch({ control, name: 'activities' }).map((activity) => activity.activityTypeId);
  const types = useLogTypes('activity');
  /** The activity whose type is being picked. An index past the last one adds an activity. */
  const [pickerIndex, setPickerIndex] = useState<number | null>(null);

  function selectType(activityTypeId: string): void {
    if (pickerIndex !== null && pickerIndex < fields.length) {
      form.setValue(`activities.${pickerIndex}.activityTypeId`, activityTypeId);
    } else {
      append({ activityTypeId, minutes: '', note: '' }, { shouldFocus: false });
    }
  }

  function replaceType(removedId: string, replacementId: string): void {
    typeIds.forEach((typeId, index) => {
      if (typeId === removedId) form.setValue(`activities.${index}.activityTypeId`, replacementId);
    });
  }

  return (
    <Section title="Activities">
      {fields.map(({ id }, index) => (
        <Card key={id} style={styles.card}>
          <View style={[formStyles.fieldRow, styles.row]}>
            <SelectField
              label={`Activity ${index + 1}`}
              isLabelHidden
              value={types.find((type) => type.id === typeIds[index])?.name ?? ''}
              onPress={() => setPickerIndex(index)}
              style={styles.typeField}
            />
            <MinutesField
              control={control}
              name={`activities.${index}.minutes`}
              label={`Activity ${index + 1} minutes`}
              isLabelHidden
              placeholder="0"
              style={styles.minutesField}
            />
          </View>
          <View style={[formStyles.fieldRow, styles.row]}>
            <FormTextField
              control={control}
              name={`activities.${index}.note`}
              label={`Activity ${index + 1} note`}
              isLabelHidden
              placeholder="Note"
              multiline
              style={layoutStyles.fill}
            />
            <IconButton
              icon="trash-outline"
              iconSize={20}
              color="secondaryText"
              label={`Remove activity ${index + 1}`}
              onPress={() => remove(index)}
            />
          </View>
        </Card>
      ))}
      {fields.length < MAX_ACTIVITY_COUNT && (
        <Button label="Add activity" icon="add" variant="tonal" onPress={() => setPickerIndex(fields.length)} />
      )}
      <TypePicker
        kind="activity"
        isVisible={pickerIndex !== null}
        selectedId={pickerIndex === null ? undefined : typeIds.at(pickerIndex)}
        formTypeIds={typeIds}
        onClose={() => setPickerIndex(null)}
        onSelect={selectType}
        onRemove={replaceType}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  row: { gap: spacing.sm },
  typeField: { flex: 3 },
  minutesField: { flex: 2, minWidth: 116 },
});

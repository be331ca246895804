import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import { GrindPreview } from '../components/blades/GrindPreview';
import { SameDayOrderField } from '../components/blades/SameDayOrderField';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { DiscardGuard } from '../components/common/DiscardGuard';
import { FormTextField } from '../components/common/FormTextField';
import { StackScreen } from '../components/common/StackScreen';
import { DateField } from '../components/log/DateField';
import { DeleteRecordButton } from '../components/log/DeleteRecordButton';
import { formStyles } from '../components/log/formStyles';
import { RecoveredDraftBanner } from '../components/log/RecoveredDraftBanner';
import { createGrindFormSchema, grindDraftSchema } from '../domain/blades/formSchemas';
import { useBladeSets } from '../hooks/blades/useBladeSets';
import { useGrinds } from '../hooks/blades/useGrinds';
import { useStoredForm } from '../hooks/blades/useStoredForm';
import { useToday } from '../hooks/common/useToday';
import { addGrind, editGrind, removeGrind } from '../state/bladeThunks';
import { useAppDispatch } from '../state/hooks';

export function GrindFormScreen({ route }: StaticScreenProps<{ bladeSetId: string; grindId?: string }>): ReactElement {
  const { bladeSetId, grindId } = route.params;
  const dispatch = useAppDispatch();
  const today = useToday();
  const bladeSet = useBladeSets().find(({ id }) => id === bladeSetId);
  const grinds = useGrinds(bladeSetId);
  // Read once, so that the screen keeps its content while it slides away after a deletion.
  const [grind] = useState(() => grinds.find(({ id }) => id === grindId));

  const { form, hasUnsavedChanges, isRecovered, writeAndClose } = useStoredForm({
    schema: createGrindFormSchema(today),
    defaultValues: {
      date: grind?.date ?? today,
      sameDayOrder: grind?.sameDayOrder ?? 'recorded',
      note: grind?.note ?? '',
    },
    draftKey: `grind:${grindId ?? bladeSetId}`,
    draftSchema: grindDraftSchema,
  });
  const { control, handleSubmit } = form;
  const [date, sameDayOrder] = useWatch({ control, name: ['date', 'sameDayOrder'] });

  const saveGrind = handleSubmit((details) =>
    writeAndClose(() => dispatch(grind ? editGrind(grind.id, details) : addGrind(bladeSetId, details)), 'Grind saved'),
  );

  return (
    <StackScreen
      title={grind ? 'Edit grind' : 'Record grind'}
      actions={
        grind && (
          <DeleteRecordButton
            recordName="grind"
            consequence="The hours on these blades will be counted again without it."
            onDelete={() => writeAndClose(() => dispatch(removeGrind(grind.id)), 'Grind deleted')}
          />
        )
      }
      footer={<Button label="Save grind" onPress={saveGrind} />}
    >
      {isRecovered && <RecoveredDraftBanner recordName="grind" />}
      <Card style={formStyles.card}>
        <Controller
          control={control}
          name="date"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <DateField label="Date" value={value} maxDate={today} error={error?.message} onChange={onChange} />
          )}
        />
        <Controller
          control={control}
          name="sameDayOrder"
          render={({ field: { value, onChange } }) => <SameDayOrderField value={value} onChange={onChange} />}
        />
        <FormTextField
          control={control}
          name="note"
          label="Note"
          placeholder="Hollow, sharpener, how they feel"
          multiline
        />
      </Card>
      {bladeSet && <GrindPreview bladeSet={bladeSet} editedGrind={grind} date={date} sameDayOrder={sameDayOrder} />}
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} message="This grind has not been saved." />
    </StackScreen>
  );
}

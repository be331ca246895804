import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { ThresholdSummary } from '../components/blades/ThresholdSummary';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { DiscardGuard } from '../components/common/DiscardGuard';
import { FieldFrame } from '../components/common/FieldFrame';
import { FormTextField } from '../components/common/FormTextField';
import { StackScreen } from '../components/common/StackScreen';
import { Text } from '../components/common/Text';
import { formStyles } from '../components/log/formStyles';
import { RecoveredDraftBanner } from '../components/log/RecoveredDraftBanner';
import { bladeSetDraftSchema, createBladeSetFormSchema } from '../domain/blades/formSchemas';
import { DEFAULT_WARN_AT_PERCENT } from '../domain/log/types';
import { useBladeSets } from '../hooks/blades/useBladeSets';
import { useStoredForm } from '../hooks/blades/useStoredForm';
import { addBladeSet, editBladeSet } from '../state/bladeThunks';
import { useAppDispatch, useAppSelector } from '../state/hooks';

export function BladeSetFormScreen({ route }: StaticScreenProps<{ bladeSetId?: string }>): ReactElement {
  const { bladeSetId } = route.params;
  const dispatch = useAppDispatch();
  const defaultIntervalHours = useAppSelector((state) => state.settings.defaultBladeIntervalHours);
  const bladeSets = useBladeSets();
  const bladeSet = bladeSets.find(({ id }) => id === bladeSetId);
  const otherSets = bladeSets.filter(({ id }) => id !== bladeSetId);

  const { form, hasUnsavedChanges, isRecovered, writeAndClose } = useStoredForm({
    schema: createBladeSetFormSchema(otherSets.map(({ name }) => name)),
    defaultValues: {
      name: bladeSet?.name ?? '',
      intervalHours: bladeSet?.intervalHours ?? defaultIntervalHours,
      warnAtPercent: String(bladeSet?.warnAtPercent ?? DEFAULT_WARN_AT_PERCENT),
    },
    draftKey: `bladeSet:${bladeSetId ?? 'new'}`,
    draftSchema: bladeSetDraftSchema,
  });
  const { control, handleSubmit } = form;
  const [intervalHours, warnAtPercent] = useWatch({ control, name: ['intervalHours', 'warnAtPercent'] });

  const saveSet = handleSubmit((details) =>
    writeAndClose(
      () => dispatch(bladeSet ? editBladeSet(bladeSet.id, details) : addBladeSet(details)),
      `${details.name} saved`,
    ),
  );
  const createRetireHandler = (id: string) =>
    handleSubmit((details) =>
      writeAndClose(() => dispatch(editBladeSet(id, { ...details, isRetired: true })), `${details.name} retired`),
    );
  const retirementHint = otherSets.some(({ isRetired }) => !isRetired)
    ? 'A retired set keeps its history and sends no reminders. You can bring it back.'
    : 'This is your only set in use. Until you add another or bring it back, new sessions will not count towards a grind.';

  return (
    <StackScreen
      title={bladeSet ? 'Edit blade set' : 'New blade set'}
      footer={<Button label="Save blade set" onPress={saveSet} />}
    >
      {isRecovered && <RecoveredDraftBanner recordName="blade set" />}
      <Card style={formStyles.card}>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="Such as Free skates"
          returnKeyType="done"
        />
        <FormTextField
          control={control}
          name="intervalHours"
          label="Grind every"
          hint="The whole of each session counts."
          keyboardType="decimal-pad"
          returnKeyType="done"
          selectTextOnFocus
          trailing={<Text color="secondaryText">hours</Text>}
        />
        <FormTextField
          control={control}
          name="warnAtPercent"
          label="Warn me at"
          hint="Leaves you time to book the sharpener. Enter 100 for no early warning."
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
          trailing={<Text color="secondaryText">% of the interval</Text>}
        />
      </Card>
      <ThresholdSummary intervalHours={intervalHours} warnAtPercent={warnAtPercent} />
      {bladeSet && !bladeSet.isRetired && (
        <FieldFrame label="Retire" isLabelHidden hint={retirementHint}>
          <Button
            label="Retire this set"
            icon="archive-outline"
            variant="outlined"
            onPress={createRetireHandler(bladeSet.id)}
          />
        </FieldFrame>
      )}
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} message="This blade set has not been saved." />
    </StackScreen>
  );
}

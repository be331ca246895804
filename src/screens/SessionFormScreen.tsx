import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { FormTextField } from '../components/common/FormTextField';
import { StackScreen } from '../components/common/StackScreen';
import { Text } from '../components/common/Text';
import { ActivityFields } from '../components/log/ActivityFields';
import { BladeSetField } from '../components/log/BladeSetField';
import { DateField } from '../components/log/DateField';
import { DeleteRecordButton } from '../components/log/DeleteRecordButton';
import { formStyles } from '../components/log/formStyles';
import { RecoveredDraftBanner } from '../components/log/RecoveredDraftBanner';
import { RinkField } from '../components/log/RinkField';
import { SessionDiscardGuard } from '../components/log/SessionDiscardGuard';
import { SessionTimeFields } from '../components/log/SessionTimeFields';
import { SessionTypeField } from '../components/log/SessionTypeField';
import { useWriteAndClose } from '../hooks/common/useWriteAndClose';
import { useSessionForm } from '../hooks/log/useSessionForm';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { removeSession, saveSession } from '../state/logSessionThunks';

export function SessionFormScreen({ route }: StaticScreenProps<{ sessionId?: string }>): ReactElement {
  const { sessionId } = route.params;
  const dispatch = useAppDispatch();
  const { isWritten, writeAndClose } = useWriteAndClose();
  const currencySymbol = useAppSelector((state) => state.settings.currencySymbol);
  const { form, baselineValues, bladeSets, isRecovered, selectSessionType, enterText } = useSessionForm(sessionId);
  const { control } = form;

  const submitSession = form.handleSubmit((details) =>
    writeAndClose(() => dispatch(saveSession(details, sessionId)), 'Session saved'),
  );

  return (
    <StackScreen
      title={sessionId === undefined ? 'New session' : 'Edit session'}
      actions={
        sessionId !== undefined && (
          <DeleteRecordButton
            recordName="session"
            consequence="Its time, cost and activities will leave your log."
            onDelete={() => writeAndClose(() => dispatch(removeSession(sessionId)), 'Session deleted')}
          />
        )
      }
      footer={<Button label="Save session" onPress={submitSession} />}
    >
      {isRecovered && <RecoveredDraftBanner recordName="session" />}
      <Card style={formStyles.card}>
        <Controller
          control={control}
          name="date"
          render={({ field: { value, onChange } }) => <DateField label="Date" value={value} onChange={onChange} />}
        />
        <SessionTypeField control={control} onSelect={selectSessionType} />
      </Card>
      <SessionTimeFields form={form} onSelectEndTime={(endTime) => enterText('endTime', endTime)} />
      <Card style={formStyles.card}>
        <RinkField control={control} onSelect={(rink) => enterText('rink', rink)} />
        <FormTextField
          control={control}
          name="cost"
          label="Cost"
          placeholder="Optional"
          keyboardType="decimal-pad"
          returnKeyType="done"
          selectTextOnFocus
          leading={
            <Text variant="row" color="secondaryText">
              {currencySymbol}
            </Text>
          }
        />
        <BladeSetField control={control} bladeSets={bladeSets} />
        <FormTextField control={control} name="note" label="Note" placeholder="How did it go?" multiline />
      </Card>
      <ActivityFields form={form} />
      {!isWritten && <SessionDiscardGuard control={control} baselineValues={baselineValues} />}
    </StackScreen>
  );
}

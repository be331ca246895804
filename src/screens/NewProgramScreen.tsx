import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../components/common/Button';
import { DiscardGuard } from '../components/common/DiscardGuard';
import { FormTextField } from '../components/common/FormTextField';
import { OptionCards } from '../components/common/OptionCards';
import { StackScreen } from '../components/common/StackScreen';
import { DISCIPLINE_OPTIONS, TIMING_MODE_OPTIONS } from '../components/programs/programOptions';
import { programNameSchema } from '../domain/program/createProgram';
import { DISCIPLINES, TIMING_MODES } from '../domain/program/types';
import { useMessages } from '../hooks/common/useMessages';
import { openProgram } from '../state/editorThunks';
import { useAppDispatch } from '../state/hooks';
import { addProgram } from '../state/programThunks';

const newProgramSchema = z.object({
  name: programNameSchema,
  discipline: z.enum(DISCIPLINES),
  timingMode: z.enum(TIMING_MODES),
});

export function NewProgramScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { tryAction } = useMessages();
  const { control, handleSubmit } = useForm<z.infer<typeof newProgramSchema>>({
    resolver: zodResolver(newProgramSchema),
    defaultValues: { name: '', discipline: 'single', timingMode: 'time' },
  });
  const hasName = useWatch({ control, name: 'name' }).trim() !== '';
  const [isCreated, setIsCreated] = useState(false);
  // Validation is asynchronous, so two quick taps can both submit before `isCreated` is rendered.
  const isCreatedRef = useRef(false);

  // Leaving waits for a render with `isCreated` set, which lifts the discard guard.
  useEffect(() => {
    if (isCreated) navigation.dispatch(StackActions.replace('ProgramEditor'));
  }, [isCreated, navigation]);

  function createAndOpen(details: z.infer<typeof newProgramSchema>): void {
    if (isCreatedRef.current) return;
    isCreatedRef.current = tryAction(() => dispatch(openProgram(dispatch(addProgram(details)))));
    setIsCreated(isCreatedRef.current);
  }

  return (
    <StackScreen
      title="New program"
      footer={<Button label="Create program" onPress={() => handleSubmit(createAndOpen)()} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="For example, Free skate"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="discipline"
        render={({ field: { value, onChange } }) => (
          <OptionCards label="Discipline" options={DISCIPLINE_OPTIONS} value={value} onChange={onChange} />
        )}
      />
      <Controller
        control={control}
        name="timingMode"
        render={({ field: { value, onChange } }) => (
          <OptionCards
            label="Timing"
            hint="You can change the timing later."
            options={TIMING_MODE_OPTIONS}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <DiscardGuard hasUnsavedChanges={hasName && !isCreated} message="This program has not been created yet." />
    </StackScreen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../components/common/Button';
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

  const submitProgram = handleSubmit((details) => {
    // A second tap can arrive while the screen is still sliding away.
    if (!navigation.isFocused()) return;
    tryAction(() => {
      const programId = dispatch(addProgram(details));
      dispatch(openProgram(programId));
      navigation.dispatch(StackActions.replace('ProgramEditor'));
    });
  });

  return (
    <StackScreen title="New program" footer={<Button label="Create program" onPress={submitProgram} />}>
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
    </StackScreen>
  );
}

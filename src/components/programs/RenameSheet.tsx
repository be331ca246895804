import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { programNameSchema } from '../../domain/program/createProgram';
import { useSheetAutoFocus } from '../../hooks/common/useSheetAutoFocus';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { Sheet, type SheetVisibility } from '../common/Sheet';

const renameSchema = z.object({ name: programNameSchema });

interface RenameFormProps {
  name: string;
  /** Returns whether the name was stored. */
  onRename(name: string): boolean;
  onClose(): void;
}

function RenameForm({ name, onRename, onClose }: RenameFormProps): ReactElement {
  const { control, handleSubmit, setFocus } = useForm({ resolver: zodResolver(renameSchema), defaultValues: { name } });
  useSheetAutoFocus(() => setFocus('name'));
  const submitName = handleSubmit((values) => {
    if (onRename(values.name)) onClose();
  });

  return (
    <>
      <FormTextField control={control} name="name" label="Name" selectTextOnFocus onSubmitEditing={submitName} />
      <Button label="Save name" onPress={submitName} />
    </>
  );
}

export function RenameSheet({ isVisible, ...formProps }: RenameFormProps & SheetVisibility): ReactElement {
  return (
    <Sheet title="Rename program" isVisible={isVisible} onClose={formProps.onClose}>
      <RenameForm {...formProps} />
    </Sheet>
  );
}

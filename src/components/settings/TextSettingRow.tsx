import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useMessages } from '../../hooks/common/useMessages';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { updateSettings } from '../../state/slices/settingsSlice';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { FormTextField } from '../common/FormTextField';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import type { TextFieldProps } from '../common/TextField';
import { ChipRow } from '../log/ChipRow';

export interface TextSetting {
  key: 'currencySymbol' | 'defaultBladeIntervalHours';
  icon: IconName;
  title: string;
  description: string;
  /** Shown in the sheet. */
  explanation: string;
  /** Values that one tap stores. */
  suggestions: string[];
  schema: z.ZodType<string, string>;
  fieldProps: Pick<TextFieldProps, 'label' | 'keyboardType' | 'autoCapitalize'>;
  formatValue(value: string): string;
}

interface TextSettingFormProps {
  setting: TextSetting;
  value: string;
  onSave(value: string): void;
}

function TextSettingForm({ setting, value, onSave }: TextSettingFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ text: setting.schema })),
    defaultValues: { text: value },
  });
  const submitText = handleSubmit(({ text }) => onSave(text));

  return (
    <>
      <Text color="secondaryText">{setting.explanation}</Text>
      <ChipRow>
        {setting.suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={setting.formatValue(suggestion)}
            isSelected={suggestion === value}
            onPress={() => onSave(suggestion)}
          />
        ))}
      </ChipRow>
      <FormTextField
        {...setting.fieldProps}
        control={control}
        name="text"
        autoCorrect={false}
        returnKeyType="done"
        selectTextOnFocus
        onSubmitEditing={submitText}
      />
      <Button label="Save" onPress={submitText} />
    </>
  );
}

/** A settings row that opens a sheet with usual values and a field for any other. */
export function TextSettingRow({ setting }: { setting: TextSetting }): ReactElement {
  const { key, icon, title, description, formatValue } = setting;
  const dispatch = useAppDispatch();
  const { tryAction } = useMessages();
  const value = useAppSelector((state) => state.settings[key]);
  const [isEditing, setIsEditing] = useState(false);

  function saveValue(nextValue: string): void {
    if (tryAction(() => dispatch(updateSettings({ [key]: nextValue })))) setIsEditing(false);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        description={description}
        value={formatValue(value)}
        onPress={() => setIsEditing(true)}
      />
      <Sheet title={title} isVisible={isEditing} onClose={() => setIsEditing(false)}>
        <TextSettingForm setting={setting} value={value} onSave={saveValue} />
      </Sheet>
    </>
  );
}

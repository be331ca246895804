import type { ReactElement } from 'react';

import { useTheme } from '../../context/ThemeContext';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends Omit<FieldFrameProps, 'children'> {
  value: string;
  icon?: IconName;
  onPress(): void;
}

/** A field that shows a value and opens a picker. */
export function SelectField({ value, icon = 'chevron-down', onPress, ...frameProps }: SelectFieldProps): ReactElement {
  const { colors } = useTheme();
  const borderColor = frameProps.error ? colors.error : colors.border;
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}, ${value}`}
        onPress={onPress}
        style={[layoutStyles.fieldBox, { backgroundColor: colors.surface, borderColor }]}
      >
        <Text variant="row" weight="regular" numberOfLines={1} style={layoutStyles.fill}>
          {value}
        </Text>
        <Icon name={icon} size={18} color="secondaryText" />
      </Touchable>
    </FieldFrame>
  );
}

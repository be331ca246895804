import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  value?: string;
  /** Replaces the chevron. Pass null for none. */
  accessory?: ReactNode;
}

/** A row of a grouped card or a sheet: icon tile, title, description, value and chevron. */
export function ListRow(props: ListRowProps): ReactElement {
  const { title, description, icon, tone, value, accessory, style, ...touchableProps } = props;
  const chevron = props.onPress && <Icon name="chevron-forward" size={18} color="secondaryText" />;
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} size={36} />}
      <View style={layoutStyles.fill}>
        <Text variant="row" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </Text>
        {description !== undefined && <Text variant="secondary">{description}</Text>}
      </View>
      {value !== undefined && (
        <Text color="secondaryText" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {accessory === undefined ? chevron : accessory}
    </>
  );

  if (!props.onPress) return <View style={[layoutStyles.row, styles.row, style]}>{content}</View>;
  return (
    <Touchable
      aria-label={value === undefined ? title : `${title}, ${value}`}
      accessibilityHint={description}
      {...touchableProps}
      style={[layoutStyles.row, styles.row, style]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  value: { maxWidth: '40%' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { layoutStyles } from './layoutStyles';
import type { OptionControlProps } from './SegmentedControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SubTabs<Value extends string>(props: OptionControlProps<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  const { colors } = useTheme();

  return (
    <View role="tablist" aria-label={label} style={[layoutStyles.column, styles.tabs]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, { borderColor: isSelected ? colors.primary : colors.transparent }]}
          >
            <Text variant="control" color={isSelected ? 'primary' : 'secondaryText'} numberOfLines={1}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', borderBottomWidth: 2 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '../../hooks/common/useWindowLayout';
import { spacing } from '../../theme/tokens';
import { HeaderBar } from './HeaderBar';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';

interface TabScreenProps {
  title: string;
  /** Icon buttons at the end of the title row. */
  actions?: ReactNode;
  /** `SubTabs`: under the title, or beside it in a short window. */
  tabs?: ReactNode;
  children: ReactNode;
}

/** The frame of a bottom-tab screen. */
export function TabScreen({ title, actions, tabs, children }: TabScreenProps): ReactElement {
  const { left, right } = useSafeAreaInsets();
  const { isShort } = useWindowLayout();

  return (
    <View style={layoutStyles.fill}>
      <HeaderBar>
        <View style={[layoutStyles.column, styles.titleRow, isShort && styles.shortTitleRow]}>
          <Text variant={isShort ? 'title' : 'screenTitle'} role="heading" numberOfLines={1} style={layoutStyles.fill}>
            {title}
          </Text>
          {isShort && tabs !== undefined && <View style={styles.inlineTabs}>{tabs}</View>}
          <View style={styles.actions}>{actions}</View>
        </View>
        {!isShort && tabs}
      </HeaderBar>
      <View style={[layoutStyles.fill, { marginLeft: left, marginRight: right }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  shortTitleRow: { minHeight: 44 },
  inlineTabs: { flex: 2.5 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', minWidth: 44 },
});

import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/ThemeContext';
import { useScrollToFocusedInput } from '../../hooks/common/useScrollToFocusedInput';
import { spacing } from '../../theme/tokens';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';

interface StackScreenProps {
  title: string;
  actions?: ReactNode;
  /** Buttons that stay above the keyboard and the home indicator. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a form or detail screen: a back button, scrolling content and keyboard avoidance. */
export function StackScreen({ title, actions, footer, children }: StackScreenProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { bottom, left, right } = useSafeAreaInsets();
  const sideInsets = { paddingLeft: left, paddingRight: right };
  const scrollRef = useRef<ScrollView>(null);
  const { contentRef, handleViewportLayout } = useScrollToFocusedInput((y) => scrollRef.current?.scrollTo({ y }));

  return (
    // The negative offset lets the keyboard cover the padding that clears the home indicator.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={layoutStyles.fill}>
      <HeaderBar>
        <View style={[layoutStyles.column, styles.titleRow]}>
          <IconButton icon="chevron-back" iconSize={24} label="Back" color="primary" onPress={navigation.goBack} />
          <Text variant="cardTitle" role="heading" numberOfLines={1} style={layoutStyles.fill}>
            {title}
          </Text>
          {actions}
        </View>
      </HeaderBar>
      <ScrollView
        ref={scrollRef}
        onLayout={handleViewportLayout}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={sideInsets}
      >
        <View ref={contentRef} collapsable={false} style={[layoutStyles.content, styles.content]}>
          {children}
        </View>
      </ScrollView>
      <View
        style={[
          sideInsets,
          { paddingBottom: bottom },
          footer !== undefined && [styles.footerBar, { backgroundColor: colors.surface, borderColor: colors.border }],
        ]}
      >
        {footer !== undefined && <View style={[layoutStyles.column, styles.footer]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 52,
    paddingHorizontal: spacing.xs,
  },
  content: { gap: spacing.lg },
  footerBar: { borderTopWidth: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { BackHandler, Keyboard, KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/ThemeContext';
import { useScrollToFocusedInput } from '../../hooks/common/useScrollToFocusedInput';
import { MOTION_DURATION_MS, radii, spacing } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';

const MAX_SHEET_WIDTH = 560;
const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };
const FULL_HEIGHT = ['100%'];

export interface SheetVisibility {
  isVisible: boolean;
  /** Called when the user dismisses the sheet. It must set `isVisible` to false. */
  onClose(): void;
}

interface SheetProps extends SheetVisibility {
  title: string;
  /** Replaces the title row; `title` still names the sheet for screen readers. */
  header?: ReactNode;
  /** `content` fits and scrolls the children. `full` fills the window, and the children bring their own list. */
  size?: 'content' | 'full';
  /** The children render in a portal: they reach the store, services and theme, but no screen's context. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessibilityLabel="Dismiss" />;
}

function MountedSheet(props: SheetProps & { onExit(): void }): ReactElement {
  const { isVisible, onClose, onExit, title, header, size = 'content', children } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const { contentRef, handleViewportLayout } = useScrollToFocusedInput((y) => scrollRef.current?.scrollTo({ y }));

  useEffect(() => {
    if (!isVisible) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isVisible, onClose]);

  // A timer ends the exit, because the sheet reports no close when it is hidden before it has finished opening.
  useEffect(() => {
    if (isVisible) return;
    sheetRef.current?.close();
    const timer = setTimeout(onExit, MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible, onExit]);

  const titleRow = header ?? (
    <View style={[layoutStyles.row, styles.titleRow]}>
      <Text variant="cardTitle" role="heading" numberOfLines={2} style={layoutStyles.fill}>
        {title}
      </Text>
      <IconButton icon="close" label="Close" color="secondaryText" onPress={onClose} />
    </View>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      role="dialog"
      aria-label={title}
      aria-modal={isVisible}
      aria-hidden={!isVisible}
      style={[StyleSheet.absoluteFill, !isVisible && styles.exiting]}
    >
      <View style={layoutStyles.fill}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableContentPanningGesture={false}
          enableDynamicSizing={size === 'content'}
          snapPoints={size === 'full' ? FULL_HEIGHT : undefined}
          topInset={insets.top + spacing.md}
          animationConfigs={ANIMATION_CONFIG}
          backdropComponent={Backdrop}
          backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
          handleIndicatorStyle={[styles.handle, { backgroundColor: colors.border }]}
          style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
          onClose={isVisible ? onClose : undefined}
        >
          {size === 'full' ? (
            <View style={[layoutStyles.fill, { paddingBottom: insets.bottom }]}>
              <View style={styles.gutters}>{titleRow}</View>
              {children}
            </View>
          ) : (
            <BottomSheetScrollView ref={scrollRef} onLayout={handleViewportLayout} keyboardShouldPersistTaps="handled">
              <View
                ref={contentRef}
                collapsable={false}
                style={[styles.gutters, styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
              >
                {titleRow}
                {children}
              </View>
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

/** A modal bottom sheet. Its children mount afresh on each opening and keep their last props while it slides out. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isVisible } = props;
  const [opening, setOpening] = useState({ count: 0, wasVisible: false, lastProps: null as SheetProps | null });
  const finishExit = useCallback(() => setOpening((current) => ({ ...current, lastProps: null })), []);

  if (isVisible && opening.lastProps !== props) {
    setOpening({ count: opening.count + (opening.wasVisible ? 0 : 1), wasVisible: true, lastProps: props });
  } else if (!isVisible && opening.wasVisible) {
    setOpening({ ...opening, wasVisible: false });
  }

  // A keyboard that was already open would cover the sheet, and one that the sheet opened would outlast it.
  useLayoutEffect(() => {
    if (!isVisible) return;
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isVisible]);

  if (opening.lastProps === null) return null;
  return (
    <Portal>
      <MountedSheet key={opening.count} {...opening.lastProps} isVisible={isVisible} onExit={finishExit} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  exiting: { pointerEvents: 'none' },
  background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, borderRadius: 0 },
  handle: { width: 36, height: 5 },
  titleRow: { marginRight: -spacing.md, marginTop: -spacing.xs },
  gutters: { paddingHorizontal: spacing.lg },
  content: { gap: spacing.md },
});

import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/ThemeContext';
import { useBackButton } from '../../hooks/common/useBackButton';
import { useScrollToFocusedInput } from '../../hooks/common/useScrollToFocusedInput';
import { MOTION_DURATION_MS, radii, spacing } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';
import { ModalPortal } from './ModalPortal';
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

/** Replaces the library's handle, which screen readers announce as an adjustable control that does nothing. */
function Handle(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.border }]} />;
}

function MountedSheet(props: SheetProps & { onExit(): void }): ReactElement {
  const { isVisible, onClose, onExit, title, header, size = 'content', children } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const { contentRef, handleViewportLayout } = useScrollToFocusedInput((y) => scrollRef.current?.scrollTo({ y }));
  const [containerHeight, setContainerHeight] = useState(height);
  useBackButton(isVisible, onClose);

  // A timer ends the exit, because the sheet reports no close when it is hidden before it has finished opening.
  useEffect(() => {
    if (isVisible) return;
    sheetRef.current?.close();
    const timer = setTimeout(onExit, MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible, onExit]);

  const topGap = insets.top + spacing.md;
  const marginHorizontal = Math.max(insets.left, insets.right, (width - MAX_SHEET_WIDTH) / 2);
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
      accessibilityViewIsModal={isVisible}
      onAccessibilityEscape={onClose}
      aria-hidden={!isVisible}
      style={[StyleSheet.absoluteFill, !isVisible && styles.exiting]}
    >
      <View style={layoutStyles.fill} onLayout={({ nativeEvent }) => setContainerHeight(nativeEvent.layout.height)}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableContentPanningGesture={false}
          enableDynamicSizing={size === 'content'}
          snapPoints={size === 'full' ? FULL_HEIGHT : undefined}
          topInset={size === 'full' ? topGap : 0}
          // When the keyboard or a rotation shrinks the container, the library ignores a move to position 0 and leaves
          // the sheet off screen. A height limit, unlike `topInset`, keeps the position above 0.
          maxDynamicContentSize={containerHeight - topGap}
          animationConfigs={ANIMATION_CONFIG}
          backdropComponent={Backdrop}
          handleComponent={Handle}
          // On Android, a gesture passes through views that have no background colour and taps the backdrop.
          backgroundComponent={null}
          style={[styles.body, { marginHorizontal, backgroundColor: colors.surface }]}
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
    <ModalPortal isOpen={isVisible}>
      <MountedSheet key={opening.count} {...opening.lastProps} isVisible={isVisible} onExit={finishExit} />
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  exiting: { pointerEvents: 'none' },
  body: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handle: { alignSelf: 'center', width: 36, height: 5, margin: 10, borderRadius: radii.pill },
  titleRow: { marginRight: -spacing.md, marginTop: -spacing.xs },
  gutters: { paddingHorizontal: spacing.lg },
  content: { gap: spacing.md },
});

import { type ReactElement, useEffect, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext';
import { useWindowLayout } from '../../hooks/common/useWindowLayout';
import { useBackgroundPicker } from '../../hooks/pattern/useBackgroundPicker';
import { useRinkViewport } from '../../hooks/pattern/useRinkViewport';
import { useToolGesture } from '../../hooks/pattern/useToolGesture';
import { useTrayDrag } from '../../hooks/pattern/useTrayDrag';
import { selectProgram } from '../../state/editorSelectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectHasBackground, selectIsBackgroundPanelOpen } from '../../state/patternSelectors';
import { setPanel } from '../../state/slices/patternToolsSlice';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { layoutStyles } from '../common/layoutStyles';
import { PermissionDialog } from '../common/PermissionDialog';
import { PatternToolbar } from './PatternToolbar';
import { RinkCanvas, type RinkOverlayProps } from './RinkCanvas';
import { ToolOptions } from './ToolOptions';

/** Fixed, so that the rink keeps its size when the options change. */
const OPTIONS_HEIGHT = 54;
const SIDE_PANEL_WIDTH = 216;

export function PatternPane({ renderOverlay }: RinkOverlayProps): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { isShort } = useWindowLayout();
  const { pickBackground, isPicking, isDenied, dismissDenial } = useBackgroundPicker();
  const hasBackground = useAppSelector(selectHasBackground);
  const isBackgroundPanelOpen = useAppSelector(selectIsBackgroundPanelOpen);
  const storedOpacity = useAppSelector((state) => selectProgram(state).backgroundOpacity);
  const backgroundOpacity = useSharedValue(storedOpacity);
  const [canvasSize, setCanvasSize] = useState({ width: 0, height: 0 });
  const viewport = useRinkViewport(canvasSize);
  const { display, ...toolControls } = useToolGesture();
  const { canvasRef, createTrayGesture } = useTrayDrag(viewport, toolControls);

  useEffect(() => backgroundOpacity.set(storedOpacity), [backgroundOpacity, storedOpacity]);

  function handleCanvasLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setCanvasSize({ width: layout.width, height: layout.height });
  }

  function handleBackgroundPress(): void {
    if (hasBackground) dispatch(setPanel(isBackgroundPanelOpen ? null : 'background'));
    else void pickBackground();
  }

  return (
    <View style={[layoutStyles.fill, isShort && styles.sideBySide]}>
      <View ref={canvasRef} testID="rink-canvas" onLayout={handleCanvasLayout} style={styles.canvas}>
        {canvasSize.width > 0 && (
          <RinkCanvas
            viewport={viewport}
            toolControls={toolControls}
            display={display}
            backgroundOpacity={backgroundOpacity}
            renderOverlay={renderOverlay}
          />
        )}
        <IconButton
          icon={hasBackground ? 'image' : 'image-outline'}
          label="Background picture"
          variant="raised"
          color={isBackgroundPanelOpen ? 'primary' : 'text'}
          disabled={isPicking}
          onPress={handleBackgroundPress}
          style={styles.backgroundButton}
        />
      </View>
      <View
        style={[
          isShort ? styles.sidePanel : styles.bottomPanel,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        <View style={[layoutStyles.column, isShort && styles.sideColumn]}>
          <View style={isShort ? [styles.sideOptions, { borderColor: colors.border }] : styles.bottomOptions}>
            <ToolOptions
              backgroundOpacity={backgroundOpacity}
              onPickBackground={pickBackground}
              createTrayGesture={createTrayGesture}
            />
          </View>
          <PatternToolbar />
        </View>
      </View>
      {isDenied && (
        <PermissionDialog
          title="Your photos could not be opened"
          message="To trace over a picture, allow Rinktrace to use your photos in Settings. You can keep drawing without one."
          onClose={dismissDenial}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  canvas: { flex: 1, overflow: 'hidden' },
  backgroundButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  bottomPanel: { borderTopWidth: 1 },
  bottomOptions: { height: OPTIONS_HEIGHT, justifyContent: 'center' },
  sidePanel: { width: SIDE_PANEL_WIDTH, borderLeftWidth: 1 },
  sideColumn: { flex: 1, flexDirection: 'column-reverse' },
  sideOptions: { flex: 1, justifyContent: 'center', borderTopWidth: 1 },
});

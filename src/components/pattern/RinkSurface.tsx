import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import type { Size, Vector } from '../../domain/pattern/geometry';
import { getRinkSize, type RinkProjection } from '../../domain/pattern/projection';
import { CORNER_RADIUS_METERS } from '../../domain/pattern/rink';
import { useImageSize } from '../../hooks/pattern/useImageSize';
import { selectProgram } from '../../state/editorSelectors';
import { useAppSelector } from '../../state/hooks';

/** A picture is decoded at the size of its view, so the view is laid out larger and scaled down to stay sharp zoomed. */
const OVERSAMPLING = 3;

interface RinkSurfaceProps {
  fit: RinkProjection;
  backgroundOpacity: SharedValue<number>;
}

function createCenteredStyle(center: Vector, { width, height }: Size): ViewStyle {
  return { position: 'absolute', left: center.x - width / 2, top: center.y - height / 2, width, height };
}

/** The picture's long side follows the rink's, so an upright picture is upright on an upright rink. */
function BackgroundPicture({ uri, fit, backgroundOpacity }: RinkSurfaceProps & { uri: string }): ReactElement | null {
  const imageSize = useImageSize(uri);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: backgroundOpacity.get() }));
  if (imageSize === null) return null;

  const isPortrait = imageSize.height > imageSize.width;
  const { width, height } = getRinkSize(fit);
  const frameStyle = createCenteredStyle(
    { x: width / 2, y: height / 2 },
    getRinkSize({ scale: fit.scale * OVERSAMPLING, isRotated: isPortrait }),
  );
  const rotate = `${90 * (Number(fit.isRotated) - Number(isPortrait))}deg`;

  return (
    <Animated.View
      testID="rink-background"
      style={[frameStyle, { transform: [{ rotate }, { scale: 1 / OVERSAMPLING }] }, opacityStyle]}
    >
      <Image source={{ uri }} resizeMode="contain" style={styles.image} />
    </Animated.View>
  );
}

/** The ice and the background picture, laid out for the whole rink. The canvas's transform zooms them. */
export function RinkSurface(props: RinkSurfaceProps): ReactElement {
  const { fit } = props;
  const { colors } = useTheme();
  const { fileStore } = useServices();
  const backgroundPath = useAppSelector((state) => selectProgram(state).backgroundPath);

  return (
    <View
      testID="rink-surface"
      style={[
        createCenteredStyle(fit.center, getRinkSize(fit)),
        styles.surface,
        { borderRadius: CORNER_RADIUS_METERS * fit.scale, backgroundColor: colors.rinkSurface },
      ]}
    >
      {backgroundPath !== null && <BackgroundPicture {...props} uri={fileStore.getMediaUri(backgroundPath)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
});

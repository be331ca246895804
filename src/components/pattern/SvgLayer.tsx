import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { formatSvgTransform, type RinkProjection } from '../../domain/pattern/projection';

interface SvgLayerProps {
  /** If given, the children are in rink metres. Otherwise they are in view positions. */
  projection?: RinkProjection;
  children: ReactNode;
}

/** An `Svg` that fills the canvas. Any change redraws a whole `Svg`, so content that changes often has its own. */
export function SvgLayer({ projection, children }: SvgLayerProps): ReactElement {
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%">
        {projection ? <G transform={formatSvgTransform(projection)}>{children}</G> : children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});

import type { ReactElement, ReactNode } from 'react';
import Svg, { G } from 'react-native-svg';

import { clampValue } from '../../domain/pattern/geometry';
import { fitRink, formatSvgTransform, type RinkProjection } from '../../domain/pattern/projection';
import { RinkMarkings } from './RinkMarkings';
import { type DrawableStroke, StrokeLines } from './StrokeLines';

/** Leaves room for the outer half of the boards' line. */
const MARGIN = 1;
const FADED_FIGURE_OPACITY = 0.35;

interface RinkFigureProps {
  strokes: DrawableStroke[];
  /** The height is half of it. */
  width: number;
  /** Fades the strokes, so that the children stand out. */
  isFaded?: boolean;
  /** SVG content, drawn on top in the figure's screen points. See `getFigureProjection`. */
  children?: ReactNode;
}

export function getFigureProjection(width: number): RinkProjection {
  return fitRink({ width, height: width / 2 }, MARGIN);
}

/** A static rink with its long axis horizontal and the judges along the bottom. */
export function RinkFigure({ strokes, width, isFaded, children }: RinkFigureProps): ReactElement {
  const projection = getFigureProjection(width);
  const lineWidth = clampValue(width / 130, 1.5, 2.5) / projection.scale;

  return (
    <Svg width={width} height={width / 2}>
      <G transform={formatSvgTransform(projection)}>
        <RinkMarkings lineWidth={0.4 * lineWidth} hasSurface />
        <G opacity={isFaded ? FADED_FIGURE_OPACITY : 1}>
          <StrokeLines strokes={strokes} lineWidth={lineWidth} />
        </G>
      </G>
      {children}
    </Svg>
  );
}

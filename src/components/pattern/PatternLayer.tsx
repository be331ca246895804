import { memo, useMemo } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { listDirectionArrows, listStartStrokes } from '../../domain/pattern/directionMarks';
import type { RinkProjection } from '../../domain/pattern/projection';
import { convertToMeters } from '../../domain/pattern/rink';
import type { ToolPreview } from '../../domain/pattern/tools/toolGesture';
import type { Point, Stroke } from '../../domain/program/types';
import type { NumberedMarker } from '../../hooks/pattern/useMarkerLayout';
import { useAppSelector } from '../../state/hooks';
import { selectVisibleStrokes } from '../../state/patternSelectors';
import { getDisplayColour } from '../../theme/swatches';
import { LINE_WIDTH } from './AnimatedLine';
import { MarkerDots } from './MarkerDots';
import { RinkMarkings } from './RinkMarkings';
import { LINE_PROPS, StrokeLines } from './StrokeLines';
import { SvgLayer } from './SvgLayer';

// Sizes in screen points.
const MARKING_WIDTH = 1.25;
const START_RING_RADIUS = 5;

interface PatternLayerProps extends Pick<ToolPreview, 'strokes' | 'fadedStrokeIds'> {
  projection: RinkProjection;
  /** Arrows avoid these. */
  markers: NumberedMarker[];
  dotPoints: Point[];
}

/** The rink's markings and the stored strokes, with their arrows, start rings and marker dots. */
export const PatternLayer = memo(function PatternLayer(props: PatternLayerProps) {
  const { projection, markers, dotPoints, strokes: previewStrokes, fadedStrokeIds } = props;
  const { scale } = projection;
  const { colors, isDark } = useTheme();
  const strokes = useAppSelector(selectVisibleStrokes);
  const arrows = useMemo(() => {
    const markerPoints = markers.map(({ point }) => point);
    return listDirectionArrows(strokes, scale, markerPoints);
  }, [strokes, scale, markers]);

  const shownStrokes = new Set(previewStrokes ?? strokes);
  const isUnchanged = (stroke: Stroke): boolean => shownStrokes.has(stroke) && !fadedStrokeIds?.has(stroke.id);
  const shownArrows = arrows.filter(({ stroke }) => isUnchanged(stroke));
  const arrowColours = [...new Set(shownArrows.map(({ stroke }) => stroke.colour))];

  return (
    <SvgLayer projection={projection}>
      <RinkMarkings lineWidth={MARKING_WIDTH / scale} hasSurface={false} />
      <StrokeLines strokes={previewStrokes ?? strokes} lineWidth={LINE_WIDTH / scale} fadedStrokeIds={fadedStrokeIds} />
      <G {...LINE_PROPS} strokeWidth={LINE_WIDTH / scale}>
        {arrowColours.map((colour) => (
          <Path
            key={colour}
            d={shownArrows.map(({ stroke, pathData }) => (stroke.colour === colour ? pathData : '')).join('')}
            fill="none"
            stroke={getDisplayColour(colour, isDark)}
          />
        ))}
        {listStartStrokes(strokes)
          .filter(isUnchanged)
          .map(({ id, points, colour }) => {
            const { x, y } = convertToMeters(points[0]);
            const stroke = getDisplayColour(colour, isDark);
            return (
              <Circle key={id} cx={x} cy={y} r={START_RING_RADIUS / scale} fill={colors.rinkSurface} stroke={stroke} />
            );
          })}
      </G>
      {dotPoints.length > 0 && <MarkerDots points={dotPoints} scale={scale} />}
    </SvgLayer>
  );
});

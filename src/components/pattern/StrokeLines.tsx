import { memo, type ReactElement, useMemo } from 'react';
import { G, Path } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { getDashArray, getStrokePathData } from '../../domain/pattern/pathData';
import type { Stroke } from '../../domain/program/types';
import { getDisplayColour } from '../../theme/swatches';

export const FADED_OPACITY = 0.25;
export const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export type DrawableStroke = Pick<Stroke, 'partner' | 'colour' | 'points'> & { id?: string };

interface StrokeLinesProps {
  strokes: DrawableStroke[];
  /** In metres. */
  lineWidth: number;
  fadedStrokeIds?: ReadonlySet<string | undefined>;
}

const StrokeLine = memo(function StrokeLine({ stroke, isFaded }: { stroke: DrawableStroke; isFaded: boolean }) {
  const { isDark } = useTheme();
  return (
    <Path
      testID={`stroke-${stroke.partner}`}
      d={getStrokePathData(stroke.points)}
      fill="none"
      stroke={getDisplayColour(stroke.colour, isDark)}
      strokeOpacity={isFaded ? FADED_OPACITY : 1}
    />
  );
});

/** Strokes in rink metres. Paths inherit their width and dashes, so a change of zoom renders none of them again. */
export function StrokeLines({ strokes, lineWidth, fadedStrokeIds }: StrokeLinesProps): ReactElement {
  const [solidLines, dashedLines] = useMemo(() => {
    const renderLines = (isDashed: boolean): ReactElement[] =>
      strokes
        .filter(({ partner }) => (partner === 'lady') === isDashed)
        .map((stroke, index) => (
          <StrokeLine key={stroke.id ?? index} stroke={stroke} isFaded={fadedStrokeIds?.has(stroke.id) ?? false} />
        ));
    return [renderLines(false), renderLines(true)];
  }, [strokes, fadedStrokeIds]);

  return (
    <G {...LINE_PROPS} strokeWidth={lineWidth}>
      {solidLines}
      <G strokeDasharray={getDashArray(lineWidth)}>{dashedLines}</G>
    </G>
  );
}

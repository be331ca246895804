import { memo } from 'react';

import { useTheme } from '../../context/ThemeContext';
import { getDashArray } from '../../domain/pattern/pathData';
import { INK_SLOT_COUNT, type InkPaths } from '../../hooks/pattern/useLiveInk';
import { selectPartnerView } from '../../state/editorSelectors';
import { useAppSelector } from '../../state/hooks';
import { getDisplayColour } from '../../theme/swatches';
import { AnimatedLine, LINE_WIDTH } from './AnimatedLine';
import { SvgLayer } from './SvgLayer';

const SLOT_INDEXES = Array.from({ length: INK_SLOT_COUNT }, (_, index) => index);

/** The stroke in progress. Only the tail's `Svg` is redrawn for each sample. */
export const InkLayer = memo(function InkLayer({ tailPath, slotPaths, releasedInks }: InkPaths) {
  const { isDark } = useTheme();
  const colour = useAppSelector((state) => state.patternTools.colour);
  const isDashed = useAppSelector(selectPartnerView) === 'lady';
  const lineProps = {
    stroke: getDisplayColour(colour, isDark),
    strokeWidth: LINE_WIDTH,
    strokeDasharray: isDashed ? getDashArray(LINE_WIDTH) : undefined,
  };

  return (
    <>
      <SvgLayer>
        {SLOT_INDEXES.map((index) => (
          <AnimatedLine
            key={index}
            {...lineProps}
            getPathData={() => {
              'worklet';
              return slotPaths.get()[index];
            }}
          />
        ))}
        <AnimatedLine
          {...lineProps}
          getPathData={() => {
            'worklet';
            return releasedInks.get().reduce((pathData, { path }) => pathData + path, '');
          }}
        />
      </SvgLayer>
      <SvgLayer>
        <AnimatedLine
          {...lineProps}
          testID="ink-tail"
          getPathData={() => {
            'worklet';
            return tailPath.get();
          }}
        />
      </SvgLayer>
    </>
  );
});

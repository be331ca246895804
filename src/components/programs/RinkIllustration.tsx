import type { ReactElement } from 'react';

import { DottedTracing } from '../common/DottedTracing';
import { RinkFigure } from '../pattern/RinkFigure';

const WIDTH = 256;

/** An empty rink with a dotted tracing, for the empty program list. */
export function RinkIllustration(): ReactElement {
  return (
    <RinkFigure strokes={[]} width={WIDTH}>
      <DottedTracing
        pathData="M128 64C116 34 88 18 62 18C34 18 18 40 18 64C18 92 38 110 66 110C104 110 138 88 160 56C176 32 194 20 210 20C220 20 228 26 233 35"
        endPosition={{ x: 233, y: 35 }}
      />
    </RinkFigure>
  );
}

import type { ReactElement } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import type { RinkProjection } from '../../domain/pattern/projection';
import { useReplayRoutes } from '../../hooks/timing/useReplayRoutes';
import { SkaterHighlight } from './SkaterHighlight';

/** One moving highlight for each visible skater, positioned from the top left of the parent view. */
export function ReplayHighlights({ projection }: { projection: DerivedValue<RinkProjection> }): ReactElement {
  const routes = useReplayRoutes();
  return (
    <>
      {routes.map((route) => (
        <SkaterHighlight key={route.skater} route={route} projection={projection} />
      ))}
    </>
  );
}

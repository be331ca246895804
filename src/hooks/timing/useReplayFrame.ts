import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import { useReplay } from '../../context/ReplayContext';
import { getReplayFrame, type ReplayFrame, type ReplayRoute } from '../../domain/timing/replayRoute';

/** Follows `route` at the replay's position on the UI thread. */
export function useReplayFrame(route: ReplayRoute): DerivedValue<ReplayFrame> {
  const { positionMs } = useReplay();
  const { keyframes } = route;
  const { points, distances } = route.path;
  // A shared value of its own keeps the long path from being copied to the UI thread again with each new mark.
  const path = useDerivedValue(() => ({ points, distances }));
  return useDerivedValue(() => getReplayFrame(path.get(), keyframes, positionMs.get()));
}

import type { ReactElement } from 'react';
import Animated, { useAnimatedProps, useDerivedValue } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

import { LINE_PROPS } from './StrokeLines';

/** The width of a stroke in the editor, in screen points. */
export const LINE_WIDTH = 2.75;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface AnimatedLineProps extends PathProps {
  /** A worklet. The native path is parsed again only when its result changes. */
  getPathData(): string;
}

export function AnimatedLine({ getPathData, ...pathProps }: AnimatedLineProps): ReactElement {
  const pathData = useDerivedValue(getPathData);
  const animatedProps = useAnimatedProps(() => ({ d: pathData.get() }));
  return <AnimatedPath {...LINE_PROPS} {...pathProps} animatedProps={animatedProps} />;
}

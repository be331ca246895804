import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useReplay } from '../../context/ReplayContext';
import { useServices } from '../../context/ServicesContext';
import { useTouchDownHandlers } from '../../hooks/tools/useTouchDownHandlers';
import { layoutStyles } from '../common/layoutStyles';
import { HeroButton } from './HeroButton';

interface MarkButtonProps {
  targetName: string;
  isCompact: boolean;
  onMark(positionMs: number): void;
  /** A small button beside this one. */
  children?: ReactNode;
}

/** Reports the player's position at touch-down. */
export function MarkButton({ targetName, isCompact, onMark, children }: MarkButtonProps): ReactElement {
  const { controller } = useReplay();
  const { haptics } = useServices();

  const touchDownHandlers = useTouchDownHandlers(() => {
    const positionMs = controller.getPositionMs();
    haptics.tick();
    onMark(positionMs);
  });

  return (
    <View style={layoutStyles.row}>
      <HeroButton
        icon="flag"
        label="Mark"
        detail={targetName}
        isCompact={isCompact}
        {...touchDownHandlers}
        style={layoutStyles.fill}
      />
      {children}
    </View>
  );
}

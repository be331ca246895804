import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useReplay } from '../../context/ReplayContext';
import { useServices } from '../../context/ServicesContext';
import { useReplayCommand } from '../../hooks/timing/useReplayCommand';
import { useTouchDownHandlers } from '../../hooks/common/useTouchDownHandlers';
import { layoutStyles } from '../common/layoutStyles';
import { HeroButton } from './HeroButton';

interface MarkButtonProps {
  targetName: string;
  isCompact: boolean;
  onMark(positionMs: number): void;
  /** A small button beside this one. */
  children?: ReactNode;
}

/** Reports the player's position at touch-down. While the replay rests at its start, it plays the music instead. */
export function MarkButton({ targetName, isCompact, onMark, children }: MarkButtonProps): ReactElement {
  const { controller, isPlaying, isActive, isLoading } = useReplay();
  const runCommand = useReplayCommand();
  const { haptics } = useServices();

  const touchDownHandlers = useTouchDownHandlers(() => {
    const positionMs = controller.getPositionMs();
    haptics.tick();
    onMark(positionMs);
  });
  const buttonProps = { detail: targetName, isCompact, style: layoutStyles.fill };

  return (
    <View style={layoutStyles.row}>
      {isPlaying || isActive ? (
        <HeroButton key="mark" icon="flag" label="Mark" {...buttonProps} {...touchDownHandlers} />
      ) : (
        <HeroButton
          key="play"
          icon="play"
          label="Play to mark"
          {...buttonProps}
          isBusy={isLoading}
          onPress={() => runCommand(({ play }) => play())}
        />
      )}
      {children}
    </View>
  );
}

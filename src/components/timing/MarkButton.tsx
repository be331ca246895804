import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useReplay } from '../../context/ReplayContext';
import { useServices } from '../../context/ServicesContext';
import { useTouchDownHandlers } from '../../hooks/tools/useTouchDownHandlers';
import { IconButton } from '../common/IconButton';
import { layoutStyles } from '../common/layoutStyles';
import { HeroButton } from './HeroButton';

interface MarkButtonProps {
  targetName: string;
  isCompact: boolean;
  onMark(positionMs: number): void;
  /** Adds a button that abandons this mark. */
  onCancel?(): void;
}

/** Reports the player's position at touch-down. */
export function MarkButton({ targetName, isCompact, onMark, onCancel }: MarkButtonProps): ReactElement {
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
      {onCancel && <IconButton icon="close" variant="raised" label="Cancel marking" onPress={onCancel} />}
    </View>
  );
}

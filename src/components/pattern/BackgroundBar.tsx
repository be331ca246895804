import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { useEditProgram } from '../../hooks/programs/useEditProgram';
import { selectProgram } from '../../state/editorSelectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { setPanel } from '../../state/slices/patternToolsSlice';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { layoutStyles } from '../common/layoutStyles';
import { Slider } from '../common/Slider';
import { OptionsBar } from './OptionsBar';

export interface BackgroundControls {
  backgroundOpacity: SharedValue<number>;
  onPickBackground(): void;
}

export function BackgroundBar({ backgroundOpacity, onPickBackground }: BackgroundControls): ReactElement {
  const dispatch = useAppDispatch();
  const editProgram = useEditProgram();
  const storedOpacity = useAppSelector((state) => selectProgram(state).backgroundOpacity);

  function previewOpacity(fraction: number): void {
    'worklet';
    backgroundOpacity.set(fraction);
  }

  function commitOpacity(fraction: number): void {
    editProgram((program) => ({ ...program, backgroundOpacity: Math.round(fraction * 100) / 100 }));
  }

  function removeBackground(): void {
    editProgram((program) => ({ ...program, backgroundPath: null }));
    dispatch(setPanel(null));
  }

  return (
    <OptionsBar
      actions={
        <>
          <IconButton icon="images-outline" label="Replace picture" onPress={onPickBackground} />
          <IconButton icon="trash-outline" label="Remove picture" color="error" onPress={removeBackground} />
          <IconButton icon="checkmark" label="Done" color="primary" onPress={() => dispatch(setPanel(null))} />
        </>
      }
    >
      <Icon name="contrast-outline" size={20} color="secondaryText" />
      <View style={layoutStyles.fill}>
        <Slider
          testID="background-opacity"
          label="Picture opacity"
          valueText={`${Math.round(storedOpacity * 100)} %`}
          fraction={backgroundOpacity}
          accessibilityStep={0.1}
          onDrag={previewOpacity}
          onCommit={commitOpacity}
        />
      </View>
    </OptionsBar>
  );
}

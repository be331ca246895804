import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { SWATCHES } from '../../domain/pattern/swatches';
import { useWindowLayout } from '../../hooks/common/useWindowLayout';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { setColour } from '../../state/slices/patternToolsSlice';
import { getDisplayColour } from '../../theme/swatches';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';
import { Touchable } from '../common/Touchable';

export function SwatchPicker(): ReactElement {
  const dispatch = useAppDispatch();
  const { colors, isDark } = useTheme();
  const { isShort } = useWindowLayout();
  const selectedColour = useAppSelector((state) => state.patternTools.colour);

  return (
    <View role="radiogroup" aria-label="Line colour" style={[styles.swatches, isShort && styles.grid]}>
      {SWATCHES.map(({ name, colour }) => {
        const displayColour = getDisplayColour(colour, isDark);
        const isSelected = colour === selectedColour;
        return (
          <Touchable
            key={colour}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            hitSlop={spacing.xs}
            onPress={() => dispatch(setColour(colour))}
            style={[styles.target, isShort && styles.gridTarget]}
          >
            <View style={[styles.ring, { borderColor: isSelected ? displayColour : colors.transparent }]}>
              <View style={[styles.swatch, { backgroundColor: displayColour }]} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  grid: { flexWrap: 'wrap' },
  target: {
    flexGrow: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  gridTarget: { width: '25%' },
  ring: { padding: 2, borderWidth: 2, borderRadius: radii.pill },
  swatch: { width: 28, height: 28, borderRadius: radii.pill },
});

import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { LABEL_HEIGHT } from '../../domain/pattern/labelLayout';
import type { NumberedMarker } from '../../hooks/pattern/useMarkerLayout';
import { selectSelectedEntryId } from '../../state/editorSelectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { setSelectedElementId } from '../../state/slices/editorSlice';
import { MIN_TOUCH_SIZE, radii } from '../../theme/tokens';
import { NumberBadge } from '../common/NumberBadge';
import { Text } from '../common/Text';

const CENTER = MIN_TOUCH_SIZE / 2;

/** A numbered disc and its code label, centred on the parent's origin. The canvas handles its touches. */
export const RinkMarker = memo(function RinkMarker({ marker }: { marker: NumberedMarker }) {
  const { entryId, number, text, labelBox } = marker;
  const isHighlighted = useAppSelector((state) => selectSelectedEntryId(state) === entryId);
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const selectEntry = (): void => void dispatch(setSelectedElementId(entryId));
  const labelColors = isHighlighted
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <View
      accessible
      role="button"
      aria-label={`Marker ${number}, ${text}`}
      aria-selected={isHighlighted}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={selectEntry}
      onAccessibilityTap={selectEntry}
      style={styles.marker}
    >
      {isHighlighted && <View style={[styles.halo, { backgroundColor: colors.primary }]} />}
      <View style={[styles.disc, { backgroundColor: colors.rinkSurface }]}>
        <NumberBadge number={number} isHighlighted={isHighlighted} />
      </View>
      {labelBox && (
        <View
          style={[
            styles.label,
            labelColors,
            {
              width: labelBox.width,
              left: CENTER + labelBox.offset.x - labelBox.width / 2,
              top: CENTER + labelBox.offset.y - LABEL_HEIGHT / 2,
            },
          ]}
        >
          <Text
            variant="caption"
            color={isHighlighted ? 'onPrimary' : 'text'}
            numberOfLines={1}
            allowFontScaling={false}
          >
            {text}
          </Text>
        </View>
      )}
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  marker: {
    left: -CENTER,
    top: -CENTER,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { ...StyleSheet.absoluteFill, borderRadius: radii.pill, opacity: 0.22 },
  disc: { padding: 1.5, borderRadius: radii.pill },
  label: {
    position: 'absolute',
    height: LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});

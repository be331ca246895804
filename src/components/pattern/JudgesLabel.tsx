import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { projectPoint, type RinkProjection } from '../../domain/pattern/projection';
import { typography } from '../../theme/tokens';
import { Text } from '../common/Text';

const JUDGES_POINT = { x: 0.5, y: 1 };
const WIDTH = 80;
const DISTANCE_FROM_BOARDS = 15;

export function JudgesLabel({ projection }: { projection: RinkProjection }): ReactElement {
  const { x, y } = projectPoint(projection, JUDGES_POINT);
  const transform = projection.isRotated
    ? [{ translateX: x - DISTANCE_FROM_BOARDS }, { translateY: y }, { rotate: '-90deg' }]
    : [{ translateX: x }, { translateY: y + DISTANCE_FROM_BOARDS }];

  return (
    <Text variant="section" allowFontScaling={false} style={[styles.label, { transform }]}>
      Judges
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    left: -WIDTH / 2,
    top: -typography.section.lineHeight / 2,
    width: WIDTH,
    fontSize: 11,
    textAlign: 'center',
  },
});

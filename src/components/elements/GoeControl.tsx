import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useTheme } from '../../context/ThemeContext';
import { MAX_GOE, MIN_GOE } from '../../domain/program/limits';
import { formatGoe } from '../../domain/scoring/formatScore';
import { spacing } from '../../theme/tokens';
import { FieldFrame } from '../common/FieldFrame';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { getSignColor } from './getSignColor';

const LABEL = 'Grade of execution';
const GRADES = Array.from({ length: MAX_GOE - MIN_GOE + 1 }, (_, index) => MIN_GOE + index);
/** A vertical movement scrolls the sheet; only a horizontal one of this distance slides the grade. */
const PAN_ACTIVATION_DISTANCE = 8;
/** A narrower scale labels only its ends, zero and the current grade. */
const MIN_FULLY_LABELLED_WIDTH = 230;

interface GoeControlProps {
  value: number;
  hint?: string;
  onChange(goe: number): void;
}

function clampGoe(goe: number): number {
  return Math.min(MAX_GOE, Math.max(MIN_GOE, goe));
}

function GradeBar({ grade, goe, hasLabel }: { grade: number; goe: number; hasLabel: boolean }): ReactElement {
  const { colors } = useTheme();
  const color = getSignColor(goe);
  const isCurrent = grade === goe;
  const isFilled = grade >= Math.min(0, goe) && grade <= Math.max(0, goe);

  return (
    <View style={styles.grade}>
      <View style={styles.barSlot}>
        <View
          style={[
            styles.bar,
            isCurrent && styles.currentBar,
            { backgroundColor: isFilled ? colors[color] : colors.border },
          ]}
        />
      </View>
      <Text
        variant={isCurrent ? 'control' : 'caption'}
        weight={isCurrent ? 'bold' : 'medium'}
        color={isCurrent ? color : 'secondaryText'}
        maxFontSizeMultiplier={1.1}
        style={[styles.gradeLabel, !isCurrent && styles.inactiveLabel]}
      >
        {hasLabel || isCurrent ? formatGoe(grade) : ' '}
      </Text>
    </View>
  );
}

/** Steppers around a scale that takes a tap or a slide. A slide is one change, made on release. */
export function GoeControl({ value, hint, onChange }: GoeControlProps): ReactElement {
  const [scaleWidth, setScaleWidth] = useState(MIN_FULLY_LABELLED_WIDTH);
  const [draggedGoe, setDraggedGoe] = useState<number | null>(null);
  const getGradeAt = (x: number): number => clampGoe(MIN_GOE + Math.floor((x / scaleWidth) * GRADES.length));
  const stepGoe = (step: number): void => onChange(clampGoe(value + step));

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }, isSuccessful) => isSuccessful && onChange(getGradeAt(x)));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
    .onUpdate(({ x }) => setDraggedGoe(getGradeAt(x)))
    .onEnd(({ x }, isSuccessful) => isSuccessful && onChange(getGradeAt(x)))
    .onFinalize(() => setDraggedGoe(null));

  return (
    <FieldFrame label={LABEL} hint={hint}>
      <View style={styles.control}>
        <IconButton
          variant="tonal"
          icon="remove"
          label="Lower GOE"
          disabled={value === MIN_GOE}
          onPress={() => stepGoe(-1)}
        />
        <GestureDetector gesture={Gesture.Race(pan, tap)}>
          <View
            accessible
            accessibilityRole="adjustable"
            aria-label={LABEL}
            aria-valuetext={formatGoe(value)}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent }) => stepGoe(nativeEvent.actionName === 'increment' ? 1 : -1)}
            onLayout={({ nativeEvent }) => setScaleWidth(nativeEvent.layout.width)}
            style={styles.scale}
          >
            {GRADES.map((grade) => (
              <GradeBar
                key={grade}
                grade={grade}
                goe={draggedGoe ?? value}
                hasLabel={scaleWidth >= MIN_FULLY_LABELLED_WIDTH || grade % MAX_GOE === 0}
              />
            ))}
          </View>
        </GestureDetector>
        <IconButton
          variant="tonal"
          icon="add"
          label="Raise GOE"
          disabled={value === MAX_GOE}
          onPress={() => stepGoe(1)}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  scale: { flex: 1, flexDirection: 'row' },
  grade: { flex: 1, minWidth: 0, alignItems: 'center', gap: 3 },
  barSlot: { alignSelf: 'stretch', height: 28, justifyContent: 'flex-end', paddingHorizontal: 1.5 },
  bar: { height: 18, borderRadius: 6 },
  currentBar: { height: 28 },
  gradeLabel: { width: 30, lineHeight: 19, textAlign: 'center' },
  inactiveLabel: { fontSize: 11 },
});

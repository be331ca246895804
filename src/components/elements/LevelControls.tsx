import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { ElementCode } from '../../domain/catalog/types';
import type { Level, ProgramElement } from '../../domain/program/types';
import { getPublishedValue } from '../../domain/scoring/elementValues';
import { formatLevel } from '../../domain/scoring/formatScore';
import { radii } from '../../theme/tokens';
import { FieldFrame } from '../common/FieldFrame';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import type { ElementSectionProps } from './elementSectionProps';

interface LevelControlProps {
  label: string;
  code: ElementCode;
  element: ProgramElement;
  value: Level | null;
  onChange(level: Level): void;
}

function LevelControl({ label, code, element, value, onChange }: LevelControlProps): ReactElement {
  const { colors } = useTheme();
  const selectedColors = { backgroundColor: colors.primary, borderColor: colors.primary };

  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {code.levels.map((level) => {
          const isSelected = level === value;
          const baseValue = element.baseValueOverrides[level] ?? getPublishedValue(code, level, element);
          return (
            <Touchable
              key={level}
              role="radio"
              aria-label={`${label} ${formatLevel(level)}`}
              aria-checked={isSelected}
              accessibilityHint={baseValue === undefined ? 'No base value yet' : `Base value ${baseValue}`}
              onPress={() => onChange(level)}
              style={[styles.option, isSelected ? selectedColors : { borderColor: colors.border }]}
            >
              <Text variant="cardTitle" weight="bold" color={isSelected ? 'onPrimary' : 'text'}>
                {formatLevel(level)}
              </Text>
              <Text variant="caption" weight="regular" color={isSelected ? 'onPrimary' : 'secondaryText'} isFigure>
                {baseValue ?? '–'}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

/** One control, one for each partner, or none for a code without a choice of level. */
export function LevelControls({ element, code, onUpdate }: ElementSectionProps): ReactElement | null {
  if (code.levels.length < 2) return null;
  return (
    <>
      <LevelControl
        label={code.partnerParts ? 'Lady’s level' : 'Level'}
        code={code.partnerParts?.lady ?? code}
        element={element}
        value={element.level}
        onChange={(level) => onUpdate({ level })}
      />
      {code.partnerParts && (
        <LevelControl
          label="Man’s level"
          code={code.partnerParts.man}
          element={element}
          value={element.manLevel}
          onChange={(manLevel) => onUpdate({ manLevel })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: 6 },
  option: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
  },
});

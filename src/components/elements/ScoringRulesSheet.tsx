import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { VALUES_SEASON_NOTE } from '../../data/catalog';
import { SCORING_RULES_TEXT } from '../../data/scoringRulesText';
import { SCORING_RULES, type ScoringRules } from '../../domain/program/types';
import { formatScore } from '../../domain/scoring/formatScore';
import { useTryDispatch } from '../../hooks/elements/useTryDispatch';
import { selectProgram } from '../../state/editorSelectors';
import { setScoringRules } from '../../state/elementThunks';
import { useAppSelector } from '../../state/hooks';
import { selectScoreByRules } from '../../state/scoreSelectors';
import { radii, spacing } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { Sheet, type SheetVisibility } from '../common/Sheet';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

function RulesOption({ rules, onClose }: { rules: ScoringRules; onClose(): void }): ReactElement {
  const { colors } = useTheme();
  const tryDispatch = useTryDispatch();
  const isSelected = useAppSelector((state) => selectProgram(state).scoringRules === rules);
  const totalText = formatScore(useAppSelector((state) => selectScoreByRules(state, rules)).score);
  const { name, description } = SCORING_RULES_TEXT[rules];

  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${totalText}`}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={() => {
        tryDispatch(setScoringRules(rules));
        onClose();
      }}
      style={[styles.option, { borderColor: isSelected ? colors.primary : colors.border }]}
    >
      <View style={layoutStyles.row}>
        <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} color={isSelected ? 'primary' : 'disabled'} />
        <Text variant="cardTitle" style={layoutStyles.fill}>
          {name}
        </Text>
        <Text variant="cardTitle" weight="bold" isFigure>
          {totalText}
        </Text>
      </View>
      <Text variant="secondary">{description}</Text>
    </Touchable>
  );
}

export function ScoringRulesSheet(props: SheetVisibility): ReactElement {
  return (
    <Sheet title="Scoring rules" {...props}>
      <View role="radiogroup" aria-label="Scoring rules" style={styles.options}>
        {SCORING_RULES.map((rules) => (
          <RulesOption key={rules} rules={rules} onClose={props.onClose} />
        ))}
      </View>
      <Text variant="secondary">Switching keeps your grades as they are. {VALUES_SEASON_NOTE}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  option: { gap: 6, padding: 14, borderRadius: radii.card, borderWidth: 1.5 },
});

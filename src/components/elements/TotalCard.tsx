import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { SCORING_RULES_TEXT } from '../../data/scoringRulesText';
import type { ScoringRules } from '../../domain/program/types';
import { formatScore, formatSignedScore } from '../../domain/scoring/formatScore';
import { formatCount } from '../../domain/text/formatCount';
import { useTryDispatch } from '../../hooks/elements/useTryDispatch';
import { selectProgram } from '../../state/editorSelectors';
import { setScoringRules } from '../../state/elementThunks';
import { useAppSelector } from '../../state/hooks';
import { selectProgramScore, selectScoreByRules } from '../../state/scoreSelectors';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';
import { HeroCard } from '../common/HeroCard';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const CHIP_HEIGHT = 24;
/** With larger type, the total and the chip no longer fit side by side on a 320-point screen. */
const MAX_TOTAL_FONT_SCALE = 1;
const MAX_CHIP_FONT_SCALE = 1.15;

interface TotalCardProps {
  /** Shows only the total and the rule set, which leaves room for the list above a keyboard. */
  isCompact: boolean;
  onOpenRules(): void;
}

function Subtotal({ label, valueText }: { label: string; valueText: string }): ReactElement {
  return (
    <Text variant="secondary" color="onHero">
      {label}{' '}
      <Text variant="secondary" weight="bold" color="onHero" isFigure>
        {valueText}
      </Text>
    </Text>
  );
}

function RulesChip({ rules, onPress }: { rules: ScoringRules; onPress(): void }): ReactElement {
  const { colors } = useTheme();
  const { name, chipLabel } = SCORING_RULES_TEXT[rules];
  return (
    <Touchable aria-label={`Scoring rules: ${name}`} onPress={onPress} style={styles.chipTarget}>
      <View style={[styles.chip, { backgroundColor: colors.heroChip }]}>
        <Text variant="caption" color="onHero" maxFontSizeMultiplier={MAX_CHIP_FONT_SCALE}>
          {chipLabel}
        </Text>
        <Icon name="chevron-down" size={13} color="onHero" />
      </View>
    </Touchable>
  );
}

/** The total under the other rule set, when it differs. One tap switches to that rule set. */
function RulesComparison({ rules }: { rules: ScoringRules }): ReactElement | null {
  const { colors } = useTheme();
  const tryDispatch = useTryDispatch();
  const currentTotal = useAppSelector(selectProgramScore).score;
  const otherTotal = useAppSelector((state) => selectScoreByRules(state, rules)).score;
  if (otherTotal.equals(currentTotal)) return null;
  const comparisonText = `${SCORING_RULES_TEXT[rules].name}: ${formatScore(otherTotal)}`;

  return (
    <Touchable
      aria-label={`Switch to ${comparisonText}`}
      onPress={() => tryDispatch(setScoringRules(rules))}
      style={[styles.comparison, { backgroundColor: colors.heroChip }]}
    >
      <Text variant="control" weight="medium" color="onHero" style={layoutStyles.fill}>
        {comparisonText}
      </Text>
      <Icon name="swap-horizontal" size={16} color="onHero" />
      <Text variant="control" color="onHero">
        Switch
      </Text>
    </Touchable>
  );
}

export function TotalCard({ isCompact, onOpenRules }: TotalCardProps): ReactElement {
  const rules = useAppSelector((state) => selectProgram(state).scoringRules);
  const { score, baseValue, goePoints, missingValueCount } = useAppSelector(selectProgramScore);
  const totalText = formatScore(score);

  return (
    <HeroCard style={styles.card}>
      <View style={[styles.figures, isCompact && styles.compactFigures]}>
        <View accessible role="summary" aria-label={`Total element score ${totalText}`} style={layoutStyles.fill}>
          {!isCompact && (
            <Text variant="secondary" color="onHero">
              Total element score
            </Text>
          )}
          <Text
            variant={isCompact ? 'title' : 'heroFigure'}
            color="onHero"
            isFigure
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_TOTAL_FONT_SCALE}
          >
            {totalText}
          </Text>
        </View>
        <View style={styles.subtotals}>
          {!isCompact && <Subtotal label="Base" valueText={formatScore(baseValue)} />}
          {!isCompact && <Subtotal label="GOE" valueText={formatSignedScore(goePoints)} />}
          <RulesChip rules={rules} onPress={onOpenRules} />
        </View>
      </View>
      {!isCompact && missingValueCount > 0 && (
        <View style={styles.missingValues}>
          <Icon name="alert-circle-outline" size={16} color="onHero" />
          <Text variant="secondary" weight="medium" color="onHero" style={layoutStyles.fill}>
            {formatCount(missingValueCount, 'element has', 'elements have')} no value yet
          </Text>
        </View>
      )}
      {!isCompact && <RulesComparison rules={rules === 'isu' ? 'simple' : 'isu'} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: 18, paddingVertical: 14 },
  compactFigures: { paddingVertical: 10 },
  subtotals: { alignItems: 'flex-end', gap: spacing.xs },
  chipTarget: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginVertical: (CHIP_HEIGHT - MIN_TOUCH_SIZE) / 2,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
  },
  missingValues: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -spacing.xs,
    paddingHorizontal: 18,
    paddingBottom: spacing.md,
  },
  comparison: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 18,
    paddingVertical: spacing.xs,
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
  },
});

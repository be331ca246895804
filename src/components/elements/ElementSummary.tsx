import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { catalog } from '../../data/catalog';
import { formatElement, formatEntry } from '../../domain/notation/formatElement';
import type { ProgramElement } from '../../domain/program/types';
import { formatScore, formatSignedScore } from '../../domain/scoring/formatScore';
import type { Score } from '../../domain/scoring/types';
import { selectElementScore } from '../../state/elementSelectors';
import { useAppSelector } from '../../state/hooks';
import { selectProgramScore } from '../../state/scoreSelectors';
import { radii, spacing } from '../../theme/tokens';
import { TypeTile } from '../catalog/TypeTile';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import type { ElementSectionProps } from './elementSectionProps';
import { getSignColor } from './getSignColor';

/** Formats "3.80 + 0.76" or "3.80 − 0.38". */
function formatBreakdown({ baseValue, goePoints }: Score): string {
  return `${formatScore(baseValue)} ${goePoints.lessThan(0) ? '−' : '+'} ${formatScore(goePoints.abs())}`;
}

/** The program's total with its change since the sheet opened, under the score of the element's group if it has one. */
function Totals({ members }: { members: ProgramElement[] }): ReactElement {
  const { colors } = useTheme();
  const { score, entryScores } = useAppSelector(selectProgramScore);
  const [initialScore] = useState(score);
  const change = score.minus(initialScore);
  const groupScore = members.length > 1 ? entryScores.get(members[0].id) : undefined;

  return (
    <View style={[styles.totals, { backgroundColor: colors.primaryContainer }]}>
      {groupScore && (
        <View accessible style={layoutStyles.row}>
          <Text variant="control" weight="medium" color="secondaryText" style={layoutStyles.fill}>
            {formatEntry(catalog, members)}
          </Text>
          <Text variant="control" color="secondaryText" isFigure>
            {formatScore(groupScore.score)}
          </Text>
        </View>
      )}
      <View accessible aria-live="polite" aria-label={`Program total ${formatScore(score)}`} style={layoutStyles.row}>
        <Text variant="control" weight="medium" style={layoutStyles.fill}>
          Program total
        </Text>
        {!change.isZero() && (
          <Text variant="control" weight="bold" color={getSignColor(change.toNumber())} isFigure>
            {formatSignedScore(change)}
          </Text>
        )}
        <Text variant="cardTitle" weight="bold" isFigure>
          {formatScore(score)}
        </Text>
      </View>
    </View>
  );
}

export function ElementSummary(props: ElementSectionProps & { members: ProgramElement[] }): ReactElement {
  const { element, code, members } = props;
  const score = useAppSelector((state) => selectElementScore(state, element.id));

  return (
    <>
      <View style={layoutStyles.row}>
        <TypeTile type={code.type} />
        <View style={layoutStyles.fill}>
          <Text variant="title" role="heading" numberOfLines={1} adjustsFontSizeToFit style={styles.notation}>
            {formatElement(catalog, element)}
          </Text>
          <Text variant="secondary">{code.description}</Text>
        </View>
        {score && !score.isValueMissing && (
          <View accessible aria-label={`Element score ${formatScore(score.score)}`} style={styles.figures}>
            <Text variant="title" color="primary" isFigure>
              {formatScore(score.score)}
            </Text>
            <Text variant="secondary" isFigure>
              {formatBreakdown(score)}
            </Text>
          </View>
        )}
      </View>
      {score && <Totals members={members} />}
    </>
  );
}

const styles = StyleSheet.create({
  notation: { fontSize: 19, lineHeight: 25 },
  figures: { alignItems: 'flex-end' },
  totals: { gap: 2, paddingHorizontal: 14, paddingVertical: spacing.sm + 1, borderRadius: radii.input },
});

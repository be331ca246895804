import { parseISO } from 'date-fns';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatEditDate } from '../../domain/program/formatEditDate';
import { DISCIPLINE_LABELS, TIMING_MODE_LABELS } from '../../domain/program/labels';
import type { ProgramDetails } from '../../domain/program/types';
import { useProgramSummary } from '../../hooks/programs/useProgramSummary';
import { spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { layoutStyles } from '../common/layoutStyles';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { RinkFigure } from '../pattern/RinkFigure';

interface ProgramCardProps {
  program: ProgramDetails;
  /** Local calendar date, yyyy-MM-dd. */
  today: string;
  thumbnailWidth: number;
  onOpen(programId: string): void;
  onShowMenu(program: ProgramDetails): void;
}

export const ProgramCard = memo(function ProgramCard(props: ProgramCardProps): ReactElement {
  const { program, today, thumbnailWidth, onOpen, onShowMenu } = props;
  const { id, name, discipline, timingMode, scoringRules, updatedAt } = program;
  const { outlines, total, contentLabel } = useProgramSummary(id, scoringRules);
  const summary = `${contentLabel} · edited ${formatEditDate(parseISO(updatedAt), parseISO(today))}`;

  return (
    <Card isFlush>
      <Touchable
        aria-label={`Open ${name}`}
        accessibilityHint={`${DISCIPLINE_LABELS[discipline]}, ${TIMING_MODE_LABELS[timingMode]}, score ${total}, ${summary}`}
        onPress={() => onOpen(id)}
        onLongPress={() => onShowMenu(program)}
        style={styles.content}
      >
        <View style={[layoutStyles.row, styles.topAligned]}>
          <View style={layoutStyles.fill}>
            <Text variant="cardTitle" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="secondary">{summary}</Text>
          </View>
          <View style={styles.score}>
            <Text variant="title" color="primary" isFigure>
              {total}
            </Text>
            {scoringRules === 'isu' && (
              <Text variant="caption" color="secondaryText">
                ISU
              </Text>
            )}
          </View>
        </View>
        <View style={[layoutStyles.row, styles.topAligned]}>
          <RinkFigure strokes={outlines} width={thumbnailWidth} />
          <View style={styles.tags}>
            <Tag label={DISCIPLINE_LABELS[discipline]} />
            <Tag
              label={TIMING_MODE_LABELS[timingMode]}
              icon={timingMode === 'time' ? 'musical-notes' : 'pulse'}
              tone="neutral"
            />
          </View>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label={`More options for ${name}`}
        color="secondaryText"
        onPress={() => onShowMenu(program)}
        style={styles.menuButton}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  topAligned: { alignItems: 'flex-start' },
  score: { alignItems: 'flex-end' },
  tags: { flex: 1, alignItems: 'flex-start', gap: 6, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  menuButton: { position: 'absolute', right: spacing.xs, bottom: 0 },
});

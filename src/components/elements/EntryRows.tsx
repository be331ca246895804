import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { GROUP_KIND_LABELS } from '../../domain/program/labels';
import { formatScore } from '../../domain/scoring/formatScore';
import { type EntryOutline, selectElement } from '../../state/elementSelectors';
import { useAppSelector } from '../../state/hooks';
import { selectProgramScore } from '../../state/scoreSelectors';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { DragHandle } from './DragHandle';
import { ElementRow } from './ElementRow';
import type { RowHeights } from './rowHeights';

interface EntryRowsProps {
  entry: EntryOutline;
  index: number;
  heights: RowHeights;
  isHighlighted: boolean;
  isDragged: boolean;
  onDragStart(): void;
  onDragCancel(entryId: string): void;
  onMove(entryId: string, targetIndex: number): void;
  onOpenElement(elementId: string): void;
}

function GroupHeader({ entryId, height }: { entryId: string; height: number }): ReactElement | null {
  const { colors } = useTheme();
  const groupKind = useAppSelector((state) => selectElement(state, entryId)?.groupKind);
  const entryScore = useAppSelector((state) => selectProgramScore(state).entryScores.get(entryId));
  if (!groupKind || !entryScore) return null;
  const scoreText = formatScore(entryScore.score);

  return (
    <View
      accessible
      aria-label={`${GROUP_KIND_LABELS[groupKind]}, ${scoreText}`}
      style={[styles.groupHeader, { height, backgroundColor: colors.primaryContainer }]}
    >
      <Icon name="link" size={15} color="primary" />
      <Text variant="caption" color="primary" numberOfLines={1} style={layoutStyles.fill}>
        {GROUP_KIND_LABELS[groupKind]}
      </Text>
      <Text variant="caption" color="primary" isFigure>
        {scoreText}
      </Text>
    </View>
  );
}

/** One item of the draggable list: an element's row, or a group's header and rows, which move together. */
export const EntryRows = memo(function EntryRows(props: EntryRowsProps): ReactElement {
  const { entry, index, heights, isHighlighted, isDragged, onDragStart, onDragCancel, onMove, onOpenElement } = props;
  const { colors, accentShadow } = useTheme();
  const isGroup = entry.memberIds.length > 1;

  const dragHandle = (
    <DragHandle
      label={`Reorder element ${entry.number}`}
      isDragged={isDragged}
      onDragStart={onDragStart}
      onDragCancel={() => onDragCancel(entry.id)}
      onStep={(indexChange) => onMove(entry.id, index + indexChange)}
    />
  );

  return (
    <View
      style={[{ backgroundColor: isHighlighted ? colors.primaryContainer : colors.surface }, isDragged && accentShadow]}
    >
      {isGroup && <GroupHeader entryId={entry.id} height={heights.groupHeader} />}
      {entry.memberIds.map((elementId, memberIndex) => (
        <ElementRow
          key={elementId}
          elementId={elementId}
          entryNumber={entry.number}
          isFirstMember={memberIndex === 0}
          isHighlighted={isHighlighted}
          hasDivider={isGroup ? memberIndex > 0 : index > 0}
          height={heights.element}
          dragHandle={memberIndex === 0 && dragHandle}
          onPress={onOpenElement}
        />
      ))}
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  groupHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.lg,
    paddingRight: MIN_TOUCH_SIZE,
  },
});

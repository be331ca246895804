import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { catalog } from '../../data/catalog';
import { describeElement } from '../../domain/elements/describeElement';
import { formatGoe, formatScore } from '../../domain/scoring/formatScore';
import type { ElementScore } from '../../domain/scoring/types';
import { selectProgram } from '../../state/editorSelectors';
import { selectDisplayedGoe, selectElement, selectElementScore } from '../../state/elementSelectors';
import { useAppSelector } from '../../state/hooks';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { NUMBER_BADGE_SIZE, NumberBadge } from '../common/NumberBadge';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { getSignColor } from './getSignColor';

/** A longer title, such as `SyTwW4+SyTwM3`, takes smaller type to fit a 320-point screen. */
const MAX_LARGE_TITLE_LENGTH = 12;

interface ElementRowProps {
  elementId: string;
  entryNumber: number;
  /** The first member shows the entry's number. */
  isFirstMember: boolean;
  isHighlighted: boolean;
  hasDivider: boolean;
  height: number;
  dragHandle: ReactNode;
  onPress(elementId: string): void;
}

function RowFigures({ score, goe }: { score: ElementScore; goe: number }): ReactElement {
  if (score.isValueMissing) return <Tag label="Add value" tone="warning" />;
  return (
    <>
      <Text variant="control" color={getSignColor(goe)} isFigure>
        {formatGoe(goe)}
      </Text>
      <Text variant="row" weight="bold" isFigure style={styles.score}>
        {formatScore(score.score)}
      </Text>
    </>
  );
}

/** Subscribes to its own element and score, so an edit of another element does not render it. */
export function ElementRow(props: ElementRowProps): ReactElement | null {
  const { elementId, entryNumber, isFirstMember, isHighlighted, hasDivider, height, dragHandle, onPress } = props;
  const { colors } = useTheme();
  const discipline = useAppSelector((state) => selectProgram(state).discipline);
  const element = useAppSelector((state) => selectElement(state, elementId));
  const score = useAppSelector((state) => selectElementScore(state, elementId));
  const goe = useAppSelector((state) => selectDisplayedGoe(state, elementId));
  if (!element) return null;
  const { title, tag, valueSource, name, spokenText } = describeElement(catalog, element, discipline, score, goe);

  return (
    <View style={[styles.row, { height, borderColor: colors.border }, hasDivider && styles.dividedRow]}>
      <Touchable
        aria-label={`${entryNumber}. ${spokenText}`}
        aria-selected={isHighlighted}
        onPress={() => onPress(elementId)}
        style={styles.content}
      >
        <View style={styles.number}>
          {isFirstMember && <NumberBadge number={entryNumber} isHighlighted={isHighlighted} />}
        </View>
        <View style={layoutStyles.fill}>
          <View style={styles.titleRow}>
            <Text
              variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'control' : 'row'}
              weight="semibold"
              numberOfLines={1}
              adjustsFontSizeToFit
              minimumFontScale={0.7}
              style={styles.title}
            >
              {title}
            </Text>
            {tag !== null && <Tag label={tag} tone={isHighlighted ? 'neutral' : 'primary'} />}
            {element.note !== '' && <Icon name="document-text-outline" size={14} color="secondaryText" />}
          </View>
          <Text variant="secondary" numberOfLines={1}>
            {valueSource !== null && (
              <Text variant="secondary" weight="semibold" color="warning">{`${valueSource} · `}</Text>
            )}
            {name}
          </Text>
        </View>
        {score && <RowFigures score={score} goe={goe} />}
      </Touchable>
      <View style={styles.handleSlot}>{dragHandle}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  dividedRow: { borderTopWidth: 1 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.md },
  number: { minWidth: NUMBER_BADGE_SIZE },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  score: { minWidth: 40, textAlign: 'right' },
  handleSlot: { width: MIN_TOUCH_SIZE },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { formatDate } from '../../domain/log/calendar';
import { createExcerpt } from '../../domain/log/search';
import { radii, spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface HistoryCardProps {
  label: string;
  date: string;
  /** Puts the month on the date tile in place of the weekday. */
  showsMonth?: boolean;
  /** A note to quote, with `terms` highlighted. */
  matchingNote: string | null;
  terms: string[];
  onPress(): void;
  children: ReactNode;
}

/** A dated record in the history list. */
export function HistoryCard(props: HistoryCardProps): ReactElement {
  const { label, date, showsMonth, matchingNote, terms, onPress, children } = props;
  const { colors } = useTheme();

  return (
    <Touchable aria-label={label} accessibilityHint={matchingNote ?? undefined} onPress={onPress}>
      <Card style={styles.card}>
        <View style={layoutStyles.row}>
          <IconTile size={48}>
            <Text variant="section" color="primary" style={styles.tileCaption}>
              {formatDate(date, showsMonth ? 'MMM' : 'EEE')}
            </Text>
            <Text variant="cardTitle" weight="bold" color="primary" isFigure>
              {formatDate(date, 'd')}
            </Text>
          </IconTile>
          <View style={layoutStyles.fill}>{children}</View>
        </View>
        {matchingNote !== null && (
          <View style={[styles.note, { backgroundColor: colors.background }]}>
            <Text variant="secondary" numberOfLines={2}>
              {createExcerpt(matchingNote, terms).map(({ text, isMatch }, index) =>
                isMatch ? (
                  <Text key={index} variant="secondary" weight="semibold" color="primary">{`${text} `}</Text>
                ) : (
                  `${text} `
                ),
              )}
            </Text>
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingHorizontal: 14, paddingVertical: spacing.md },
  tileCaption: { fontSize: 11, lineHeight: 14, marginTop: 2 },
  note: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.input },
});

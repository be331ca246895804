import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { PARTNER_LABELS } from '../../domain/program/labels';
import type { Partner } from '../../domain/program/types';
import { TIMING_FLAG_LABELS, type TimingFlag } from '../../domain/timing/flags';
import { formatLength } from '../../domain/timing/formatTiming';
import { spacing } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { NumberBadge } from '../common/NumberBadge';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface TimingRowProps {
  entryId: string;
  number: number;
  code: string;
  partner: Partner;
  startText: string | null;
  lengthBeats: number | null;
  flag: TimingFlag | undefined;
  /** The replay is at this entry. */
  isCurrent: boolean;
  /** The Mark button or the keypad acts on this entry. */
  isNext: boolean;
  hasDivider: boolean;
  height: number;
  onPress(entryId: string): void;
}

export const TimingRow = memo(function TimingRow(props: TimingRowProps) {
  const { entryId, number, code, partner, startText, lengthBeats, flag, isCurrent, isNext } = props;
  const { colors } = useTheme();
  const partnerText = partner === 'both' ? null : PARTNER_LABELS[partner];
  const lengthText = lengthBeats === null ? null : formatLength(lengthBeats);
  const flagText = flag && TIMING_FLAG_LABELS[flag];
  const detailText = [partnerText, flagText ?? lengthText].filter(Boolean).join(' · ');
  const spokenParts = [`Timing of ${number}`, code, partnerText, startText ?? 'not timed', lengthText, flagText];

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      aria-selected={isCurrent}
      onPress={() => props.onPress(entryId)}
      style={[
        layoutStyles.row,
        styles.row,
        { height: props.height, borderColor: colors.border },
        props.hasDivider && styles.dividedRow,
        isCurrent && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <NumberBadge number={number} isHighlighted={isCurrent} />
      <View style={layoutStyles.fill}>
        <Text variant="row" weight="semibold" numberOfLines={1}>
          {code}
        </Text>
        {detailText !== '' && (
          <Text variant="secondary" color={flag ? 'warning' : 'secondaryText'} numberOfLines={1}>
            {detailText}
          </Text>
        )}
      </View>
      {flag && <Icon name="warning" size={16} color="warning" />}
      <View style={styles.start}>
        {isNext && (
          <Text variant="control" color="primary">
            Next
          </Text>
        )}
        {(startText !== null || !isNext) && (
          <Text variant="control" color={flag ? 'warning' : 'secondaryText'} isFigure>
            {startText ?? '–'}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.md, paddingRight: spacing.lg },
  dividedRow: { borderTopWidth: 1 },
  start: { alignItems: 'flex-end' },
});

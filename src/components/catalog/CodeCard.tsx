import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { VALUES_SEASON } from '../../data/catalog';
import { getDefaultLevel, usesCouplesValue } from '../../domain/catalog/codes';
import type { ElementCode } from '../../domain/catalog/types';
import { DISCIPLINE_LABELS } from '../../domain/program/labels';
import { type Discipline, DISCIPLINES } from '../../domain/program/types';
import { radii, spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { LevelValues } from './LevelValues';
import { TypeTile } from './TypeTile';

interface CodeCardProps {
  code: ElementCode;
  /** The discipline that the results are filtered to, or null for all. */
  discipline: Discipline | null;
  addedCount: number;
  /** Makes the card a button that adds the code. */
  onPick?(code: ElementCode): void;
}

function listValueNotes(code: ElementCode, discipline: Discipline | null): string[] {
  const notes = [
    code.isScored && code.season === null && 'No published value. You can set one in a program',
    code.partnerParts !== null && 'Values for each partner',
    discipline !== null && usesCouplesValue(code, discipline) && 'Couples value',
    code.season !== null && code.season !== VALUES_SEASON && `${code.season} season`,
  ];
  return notes.filter((note) => note !== false);
}

export const CodeCard = memo(function CodeCard({ code, discipline, addedCount, onPick }: CodeCardProps): ReactElement {
  const { colors } = useTheme();
  const hasLevelValues = code.season !== null && code.levels.length > 1;
  const singleValue = hasLevelValues ? undefined : code.baseValues[getDefaultLevel(code) ?? 'none'];
  const notes = listValueNotes(code, discipline);
  const showsDisciplines = discipline === null && code.disciplines.length < DISCIPLINES.length;

  const card = (
    <Card style={styles.card}>
      <View style={layoutStyles.row}>
        <TypeTile type={code.type} />
        <View style={layoutStyles.fill}>
          <View style={styles.titleRow}>
            <Text variant="cardTitle">{code.code}</Text>
            {addedCount > 0 && (
              <Tag tone="success" icon="checkmark" label={addedCount > 1 ? `Added ×${addedCount}` : 'Added'} />
            )}
            {showsDisciplines && (
              <Text variant="caption" weight="medium" color="secondaryText">
                {code.disciplines.map((name) => DISCIPLINE_LABELS[name]).join(' · ')}
              </Text>
            )}
          </View>
          <Text variant="secondary">{code.description}</Text>
        </View>
        {singleValue !== undefined && (
          <Text variant="cardTitle" isFigure aria-label={`Base value ${singleValue}`}>
            {singleValue}
          </Text>
        )}
        {onPick && (
          <View style={[styles.addIcon, { backgroundColor: colors.primaryContainer }]}>
            <Icon name="add" size={20} color="primary" />
          </View>
        )}
      </View>
      {hasLevelValues && <LevelValues code={code} />}
      {notes.length > 0 && (
        <Text variant="caption" weight="regular" color="secondaryText">
          {notes.join(' · ')}
        </Text>
      )}
    </Card>
  );

  if (!onPick) return card;
  return (
    <Touchable aria-label={`Add ${code.code}, ${code.description}`} onPress={() => onPick(code)}>
      {card}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  addIcon: { alignItems: 'center', justifyContent: 'center', width: 32, height: 32, borderRadius: radii.pill },
});

import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { catalog } from '../../data/catalog';
import { formatEntry } from '../../domain/notation/formatElement';
import type { ProgramEntry } from '../../domain/program/entries';
import { PARTNER_LABELS } from '../../domain/program/labels';
import { setLengthBeats } from '../../domain/timing/beats';
import { formatBeats, formatLength } from '../../domain/timing/formatTiming';
import { useEditProgram } from '../../hooks/programs/useEditProgram';
import { MIN_TOUCH_SIZE, radii } from '../../theme/tokens';
import { HeroCard } from '../common/HeroCard';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** The lengths that pattern dance charts use most. */
const ONE_ROW_LENGTHS = [0.5, 1, 1.5, 2, 3, 4, 6];
const TWO_ROW_LENGTHS = [...ONE_ROW_LENGTHS, 8];
const ONE_ROW_WIDTH = ONE_ROW_LENGTHS.length * MIN_TOUCH_SIZE;

/** Sets the length of `entry` in one tap. */
export function LengthKeypad({ entry }: { entry: ProgramEntry }): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const editProgram = useEditProgram();
  const [isNarrow, setIsNarrow] = useState(false);
  const stepName = entry.partner === 'both' ? 'Step' : `${PARTNER_LABELS[entry.partner]}’s step`;

  function enterLength(lengthBeats: number): void {
    haptics.tick();
    editProgram((program) => setLengthBeats(program, entry.id, lengthBeats));
  }

  return (
    <HeroCard style={styles.card}>
      <View accessible aria-live="polite" style={[layoutStyles.row, styles.titleRow]}>
        <Text variant="row" weight="semibold" color="onHero" numberOfLines={1} style={layoutStyles.fill}>
          Beats for {formatEntry(catalog, entry.members)}
        </Text>
        <Text variant="secondary" color="onHero">
          {stepName} {entry.number}
        </Text>
      </View>
      <View style={styles.keys} onLayout={({ nativeEvent }) => setIsNarrow(nativeEvent.layout.width < ONE_ROW_WIDTH)}>
        {(isNarrow ? TWO_ROW_LENGTHS : ONE_ROW_LENGTHS).map((lengthBeats) => (
          <Touchable
            key={lengthBeats}
            aria-label={formatLength(lengthBeats)}
            onPress={() => enterLength(lengthBeats)}
            style={[styles.target, isNarrow ? styles.quarterWidth : layoutStyles.fill]}
          >
            <View style={[styles.key, { backgroundColor: colors.heroChip }]}>
              <Text variant="cardTitle" color="onHero" maxFontSizeMultiplier={1.3}>
                {formatBeats(lengthBeats)}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: 6, paddingTop: 10 },
  titleRow: { paddingHorizontal: 10 },
  keys: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { height: MIN_TOUCH_SIZE + 2, padding: 2 },
  quarterWidth: { width: '25%' },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.input },
});

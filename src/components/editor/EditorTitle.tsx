import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISCIPLINE_LABELS, TIMING_MODE_LABELS } from '../../domain/program/labels';
import { formatScore } from '../../domain/scoring/formatScore';
import { useWindowLayout } from '../../hooks/common/useWindowLayout';
import { selectProgram } from '../../state/editorSelectors';
import { useAppSelector } from '../../state/hooks';
import { selectProgramScore } from '../../state/scoreSelectors';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

/** The program's name over its discipline and score. With three panes the score is on screen, so the mode shows. */
export function EditorTitle(): ReactElement {
  const { hasThreePanes } = useWindowLayout();
  const name = useAppSelector((state) => selectProgram(state).name);
  const discipline = useAppSelector((state) => selectProgram(state).discipline);
  const detailText = useAppSelector((state) =>
    hasThreePanes ? TIMING_MODE_LABELS[selectProgram(state).timingMode] : formatScore(selectProgramScore(state).score),
  );

  return (
    <View style={layoutStyles.fill}>
      <Text variant="cardTitle" role="heading" {...LINE_PROPS}>
        {name}
      </Text>
      <View accessible style={styles.subtitle}>
        <Text variant="secondary" {...LINE_PROPS} style={styles.discipline}>
          {DISCIPLINE_LABELS[discipline]}
        </Text>
        <Text variant="secondary" {...LINE_PROPS} style={styles.detail}>
          {`\u00a0· ${detailText}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  subtitle: { flexDirection: 'row' },
  discipline: { flexShrink: 1 },
  detail: { flexShrink: 0 },
});

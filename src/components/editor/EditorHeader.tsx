import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISCIPLINE_LABELS, TIMING_MODE_LABELS } from '../../domain/program/labels';
import type { Program } from '../../domain/program/types';
import { formatScore } from '../../domain/scoring/formatScore';
import { useWindowLayout } from '../../hooks/common/useWindowLayout';
import { useEditProgram } from '../../hooks/programs/useEditProgram';
import { selectProgram } from '../../state/editorSelectors';
import { redoEdit, undoEdit } from '../../state/editorThunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectProgramScore } from '../../state/scoreSelectors';
import { spacing } from '../../theme/tokens';
import { HeaderBar } from '../common/HeaderBar';
import { IconButton } from '../common/IconButton';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { ProgramMenu } from '../programs/ProgramMenu';
import { ShareProgramSheet } from '../sharing/ShareProgramSheet';

interface EditorHeaderProps {
  /** The pane tabs. A window with three panes shows none. */
  tabs: ReactNode;
  onShowHelp(): void;
}

export function EditorHeader({ tabs, onShowHelp }: EditorHeaderProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const editProgram = useEditProgram();
  const { hasThreePanes, isShort } = useWindowLayout();
  const program = useAppSelector(selectProgram);
  const total = useAppSelector((state) => formatScore(selectProgramScore(state).score));
  const canUndo = useAppSelector((state) => state.editor.undoStack.length > 0);
  const canRedo = useAppSelector((state) => state.editor.redoStack.length > 0);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [sharedProgram, setSharedProgram] = useState<Program | null>(null);

  return (
    <HeaderBar>
      <View style={[styles.row, isShort && styles.shortRow]}>
        <IconButton icon="chevron-back" iconSize={24} label="Back" color="primary" onPress={navigation.goBack} />
        <View style={layoutStyles.fill}>
          <Text variant="cardTitle" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {program.name}
          </Text>
          <Text variant="secondary" numberOfLines={1} ellipsizeMode="head" maxFontSizeMultiplier={1.3}>
            {DISCIPLINE_LABELS[program.discipline]} · {hasThreePanes ? TIMING_MODE_LABELS[program.timingMode] : total}
          </Text>
        </View>
        {isShort && <View style={styles.inlineTabs}>{tabs}</View>}
        <IconButton icon="arrow-undo-outline" label="Undo" disabled={!canUndo} onPress={() => dispatch(undoEdit())} />
        <IconButton icon="arrow-redo-outline" label="Redo" disabled={!canRedo} onPress={() => dispatch(redoEdit())} />
        {hasThreePanes ? (
          <IconButton icon="share-outline" label="Share program" onPress={() => setSharedProgram(program)} />
        ) : (
          <IconButton icon="help-circle-outline" iconSize={24} label="Help" onPress={onShowHelp} />
        )}
        <IconButton icon="ellipsis-horizontal" label="Program options" onPress={() => setIsMenuVisible(true)} />
      </View>
      {!hasThreePanes && !isShort && tabs}
      <ProgramMenu
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        program={program}
        getProgram={() => program}
        onRename={(name) => editProgram((current) => ({ ...current, name }))}
        onDeleted={navigation.goBack}
      />
      <ShareProgramSheet program={sharedProgram} onClose={() => setSharedProgram(null)} />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 54, paddingHorizontal: spacing.xs },
  shortRow: { minHeight: 44 },
  inlineTabs: { flex: 1.5, alignSelf: 'flex-end' },
});

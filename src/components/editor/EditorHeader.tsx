import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Program } from '../../domain/program/types';
import { useWindowLayout } from '../../hooks/common/useWindowLayout';
import { useEditProgram } from '../../hooks/programs/useEditProgram';
import { selectProgram } from '../../state/editorSelectors';
import { redoEdit, undoEdit } from '../../state/editorThunks';
import { useAppDispatch, useAppSelector, useAppStore } from '../../state/hooks';
import { spacing } from '../../theme/tokens';
import { HeaderBar } from '../common/HeaderBar';
import { IconButton } from '../common/IconButton';
import { layoutStyles } from '../common/layoutStyles';
import { ProgramMenu } from '../programs/ProgramMenu';
import { ShareProgramSheet } from '../sharing/ShareProgramSheet';
import { EditorTitle } from './EditorTitle';

/** At a font scale of 1, the least width at which five buttons leave room for the title. */
const MIN_REGULAR_WIDTH = 360;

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
  const { width, fontScale } = useWindowDimensions();
  const store = useAppStore();
  const id = useAppSelector((state) => selectProgram(state).id);
  const name = useAppSelector((state) => selectProgram(state).name);
  const canUndo = useAppSelector((state) => state.editor.undoStack.length > 0);
  const canRedo = useAppSelector((state) => state.editor.redoStack.length > 0);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [sharedProgram, setSharedProgram] = useState<Program | null>(null);

  const getProgram = (): Program => selectProgram(store.getState());
  const hasTabRow = !hasThreePanes && !isShort;
  const isHelpInTabRow = hasTabRow && width < MIN_REGULAR_WIDTH * fontScale;
  const helpButton = <IconButton icon="help-circle-outline" iconSize={24} label="Help" onPress={onShowHelp} />;

  return (
    <HeaderBar>
      <View style={[styles.row, isShort && styles.shortRow]}>
        <IconButton icon="chevron-back" iconSize={24} label="Back" color="primary" onPress={navigation.goBack} />
        <EditorTitle />
        {isShort && <View style={styles.inlineTabs}>{tabs}</View>}
        <IconButton icon="arrow-undo-outline" label="Undo" disabled={!canUndo} onPress={() => dispatch(undoEdit())} />
        <IconButton icon="arrow-redo-outline" label="Redo" disabled={!canRedo} onPress={() => dispatch(redoEdit())} />
        {hasThreePanes && (
          <IconButton icon="share-outline" label="Share program" onPress={() => setSharedProgram(getProgram())} />
        )}
        {!hasThreePanes && !isHelpInTabRow && helpButton}
        <IconButton icon="ellipsis-horizontal" label="Program options" onPress={() => setIsMenuVisible(true)} />
      </View>
      {hasTabRow && (
        <View style={[styles.tabRow, isHelpInTabRow && styles.tabRowWithHelp]}>
          <View style={layoutStyles.fill}>{tabs}</View>
          {isHelpInTabRow && helpButton}
        </View>
      )}
      <ProgramMenu
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        program={{ id, name }}
        getProgram={getProgram}
        onRename={(nextName) => editProgram((program) => ({ ...program, name: nextName }))}
        onDeleted={navigation.goBack}
      />
      <ShareProgramSheet program={sharedProgram} onClose={() => setSharedProgram(null)} />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 54, paddingHorizontal: spacing.xs },
  shortRow: { minHeight: 44 },
  tabRow: { flexDirection: 'row', alignItems: 'flex-end' },
  tabRowWithHelp: { paddingRight: spacing.xs },
  inlineTabs: { flex: 1.5, alignSelf: 'flex-end' },
});

import { type ReactElement, useCallback, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import type { ProgramDetails } from '../../domain/program/types';
import { useMessages } from '../../hooks/common/useMessages';
import { useToday } from '../../hooks/common/useToday';
import { useOpenEditor } from '../../hooks/programs/useOpenEditor';
import { useAppDispatch } from '../../state/hooks';
import { readStoredProgram, renameProgram } from '../../state/programThunks';
import { spacing } from '../../theme/tokens';
import { CardSeparator } from '../common/CardSeparator';
import { EmptyState } from '../common/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '../common/FloatingButton';
import { Illustration } from '../common/Illustration';
import { layoutStyles } from '../common/layoutStyles';
import { SearchField } from '../common/SearchField';
import { ProgramCard } from './ProgramCard';
import { ProgramMenu } from './ProgramMenu';

const MAX_THUMBNAIL_WIDTH = 240;
/** The gutters, the card's padding and the column of tags. */
const WIDTH_BESIDE_THUMBNAIL = 204;

interface ProgramListProps {
  programs: ProgramDetails[];
  query: string;
  onChangeQuery(query: string): void;
}

export function ProgramList({ programs, query, onChangeQuery }: ProgramListProps): ReactElement {
  const dispatch = useAppDispatch();
  const { tryAction } = useMessages();
  const openEditor = useOpenEditor();
  const today = useToday();
  const { width, height } = useWindowDimensions();
  const thumbnailWidth = Math.min(MAX_THUMBNAIL_WIDTH, Math.min(width, height) - WIDTH_BESIDE_THUMBNAIL);
  const [menu, setMenu] = useState<{ program: ProgramDetails; isVisible: boolean } | null>(null);
  const showMenu = useCallback((program: ProgramDetails) => setMenu({ program, isVisible: true }), []);

  return (
    <>
      <FlatList
        data={programs}
        keyExtractor={(program) => program.id}
        renderItem={({ item }) => (
          <ProgramCard
            program={item}
            today={today}
            thumbnailWidth={thumbnailWidth}
            onOpen={openEditor}
            onShowMenu={showMenu}
          />
        )}
        ListHeaderComponent={<SearchField label="Search programs" value={query} onChangeText={onChangeQuery} />}
        ListEmptyComponent={
          <EmptyState
            illustration={<Illustration icon="search-outline" />}
            title="No programs found"
            message={`No program has “${query.trim()}” in its name.`}
            action={{ label: 'Show all programs', onPress: () => onChangeQuery('') }}
          />
        }
        initialNumToRender={5}
        maxToRenderPerBatch={3}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[layoutStyles.column, styles.content]}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponentStyle={styles.header}
      />
      {menu && (
        <ProgramMenu
          {...menu}
          onClose={() => setMenu({ ...menu, isVisible: false })}
          getProgram={() => dispatch(readStoredProgram(menu.program.id))}
          onRename={(name) => tryAction(() => dispatch(renameProgram(menu.program.id, name)))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { marginBottom: spacing.md },
});

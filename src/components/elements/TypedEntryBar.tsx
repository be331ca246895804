import { type ReactElement, useMemo, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { catalog } from '../../data/catalog';
import { type CodeSuggestion, suggestCodes } from '../../domain/notation/suggestCodes';
import type { Discipline } from '../../domain/program/types';
import { useTypedCodes } from '../../hooks/elements/useTypedCodes';
import { selectPartnerView, selectProgram } from '../../state/editorSelectors';
import { useAppSelector } from '../../state/hooks';
import { radii, spacing } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { layoutStyles } from '../common/layoutStyles';
import { TextField } from '../common/TextField';
import { CodeSuggestions } from './CodeSuggestions';

const EXAMPLE_CODES: Record<Discipline, string> = {
  single: '3Lz+3T',
  pairs: '3Tw2 3STh',
  couples_dance: 'LFO RFI-Pr',
  solo_dance_uk: 'LFO RFI-Pr',
};

export function TypedEntryBar({ onOpenPicker }: { onOpenPicker(): void }): ReactElement {
  const { colors } = useTheme();
  const discipline = useAppSelector((state) => selectProgram(state).discipline);
  const partnerView = useAppSelector(selectPartnerView);
  const { text, error, changeText, submitText } = useTypedCodes();
  const inputRef = useRef<TextInput>(null);
  const suggestions = useMemo(() => suggestCodes(catalog, text, discipline), [text, discipline]);
  const hasText = text.trim() !== '';

  // A scored code may go on with a level, a call or "+"; a step is complete, so the next can follow at once.
  function applySuggestion({ code, completedText }: CodeSuggestion): void {
    changeText(code.isScored ? completedText : `${completedText} `);
    inputRef.current?.focus();
  }

  const clearButton = (
    <IconButton
      icon="close-circle"
      iconSize={18}
      color="secondaryText"
      label="Clear typed codes"
      onPress={() => changeText('')}
      style={styles.clearButton}
    />
  );

  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <View style={[layoutStyles.column, styles.content]}>
        {suggestions.length > 0 && error === undefined && (
          <CodeSuggestions suggestions={suggestions} onPick={applySuggestion} />
        )}
        <View style={styles.fieldRow}>
          <TextField
            ref={inputRef}
            label="Type codes"
            isLabelHidden
            placeholder={
              partnerView === 'both'
                ? `Type codes, like ${EXAMPLE_CODES[discipline]}`
                : `Type the ${partnerView}’s steps`
            }
            value={text}
            error={error}
            onChangeText={changeText}
            onSubmitEditing={submitText}
            submitBehavior="submit"
            returnKeyType="done"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            disableFullscreenUI
            trailing={hasText && clearButton}
            style={layoutStyles.fill}
            boxStyle={{ backgroundColor: colors.background }}
          />
          <IconButton
            variant="filled"
            icon={hasText ? 'arrow-up' : 'add'}
            iconSize={24}
            label={hasText ? 'Add typed codes' : 'Add from the code finder'}
            onPress={hasText ? submitText : onOpenPicker}
            style={styles.addButton}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  content: { gap: spacing.sm, paddingVertical: 10 },
  fieldRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 10, paddingHorizontal: spacing.lg },
  clearButton: { marginLeft: -spacing.sm, marginRight: -14 },
  addButton: { width: 48, height: 48, borderRadius: radii.button },
});

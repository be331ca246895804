import { type ReactElement, useMemo, useRef } from 'react';
import { Keyboard, StyleSheet, type TextInput, useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { catalog } from '../../data/catalog';
import { type CodeSuggestion, suggestCodes } from '../../domain/notation/suggestCodes';
import type { Discipline, Partner } from '../../domain/program/types';
import { useWindowLayout } from '../../hooks/common/useWindowLayout';
import { useTypedCodes } from '../../hooks/elements/useTypedCodes';
import { selectPartnerView, selectProgram } from '../../state/editorSelectors';
import { useAppSelector } from '../../state/hooks';
import { radii, spacing } from '../../theme/tokens';
import { ClearButton } from '../common/ClearButton';
import { IconButton } from '../common/IconButton';
import { layoutStyles } from '../common/layoutStyles';
import { TextField } from '../common/TextField';
import { CodeSuggestions } from './CodeSuggestions';

const MAX_SINGLE_LINE_LENGTH = 18;
const MAX_LINE_COUNT = 3;
/** With larger type, the full placeholder wraps out of the field on a 320-point screen. */
const MAX_FULL_PLACEHOLDER_FONT_SCALE = 1.1;

const EXAMPLE_CODES: Record<Discipline, string> = {
  single: '3Lz+3T',
  pairs: '3Tw2',
  couples_dance: 'LFO RFI',
  solo_dance_uk: 'LFO RFI',
};

function getPlaceholder(discipline: Discipline, partnerView: Partner, fontScale: number): string {
  if (fontScale > MAX_FULL_PLACEHOLDER_FONT_SCALE) return 'Type codes';
  return partnerView === 'both' ? `Type codes, like ${EXAMPLE_CODES[discipline]}` : `Type the ${partnerView}’s steps`;
}

export function TypedEntryBar({ onOpenPicker }: { onOpenPicker(): void }): ReactElement {
  const { colors } = useTheme();
  const { isShort } = useWindowLayout();
  const { fontScale } = useWindowDimensions();
  const discipline = useAppSelector((state) => selectProgram(state).discipline);
  const partnerView = useAppSelector(selectPartnerView);
  const { text, error, changeText, submitText } = useTypedCodes();
  const inputRef = useRef<TextInput>(null);
  const suggestions = useMemo(() => suggestCodes(catalog, text, discipline), [text, discipline]);
  const hasText = text.trim() !== '';
  const isLong = text.length > MAX_SINGLE_LINE_LENGTH || text.includes('\n');

  // A scored code may go on with a level, a call or "+"; a step is complete, so the next can follow at once.
  function applySuggestion({ code, completedText }: CodeSuggestion): void {
    changeText(code.isScored ? completedText : `${completedText} `);
    inputRef.current?.focus();
  }

  const clearButton = (
    <ClearButton label="Clear typed codes" onPress={() => changeText('')} style={styles.clearButton} />
  );

  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <View style={[!isShort && layoutStyles.column, styles.content]}>
        {suggestions.length > 0 && error === undefined && (
          <CodeSuggestions suggestions={suggestions} onPick={applySuggestion} />
        )}
        <View style={styles.fieldRow}>
          <TextField
            ref={inputRef}
            label="Type codes"
            isLabelHidden
            placeholder={getPlaceholder(discipline, partnerView, fontScale)}
            value={text}
            error={error}
            onChangeText={changeText}
            onSubmitEditing={hasText ? submitText : Keyboard.dismiss}
            // A single-line field would drop the line breaks of a pasted chart or protocol. Return still submits.
            multiline
            numberOfLines={isLong && !isShort ? MAX_LINE_COUNT : 1}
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

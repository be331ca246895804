import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { CodeSuggestion } from '../../domain/notation/suggestCodes';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface CodeSuggestionsProps {
  suggestions: CodeSuggestion[];
  onPick(suggestion: CodeSuggestion): void;
}

export function CodeSuggestions({ suggestions, onPick }: CodeSuggestionsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.suggestions}
    >
      {suggestions.map((suggestion) => (
        <Touchable
          key={suggestion.code.id}
          aria-label={`Use ${suggestion.label}, ${suggestion.code.description}`}
          onPress={() => onPick(suggestion)}
          style={[styles.suggestion, { backgroundColor: colors.primaryContainer }]}
        >
          <Text variant="control" color="primary">
            {suggestion.label}
          </Text>
          <Text variant="caption" weight="regular" color="secondaryText" numberOfLines={1}>
            {suggestion.code.description}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: 6, paddingHorizontal: spacing.lg },
  suggestion: {
    maxWidth: 220,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
});

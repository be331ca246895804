import { memo, type ReactElement, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { dancePresets } from '../../data/dancePresets';
import type { DancePreset } from '../../domain/metronome/dancePreset';
import { spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { DancePresetRow } from './DancePresetRow';
import { DancePresetSheet } from './DancePresetSheet';

interface DancePresetCardProps {
  selectedName: string | undefined;
  /** Fills the parent and scrolls the rows. Otherwise the card takes its full height inside a scrolling page. */
  isScrollable: boolean;
  onSelect(preset: DancePreset): void;
}

export const DancePresetCard = memo(function DancePresetCard(props: DancePresetCardProps): ReactElement {
  const { selectedName, isScrollable, onSelect } = props;
  const [isSearching, setIsSearching] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const rowOffsets = useRef(new Map<string, number>());

  function scrollToRow(name: string): void {
    scrollRef.current?.scrollTo({ y: rowOffsets.current.get(name), animated: false });
  }

  function recordRowLayout(name: string, { nativeEvent: { layout } }: LayoutChangeEvent): void {
    // The offset leaves the previous row in view.
    rowOffsets.current.set(name, Math.max(0, layout.y - layout.height));
    if (name === selectedName) scrollToRow(name);
  }

  function selectSearchResult(preset: DancePreset): void {
    onSelect(preset);
    scrollToRow(preset.name);
  }

  const rows = dancePresets.map((preset, index) => (
    <View key={preset.name} onLayout={(event) => recordRowLayout(preset.name, event)}>
      <DancePresetRow
        preset={preset}
        isSelected={preset.name === selectedName}
        hasDivider={index > 0}
        onSelect={onSelect}
      />
    </View>
  ));

  return (
    <View style={isScrollable && layoutStyles.fill}>
      <View style={styles.header}>
        <Text variant="section" role="heading" style={layoutStyles.fill}>
          Dances
        </Text>
        <IconButton icon="search-outline" label="Find a dance" color="primary" onPress={() => setIsSearching(true)} />
      </View>
      <Card isFlush style={isScrollable && layoutStyles.fill}>
        {isScrollable ? (
          <ScrollView ref={scrollRef} nestedScrollEnabled>
            {rows}
          </ScrollView>
        ) : (
          rows
        )}
      </Card>
      <DancePresetSheet
        isVisible={isSearching}
        selectedName={selectedName}
        autoFocus
        onSelect={selectSearchResult}
        onClose={() => setIsSearching(false)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
});

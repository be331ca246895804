import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HelpTopic } from '../../data/help/helpTopic';
import { spacing } from '../../theme/tokens';
import { IconTile } from './IconTile';
import { layoutStyles } from './layoutStyles';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface HelpSheetProps {
  /** Null hides the sheet. */
  topic: HelpTopic | null;
  onClose(): void;
}

export function HelpSheet({ topic, onClose }: HelpSheetProps): ReactElement {
  return (
    <Sheet isVisible={topic !== null} onClose={onClose} title={`${topic?.title} help`}>
      {topic?.items.map(({ icon, title, text }) => (
        <View key={title} style={styles.item}>
          <IconTile icon={icon} size={36} />
          <View style={layoutStyles.fill}>
            <Text variant="row" weight="semibold">
              {title}
            </Text>
            <Text color="secondaryText">{text}</Text>
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, marginBottom: spacing.xs },
});

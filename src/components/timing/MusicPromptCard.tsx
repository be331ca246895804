import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReplay } from '../../context/ReplayContext';
import { MAX_MUSIC_MEGABYTES } from '../../domain/timing/limits';
import { selectProgram } from '../../state/editorSelectors';
import { useAppSelector } from '../../state/hooks';
import { spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';

/** Takes the place of the transport while a time-based program has nothing to play. */
export function MusicPromptCard({ onOpenSettings }: { onOpenSettings(): void }): ReactElement {
  const isUnavailable = useReplay().musicStatus === 'unavailable';
  const musicName = useAppSelector((state) => selectProgram(state).musicName);

  return (
    <Card style={[layoutStyles.row, styles.card]}>
      <IconTile icon={isUnavailable ? 'warning' : 'musical-notes'} tone={isUnavailable ? 'warning' : 'primary'} />
      <View aria-live="polite" style={layoutStyles.fill}>
        <Text variant="row" weight="semibold">
          {isUnavailable ? 'Music file unavailable' : 'No music yet'}
        </Text>
        <Text variant="secondary" numberOfLines={3}>
          {isUnavailable
            ? `Your marks are kept. Choose “${musicName}” again.`
            : `Choose a track of up to ${MAX_MUSIC_MEGABYTES} MB from your own library.`}
        </Text>
      </View>
      <IconButton
        icon="options-outline"
        iconSize={20}
        color="primary"
        label="Timing settings"
        onPress={onOpenSettings}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingRight: spacing.xs },
});

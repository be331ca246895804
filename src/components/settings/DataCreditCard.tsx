import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import type { Credit } from '../../data/credits';
import { useMessages } from '../../hooks/common/useMessages';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

export function DataCreditCard({ credit: { title, text, links } }: { credit: Credit }): ReactElement {
  const { showError } = useMessages();

  function openLink(url: string): void {
    Linking.openURL(url).catch((error) => showError(error, `No browser could open ${url}`));
  }

  return (
    <Card style={styles.card}>
      <Text variant="cardTitle">{title}</Text>
      <Text color="secondaryText">{text}</Text>
      {links.length > 0 && (
        <View style={styles.links}>
          {links.map(({ label, url }) => (
            <Button
              key={url}
              role="link"
              label={label}
              icon="open-outline"
              variant="tonal"
              isCompact
              onPress={() => openLink(url)}
              style={styles.link}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  link: { flexGrow: 1 },
});

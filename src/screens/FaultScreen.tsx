import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '../components/common/EmptyState';
import { Illustration } from '../components/common/Illustration';
import { layoutStyles } from '../components/common/layoutStyles';
import { Text } from '../components/common/Text';
import { useTheme } from '../context/ThemeContext';

const FAULTS = {
  database: {
    icon: 'file-tray-full-outline',
    title: 'Your data could not be opened',
    message: 'Nothing has been deleted. Check that your device has free space, then try again.',
  },
  newerDatabase: {
    icon: 'arrow-up-circle-outline',
    title: 'Update Rinktrace',
    message: 'Your data was saved by a newer version of the app. It is safe, and will open once you update.',
  },
  rendering: {
    icon: 'alert-circle-outline',
    title: 'Something went wrong',
    message: 'That screen could not be shown. Everything that you have saved is safe.',
  },
} as const;

interface FaultScreenProps {
  fault: keyof typeof FAULTS;
  /** The technical cause, for a bug report. */
  detail: string;
  onRetry(): void;
}

export function FaultScreen({ fault, detail, onRetry }: FaultScreenProps): ReactElement {
  const { colors } = useTheme();
  const { icon, title, message } = FAULTS[fault];
  return (
    <SafeAreaView style={[layoutStyles.fill, { backgroundColor: colors.background }]}>
      <ScrollView contentContainerStyle={layoutStyles.content}>
        <EmptyState
          illustration={<Illustration icon={icon} />}
          title={title}
          message={message}
          action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
        />
        <Text variant="secondary" selectable numberOfLines={4} style={styles.detail}>
          {detail}
        </Text>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  detail: { textAlign: 'center' },
});

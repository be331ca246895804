import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { layoutStyles } from '../components/common/layoutStyles';
import { ListRow } from '../components/common/ListRow';
import { TabScreen } from '../components/common/TabScreen';
import { AppearanceRow } from '../components/settings/AppearanceRow';
import { HelpGroup } from '../components/settings/HelpGroup';
import { NotificationsRow } from '../components/settings/NotificationsRow';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { TextSettingRow } from '../components/settings/TextSettingRow';
import { BLADE_INTERVAL_SETTING, CURRENCY_SETTING } from '../components/settings/textSettings';
import { BackupSection } from '../components/sharing/BackupSection';
import { spacing } from '../theme/tokens';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <TabScreen title="Settings">
      <ScrollView contentContainerStyle={[layoutStyles.content, styles.content]}>
        <SettingsGroup title="General">
          <AppearanceRow />
          <TextSettingRow setting={CURRENCY_SETTING} />
        </SettingsGroup>
        <SettingsGroup title="Blades">
          <TextSettingRow setting={BLADE_INTERVAL_SETTING} />
          <NotificationsRow />
        </SettingsGroup>
        <BackupSection />
        <HelpGroup />
        <SettingsGroup title="About">
          <ListRow
            icon="information-circle-outline"
            title="About Rinktrace"
            description="Version and data credits"
            onPress={() => navigation.navigate('About')}
          />
        </SettingsGroup>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});

import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '../components/common/Banner';
import { HeroCard } from '../components/common/HeroCard';
import { Section } from '../components/common/Section';
import { StackScreen } from '../components/common/StackScreen';
import { Text } from '../components/common/Text';
import { DataCreditCard } from '../components/settings/DataCreditCard';
import { CREDITS } from '../data/credits';
import { spacing } from '../theme/tokens';

export function AboutScreen(): ReactElement {
  return (
    <StackScreen title="About">
      <HeroCard style={styles.hero}>
        <Text variant="heroFigure" color="onHero">
          Rinktrace
        </Text>
        <Text variant="control" color="onHero">
          Version {Constants.expoConfig?.version}
        </Text>
        <Text color="onHero" style={styles.tagline}>
          Design programs, keep time and log your skating. It works offline, with no account, and your data stays on
          this device.
        </Text>
      </HeroCard>
      <Banner
        icon="information-circle-outline"
        title="Scores are a planning aid"
        message="Rinktrace is not endorsed by the ISU or any skating association. Check the current rules with your coach before you compete."
      />
      <Section title="Data credits">
        {CREDITS.map((credit) => (
          <DataCreditCard key={credit.title} credit={credit} />
        ))}
      </Section>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  hero: { padding: spacing.xl },
  tagline: { marginTop: spacing.md },
});

import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { Card } from '../common/Card';
import { Section } from '../common/Section';

/** The left edge of the text in a `ListRow` with an icon. */
const DIVIDER_INSET = 64;

interface SettingsGroupProps {
  title: string;
  children: ReactNode;
}

/** A titled card with a divider between its rows. */
export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Section title={title}>
      <Card isFlush>
        {Children.map(children, (row, index) => (
          <Fragment>
            {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, marginLeft: DIVIDER_INSET },
});

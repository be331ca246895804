import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Appearance } from '../../domain/settings/settings';
import { useMessages } from '../../hooks/common/useMessages';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { updateSettings } from '../../state/slices/settingsSlice';
import { spacing } from '../../theme/tokens';
import { ListRow } from '../common/ListRow';
import { type Option, SegmentedControl } from '../common/SegmentedControl';

const APPEARANCE_OPTIONS: Option<Appearance>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceRow(): ReactElement {
  const dispatch = useAppDispatch();
  const { tryAction } = useMessages();
  const appearance = useAppSelector((state) => state.settings.appearance);

  return (
    <>
      <ListRow icon="contrast-outline" title="Appearance" description="System follows your device" />
      <View style={styles.control}>
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={(value) => tryAction(() => dispatch(updateSettings({ appearance: value })))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: spacing.lg, paddingBottom: 14 },
});

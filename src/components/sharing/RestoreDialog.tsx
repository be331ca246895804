import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { RestorePlan } from '../../domain/sharing/restorePlan';
import { radii, spacing } from '../../theme/tokens';
import { Banner } from '../common/Banner';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';

interface RestoreDialogProps {
  plan: RestorePlan;
  onConfirm(): void;
  onCancel(): void;
}

function CountTable({ counts }: Pick<RestorePlan, 'counts'>): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.table, { backgroundColor: colors.background }]}>
      <View aria-hidden style={[styles.row, styles.headings]}>
        <Text variant="section" style={styles.count}>
          Now
        </Text>
        <Text variant="section" style={styles.count}>
          Backup
        </Text>
      </View>
      {counts.map(({ label, deviceCount, backupCount }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${deviceCount} now, ${backupCount} in the backup`}
          style={styles.row}
        >
          <Text style={layoutStyles.fill}>{label}</Text>
          <Text color="secondaryText" isFigure style={styles.count}>
            {deviceCount.toLocaleString('en-GB')}
          </Text>
          <Text weight="semibold" isFigure style={styles.count}>
            {backupCount.toLocaleString('en-GB')}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function RestoreDialog({ plan, onConfirm, onCancel }: RestoreDialogProps): ReactElement {
  const createdAt = format(new Date(plan.createdAt), "d MMM yyyy 'at' HH:mm");
  return (
    <ConfirmDialog
      title="Restore this backup?"
      message={`Made on ${createdAt}. It replaces your programs, log, blades and settings, and cannot be undone.`}
      confirmLabel="Replace"
      isDestructive
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <Banner
        tone="warning"
        icon="warning-outline"
        title="Later changes will be lost"
        message={plan.deletionNotice ?? undefined}
      />
      <CountTable counts={plan.counts} />
      <Text variant="secondary">
        Restored programs keep the music and pictures that they have on this device. {plan.mediaNotice}
      </Text>
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  table: { gap: 2, paddingHorizontal: 14, paddingVertical: 10, borderRadius: radii.button },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  headings: { justifyContent: 'flex-end' },
  count: { minWidth: '26%', textAlign: 'right' },
});

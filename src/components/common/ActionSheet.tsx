import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import type { LabelledAction } from './Banner';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetVisibility } from './Sheet';

export interface SheetAction extends LabelledAction {
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
}

interface ActionSheetProps extends SheetVisibility {
  title: string;
  actions: SheetAction[];
}

/** A menu. Choosing an action closes the sheet first. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View style={styles.rows}>
        {actions.map(({ label, icon, description, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            description={description}
            icon={icon}
            tone={isDestructive ? 'error' : 'primary'}
            accessory={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
});

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { selectPartnerView } from '../../state/editorSelectors';
import { useAppSelector } from '../../state/hooks';
import { EmptyState } from '../common/EmptyState';
import { Illustration } from '../common/Illustration';
import { layoutStyles } from '../common/layoutStyles';

interface NoElementsProps {
  hasIllustration: boolean;
  onOpenPicker(): void;
}

export function NoElements({ hasIllustration, onOpenPicker }: NoElementsProps): ReactElement {
  const partnerView = useAppSelector(selectPartnerView);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={layoutStyles.fill} contentContainerStyle={styles.content}>
      <EmptyState
        illustration={hasIllustration && <Illustration icon="list" />}
        title={partnerView === 'both' ? 'No elements yet' : `No steps for the ${partnerView} yet`}
        message="Pick them from the code finder, or type or paste a whole program below."
        action={{ label: 'Browse codes', icon: 'search', onPress: onOpenPicker }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});

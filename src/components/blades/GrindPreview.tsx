import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { GrindDetails } from '../../domain/blades/formSchemas';
import type { BladeSet, Grind } from '../../domain/log/types';
import { useWearPreview } from '../../hooks/blades/useWearPreview';
import { spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { BladeSetHeading } from './BladeSetHeading';
import { WearMeter } from './WearMeter';

interface GrindPreviewProps extends Omit<GrindDetails, 'note'> {
  bladeSet: BladeSet;
  /** Undefined for a new grind. */
  editedGrind: Grind | undefined;
}

/** Shows the set as it will be once the grind form is saved. */
export function GrindPreview({ bladeSet, editedGrind, ...details }: GrindPreviewProps): ReactElement {
  const wear = useWearPreview(bladeSet, editedGrind, details);
  return (
    <Card aria-live="polite" style={styles.card}>
      <BladeSetHeading wear={wear} subtitle="Once you save" />
      <WearMeter wear={wear} label="Wear once this grind is saved" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});

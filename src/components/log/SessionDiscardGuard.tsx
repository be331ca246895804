import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { SessionFormValues } from '../../domain/log/sessionFormValues';
import type { SessionFormControl } from '../../hooks/log/useSessionForm';
import { DiscardGuard } from '../common/DiscardGuard';

interface SessionDiscardGuardProps {
  control: SessionFormControl;
  baselineValues: SessionFormValues;
}

/** Watches the whole form, so that the screen itself does not render on each keystroke. */
export function SessionDiscardGuard({ control, baselineValues }: SessionDiscardGuardProps): ReactElement {
  const values = useWatch({ control });
  return (
    <DiscardGuard
      hasUnsavedChanges={!isEqual(values, baselineValues)}
      message="This session has changes that are not saved."
    />
  );
}

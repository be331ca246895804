import type { ComponentProps, ReactElement } from 'react';

import { useWindowLayout } from '../../hooks/common/useWindowLayout';
import { EmptyState } from '../common/EmptyState';
import type { IconName } from '../common/Icon';
import { Illustration } from '../common/Illustration';

interface LogEmptyStateProps extends Omit<ComponentProps<typeof EmptyState>, 'illustration'> {
  icon: IconName;
}

/** In a short window it omits the illustration, so that the action stays in view. */
export function LogEmptyState({ icon, ...emptyStateProps }: LogEmptyStateProps): ReactElement {
  const { isShort } = useWindowLayout();
  return <EmptyState {...emptyStateProps} illustration={!isShort && <Illustration icon={icon} />} />;
}

import type { ReactElement } from 'react';

import { TYPE_ABBREVIATIONS } from '../../domain/catalog/labels';
import type { ElementType } from '../../domain/catalog/types';
import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';

export function TypeTile({ type }: { type: ElementType }): ReactElement {
  return (
    <IconTile>
      <Text variant="control" color="primary" aria-hidden>
        {TYPE_ABBREVIATIONS[type]}
      </Text>
    </IconTile>
  );
}

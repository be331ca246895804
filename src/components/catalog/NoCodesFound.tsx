import type { ReactElement } from 'react';

import { catalog } from '../../data/catalog';
import { type CodeFilter, searchCodes } from '../../domain/catalog/searchCodes';
import { DISCIPLINE_LABELS } from '../../domain/program/labels';
import { useWindowLayout } from '../../hooks/common/useWindowLayout';
import type { LabelledAction } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';
import { Illustration } from '../common/Illustration';

interface NoCodesFoundProps {
  filter: CodeFilter;
  /** The filter with only the restrictions that the user cannot remove. */
  widestFilter: CodeFilter;
  onChangeFilter(filter: CodeFilter): void;
}

function hasMatches(filter: CodeFilter): boolean {
  return searchCodes(catalog, filter).length > 0;
}

function getEmptyStateProps(props: NoCodesFoundProps): { message: string; action: LabelledAction } {
  const { filter, widestFilter, onChangeFilter } = props;
  if (hasMatches(widestFilter)) {
    return {
      message: 'Your filters are hiding the codes that match.',
      action: { label: 'Show all matches', onPress: () => onChangeFilter(widestFilter) },
    };
  }

  const action = { label: 'Clear the search', onPress: () => onChangeFilter({ ...filter, query: '' }) };
  if (filter.discipline !== null && hasMatches({ ...widestFilter, discipline: null })) {
    return { message: `The codes that match are not used in ${DISCIPLINE_LABELS[filter.discipline]}.`, action };
  }
  return { message: 'Try a code such as 2A or LFO, or a name such as camel or mohawk.', action };
}

export function NoCodesFound(props: NoCodesFoundProps): ReactElement {
  const { isShort } = useWindowLayout();
  return (
    <EmptyState
      illustration={!isShort && <Illustration icon="search-outline" />}
      title="No codes found"
      {...getEmptyStateProps(props)}
    />
  );
}

import { useMemo, useState } from 'react';

import { catalog } from '../../data/catalog';
import { type CodeFilter, type CodeSection, searchCodeSections } from '../../domain/catalog/searchCodes';
import type { ElementType } from '../../domain/catalog/types';
import type { Discipline } from '../../domain/program/types';

interface CodeSearch {
  filter: CodeFilter;
  sections: CodeSection[];
  /** The types that the filter's discipline has. */
  availableTypes: ElementType[];
  updateFilter(changes: Partial<CodeFilter>): void;
}

function listTypes(discipline: Discipline | null): ElementType[] {
  return searchCodeSections(catalog, { query: '', discipline, type: null }).map((section) => section.type);
}

export function useCodeSearch(initialFilter: CodeFilter): CodeSearch {
  const [filter, setFilter] = useState(initialFilter);
  const sections = useMemo(() => searchCodeSections(catalog, filter), [filter]);
  const availableTypes = useMemo(() => listTypes(filter.discipline), [filter.discipline]);

  function updateFilter(changes: Partial<CodeFilter>): void {
    setFilter((previousFilter) => {
      const nextFilter = { ...previousFilter, ...changes };
      const isTypeAvailable = nextFilter.type === null || listTypes(nextFilter.discipline).includes(nextFilter.type);
      return isTypeAvailable ? nextFilter : { ...nextFilter, type: null };
    });
  }

  return { filter, sections, availableTypes, updateFilter };
}

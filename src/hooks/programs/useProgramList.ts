import { useMemo } from 'react';

import type { ProgramDetails } from '../../domain/program/types';
import { normalizeText } from '../../domain/text/normalizeText';
import { listProgramDetails } from '../../services/database/repositories/programRepository';
import { useDatabaseQuery } from '../common/useDatabaseQuery';

interface ProgramList {
  hasPrograms: boolean;
  matchingPrograms: ProgramDetails[];
}

export function useProgramList(query: string): ProgramList {
  const programs = useDatabaseQuery('programs', listProgramDetails);
  const matchingPrograms = useMemo(() => {
    const terms = normalizeText(query).split(' ');
    return programs.filter(({ name }) => {
      const normalizedName = normalizeText(name);
      return terms.every((term) => normalizedName.includes(term));
    });
  }, [programs, query]);
  return { hasPrograms: programs.length > 0, matchingPrograms };
}

import { catalog } from '../data/catalog';
import { describeContent } from '../domain/program/describeContent';
import type { ScoringRules, Stroke } from '../domain/program/types';
import { formatScore } from '../domain/scoring/formatScore';
import { scoreProgram } from '../domain/scoring/scoreProgram';
import type { Database } from '../services/database/database';
import { readProgramPreview } from '../services/database/repositories/programRepository';

/** What a card in the program list shows of a program's content. */
export interface ProgramSummary {
  outlines: Stroke[];
  total: string;
  contentLabel: string;
}

export function readProgramSummary(database: Database, programId: string, rules: ScoringRules): ProgramSummary {
  const { outlines, elements } = readProgramPreview(database, programId);
  return {
    outlines,
    total: formatScore(scoreProgram(catalog, elements, rules).score),
    contentLabel: describeContent(catalog, elements),
  };
}

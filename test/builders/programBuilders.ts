import { createElement, createProgram } from '../../src/domain/program/createProgram';
import type { Program, ProgramElement, Stroke } from '../../src/domain/program/types';

let builtCount = 0;

function createBuiltId(prefix: string): string {
  builtCount += 1;
  return `${prefix}-${builtCount}`;
}

export function buildStroke(overrides: Partial<Stroke> = {}): Stroke {
  const points = [
    { x: 0.1, y: 0.5 },
    { x: 0.9, y: 0.5 },
  ];
  return { id: createBuiltId('stroke'), partner: 'both', colour: '#2F5FD0', points, ...overrides };
}

export function buildElement(overrides: Partial<ProgramElement> = {}): ProgramElement {
  return createElement({ id: createBuiltId('element'), codeId: '2A', ...overrides });
}

export function buildProgram(overrides: Partial<Program> = {}): Program {
  const program = createProgram({
    id: createBuiltId('program'),
    name: 'Short',
    discipline: 'single',
    timingMode: 'time',
    scoringRules: 'simple',
    createdAt: '2027-03-01T09:00:00.000Z',
  });
  return { ...program, ...overrides };
}

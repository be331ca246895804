import { MAX_NAME_LENGTH } from './limits';
import type { Program } from './types';

const COPY_SUFFIX = ' copy';

/** Returns `program` with new ids for itself, its strokes, its elements and its groups. */
export function assignNewIds(program: Program, createId: () => string): Program {
  const newIds = new Map<string, string>();
  const getNewId = (scope: 'stroke' | 'group', previousId: string): string => {
    const key = `${scope}:${previousId}`;
    const newId = newIds.get(key) ?? createId();
    newIds.set(key, newId);
    return newId;
  };

  return {
    ...program,
    id: createId(),
    strokes: program.strokes.map((stroke) => ({ ...stroke, id: getNewId('stroke', stroke.id) })),
    elements: program.elements.map(({ groupId, marker, ...element }) => ({
      ...element,
      id: createId(),
      groupId: groupId === null ? null : getNewId('group', groupId),
      marker: marker?.kind === 'stroke' ? { ...marker, strokeId: getNewId('stroke', marker.strokeId) } : marker,
    })),
  };
}

export function copyProgram(program: Program, createId: () => string, createdAt: string): Program {
  // Truncation can split a surrogate pair; the replacement drops its dangling first half.
  const stem = program.name.slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length).replace(/[\ud800-\udbff]$/, '');
  return { ...assignNewIds(program, createId), name: stem.trimEnd() + COPY_SUFFIX, createdAt, updatedAt: createdAt };
}

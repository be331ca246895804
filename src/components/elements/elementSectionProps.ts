import type { ElementCode } from '../../domain/catalog/types';
import type { Discipline, ProgramElement } from '../../domain/program/types';
import type { FieldDrafts } from '../../hooks/elements/useFieldDrafts';
import type { ProgramEdit } from '../../state/editorThunks';

/** What each section of the element sheet receives. */
export interface ElementSectionProps {
  element: ProgramElement;
  code: ElementCode;
  discipline: Discipline;
  drafts: FieldDrafts;
  /** Both callbacks commit `drafts` first, and change nothing while one is refused. */
  onEdit(edit: ProgramEdit): void;
  onUpdate(changes: Partial<ProgramElement>): void;
}

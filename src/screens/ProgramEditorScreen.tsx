export function ProgramEditorScreen(): null {
  return null;
}

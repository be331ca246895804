export function ProgramListScreen(): null {
  return null;
}

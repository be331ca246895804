export function NewProgramScreen(): null {
  return null;
}

export function ShareProgramSheet(_props: { program: object | null; onClose(): void }): null {
  return null;
}

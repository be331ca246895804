export function TimingPane(_props: { showsRink: boolean }): null {
  return null;
}

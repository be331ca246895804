export function MetronomeStatusBar(): null {
  return null;
}

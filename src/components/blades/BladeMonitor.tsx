export function BladeMonitor(): null {
  return null;
}

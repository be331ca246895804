export function StatsTab(): null {
  return null;
}

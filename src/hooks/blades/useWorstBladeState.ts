export function useWorstBladeState(): 'none' | 'warned' | 'due' {
  return 'none';
}

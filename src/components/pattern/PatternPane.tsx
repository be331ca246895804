export function PatternPane(_props: object): null {
  return null;
}

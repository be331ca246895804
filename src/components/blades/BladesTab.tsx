export function BladesTab(): null {
  return null;
}

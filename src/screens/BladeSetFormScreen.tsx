export function BladeSetFormScreen(_props: { route: { params: { bladeSetId?: string } } }): null {
  return null;
}

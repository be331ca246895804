export function GrindFormScreen(_props: { route: { params: { bladeSetId: string; grindId?: string } } }): null {
  return null;
}

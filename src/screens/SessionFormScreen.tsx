export function SessionFormScreen(_props: { route: { params: { sessionId?: string } } }): null {
  return null;
}

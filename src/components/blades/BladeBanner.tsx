export function BladeBanner(_props: { onPress(): void }): null {
  return null;
}

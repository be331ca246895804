import type { SwatchColour } from '../domain/pattern/swatches';

const DARK_COLOURS: Partial<Record<string, string>> = {
  '#2F5FD0': '#8FB0FF',
  '#D6336C': '#FF8AB3',
  '#0B8A7A': '#4FD8C4',
  '#D9660B': '#FFAE66',
  '#7A4DD8': '#C3A2FF',
  '#C62F3E': '#FF8A80',
  '#4C8A12': '#9BDB6B',
  '#3B4660': '#D5DCEA',
} satisfies Record<SwatchColour, string>;

/** Returns the colour in which a stroke's stored `colour` renders. */
export function getDisplayColour(colour: string, isDark: boolean): string {
  return isDark ? (DARK_COLOURS[colour] ?? colour) : colour;
}

/** A stroke stores its swatch's `colour`, which is also how it renders in light mode and in print. */
export const SWATCHES = [
  { name: 'Blue', colour: '#2F5FD0' },
  { name: 'Pink', colour: '#D6336C' },
  { name: 'Teal', colour: '#0B8A7A' },
  { name: 'Orange', colour: '#D9660B' },
  { name: 'Purple', colour: '#7A4DD8' },
  { name: 'Red', colour: '#C62F3E' },
  { name: 'Green', colour: '#4C8A12' },
  { name: 'Slate', colour: '#3B4660' },
] as const;

export type SwatchColour = (typeof SWATCHES)[number]['colour'];

export const DEFAULT_STROKE_COLOUR: SwatchColour = SWATCHES[0].colour;

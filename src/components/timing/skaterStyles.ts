import { SWATCHES } from '../../domain/pattern/swatches';
import type { Skater } from '../../domain/timing/skaters';

const [BLUE_SWATCH, PINK_SWATCH] = SWATCHES;

/** The lady's highlight and trail are the smaller, so that both partners show where their paths coincide. */
export const SKATER_STYLES: Record<Skater, { colour: string; dotSize: number; lineWidth: number }> = {
  man: { colour: BLUE_SWATCH.colour, dotSize: 20, lineWidth: 3 },
  lady: { colour: PINK_SWATCH.colour, dotSize: 12, lineWidth: 1.8 },
};

import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { heroGradient } from '../src/theme/tokens';
import { findChromium } from './findChromium';

const GRADIENT = `linear-gradient(135deg, ${heroGradient.join(', ')})`;

/** `markScale` is the mark's share of the image. Android crops an adaptive icon to its central two thirds. */
const ICONS = [
  { fileName: 'icon.png', size: 1024, markScale: 1, background: GRADIENT, radius: '0' },
  { fileName: 'adaptive-icon-foreground.png', size: 1024, markScale: 0.62, background: 'none', radius: '0' },
  { fileName: 'adaptive-icon-background.png', size: 512, markScale: 0, background: GRADIENT, radius: '0' },
  { fileName: 'notification-icon.png', size: 96, markScale: 1.15, background: 'none', radius: '0' },
  { fileName: 'splash-icon.png', size: 512, markScale: 1, background: GRADIENT, radius: '22.5%' },
];

/** Renders the PNG icons in assets/ from assets/tracing.svg. */
async function renderIcons(): Promise<void> {
  const mark = readFileSync('assets/tracing.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { fileName, size, markScale, background, radius } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <style>body { margin: 0; overflow: hidden } svg { display: block; scale: ${markScale} }</style>
      <div style="background: ${background}; border-radius: ${radius}">${mark}</div>
    `);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();

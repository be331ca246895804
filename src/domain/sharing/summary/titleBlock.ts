import { DISCIPLINE_LABELS, TIMING_MODE_LABELS } from '../../program/labels';
import type { Program } from '../../program/types';
import { formatScore } from '../../scoring/formatScore';
import type { ProgramScore } from '../../scoring/types';
import { formatCount } from '../../text/formatCount';
import { formatClockTime } from '../../timing/formatTiming';
import { createMarkup } from './markup';
import { CONTENT_WIDTH_PX } from './page';
import { type Block, estimateLineCount } from './pagination';

export const TITLE_FONT_PX = 25;
export const TITLE_LINE_HEIGHT_PX = 29;
export const SCORE_CARD_WIDTH_PX = 170;

const TEXT_WIDTH_PX = CONTENT_WIDTH_PX - SCORE_CARD_WIDTH_PX - 80;
/** The details and padding, beside the title's lines. */
const FIXED_HEIGHT_PX = 64;

function formatTiming({ timingMode, tempoBpm, signature, bars }: Program): string {
  const beatDetails = timingMode === 'beat' ? [`${tempoBpm} BPM`, signature, formatCount(bars, 'bar')] : [];
  return [TIMING_MODE_LABELS[timingMode], ...beatDetails].join(' · ');
}

function formatMusic({ musicName, musicDurationMs }: Program): string {
  if (musicName === null) return '';
  return `Music: ${musicName}${musicDurationMs === null ? '' : ` (${formatClockTime(musicDurationMs)})`}`;
}

export function createTitleBlock(program: Program, { score }: ProgramScore, rulesLabel: string): Block {
  const music = formatMusic(program);
  const markup = createMarkup`<header><div><h1>${program.name}</h1>
    <p class="details"><b>${DISCIPLINE_LABELS[program.discipline]}</b> · ${formatTiming(program)}<br>${music}</p></div>
    <div class="score-card"><h2>Total element score</h2><strong>${formatScore(score)}</strong>${rulesLabel}</div>
  </header>`;
  const lineCount =
    estimateLineCount(program.name, TEXT_WIDTH_PX, TITLE_FONT_PX) + estimateLineCount(music, TEXT_WIDTH_PX) - 1;
  return { markup, heightPx: FIXED_HEIGHT_PX + lineCount * TITLE_LINE_HEIGHT_PX, isTableRow: false };
}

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
export const DETAIL_LINE_HEIGHT_PX = 17;

/** Less than the room beside the score card, because the title is bold. */
const TEXT_WIDTH_PX = 0.85 * (CONTENT_WIDTH_PX - SCORE_CARD_WIDTH_PX);
const MIN_TEXT_HEIGHT_PX = 74;
const SPACING_PX = 18;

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
  const textHeightPx =
    estimateLineCount(program.name, TEXT_WIDTH_PX, TITLE_FONT_PX) * TITLE_LINE_HEIGHT_PX +
    (1 + estimateLineCount(music, TEXT_WIDTH_PX)) * DETAIL_LINE_HEIGHT_PX;
  return { markup, heightPx: Math.max(MIN_TEXT_HEIGHT_PX, textHeightPx) + SPACING_PX, isTableRow: false };
}

import type { Partner, Point, Program, Stroke } from '../../program/types';
import type { PlacedEntry } from '../markers';
import { getDistanceMeters } from '../rink';

/** A touch that stays within this many screen points of its start is a tap. */
export const TAP_SLOP = 8;

export function isWithinTapSlop(startPoint: Point, point: Point, scale: number): boolean {
  return getDistanceMeters(startPoint, point) * scale <= TAP_SLOP;
}

/** The pattern as it is shown when a gesture starts. */
export interface ToolScene {
  /** The visible strokes only, so that no tool can reach a hidden one. */
  strokes: Stroke[];
  placedEntries: PlacedEntry[];
  partnerView: Partner;
  /** Screen points per metre. */
  scale: number;
}

export interface PreviewLine {
  /** A stored stroke colour, or null to fade whatever lies under the line. */
  colour: string | null;
  isDashed: boolean;
}

/** The part of a gesture's display that needs a React render. It is the same object until it changes. */
export interface ToolPreview {
  /** Shown in place of the scene's strokes. */
  strokes?: Stroke[];
  fadedStrokeIds?: ReadonlySet<string>;
  lines?: PreviewLine[];
  movingEntries?: Omit<PlacedEntry, 'location'>[];
  /** In screen points. */
  cursorRadius?: number;
}

/** The part of a gesture's display that changes with every sample. */
export interface ToolFrame {
  /** Path data in rink metres for each of the preview's `lines`. */
  linePaths?: string[];
  /** The position of each of the preview's `movingEntries`. */
  markerPoints?: Point[];
  cursorPoint?: Point;
}

/** One touch with one tool. It accumulates the samples, and changes no program until `apply`. */
export interface ToolGesture {
  /** The first sample is the point at which the touch started. */
  addSample(point: Point): ToolFrame;
  getPreview(): ToolPreview;
  apply(program: Program, createId: () => string): Program;
}

import { listEntries, type ProgramEntry, updateElements } from '../program/entries';
import type { Marker, Partner, Program } from '../program/types';
import { RefusalError } from '../RefusalError';
import { createStrokeMarker, getMarkerDistance, getMarkerPartner, setMarker } from './markers';
import { createPartnerPath, getLocationAtDistance, listVisibleStrokes, type SkatingPath } from './skatingPath';

const NO_PATTERN_MESSAGE = 'Draw a pattern first';

/** Spreads each run of unplaced `entries` evenly between its placed neighbours, or the ends of `path`. */
function distributeEntries(program: Program, entries: ProgramEntry[], path: SkatingPath): Program {
  const changes = new Map<string, { marker: Marker }>();
  let unplacedIds: string[] = [];
  let startDistance = 0;

  function distributeUnplacedIds(endDistance: number): void {
    const spacing = (endDistance - startDistance) / (unplacedIds.length + 1);
    unplacedIds.forEach((id, index) => {
      const location = getLocationAtDistance(path, startDistance + spacing * (index + 1));
      changes.set(id, { marker: createStrokeMarker(location) });
    });
    unplacedIds = [];
    startDistance = endDistance;
  }

  for (const { id, members } of entries) {
    const { marker } = members[0];
    if (marker === null) unplacedIds.push(id);
    else distributeUnplacedIds(getMarkerDistance(program.strokes, path, marker));
  }
  distributeUnplacedIds(path.lengthMeters);
  return { ...program, elements: updateElements(program.elements, changes) };
}

/**
 * Places the unplaced entries that show in `partnerView`, each on its partner's path. Overlaid, the man's pass places
 * the shared entries, and the lady's steps then spread between them. A partner who has no path keeps their steps.
 */
export function autoplaceEntries(program: Program, partnerView: Partner): Program {
  if (listVisibleStrokes(program.strokes, partnerView).length === 0) throw new RefusalError(NO_PATTERN_MESSAGE);
  const partners: Partner[] = partnerView === 'both' ? ['man', 'lady'] : [partnerView];
  return partners.reduce((placedProgram, partner) => {
    const entries = listEntries(placedProgram.elements, partner);
    if (entries.every(({ members }) => members[0].marker !== null)) return placedProgram;
    const path = createPartnerPath(program.strokes, partner);
    return path.strokes.length === 0 ? placedProgram : distributeEntries(placedProgram, entries, path);
  }, program);
}

/** Returns every entry that shows in `partnerView` to the tray. */
export function clearMarkers(program: Program, partnerView: Partner): Program {
  const changes = new Map(listEntries(program.elements, partnerView).map(({ id }) => [id, { marker: null }]));
  return { ...program, elements: updateElements(program.elements, changes) };
}

export function autoplaceAllEntries(program: Program, partnerView: Partner): Program {
  return autoplaceEntries(clearMarkers(program, partnerView), partnerView);
}

/** Places only `entry`, where Autoplace would put it. */
export function autoplaceEntry(program: Program, entry: ProgramEntry, partnerView: Partner): Program {
  const marker = autoplaceEntries(program, partnerView).elements.find(({ id }) => id === entry.id)?.marker;
  if (!marker) throw new RefusalError(NO_PATTERN_MESSAGE);
  return setMarker(program, entry.id, marker);
}

/** Moves the marker of a placed `entry` by a signed distance along its partner's path. */
export function shiftMarker(program: Program, entry: ProgramEntry, partnerView: Partner, shiftMeters: number): Program {
  const path = createPartnerPath(program.strokes, getMarkerPartner(entry, partnerView));
  const { marker } = entry.members[0];
  if (marker === null) return program;
  if (path.strokes.length === 0) throw new RefusalError(NO_PATTERN_MESSAGE);
  const distance = getMarkerDistance(program.strokes, path, marker) + shiftMeters;
  return setMarker(program, entry.id, createStrokeMarker(getLocationAtDistance(path, distance)));
}

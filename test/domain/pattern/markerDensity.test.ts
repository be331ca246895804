import { MAX_NUMBERED_MARKER_COUNT, partitionMarkers } from '../../../src/domain/pattern/markerDensity';
import { createPoint, TEST_PROJECTION } from '../../builders/patternBuilders';

const VIEW_SIZE = { width: 600, height: 300 };

/** Returns entries one metre apart, in rows of 40. */
function buildPlacedEntries(count) {
  return Array.from({ length: count }, (_, index) => ({
    entry: { id: `entry-${index}` },
    point: createPoint([10 + (index % 40), 5 + Math.floor(index / 40)]),
  }));
}

test('every marker keeps its number up to the limit, however crowded', () => {
  const placedEntries = buildPlacedEntries(MAX_NUMBERED_MARKER_COUNT);

  expect(partitionMarkers(placedEntries, null, TEST_PROJECTION, VIEW_SIZE).numberedEntries).toEqual(placedEntries);
});

test('above the limit, each marker in view is either numbered or a dot', () => {
  const { numberedEntries, dotEntries } = partitionMarkers(buildPlacedEntries(600), null, TEST_PROJECTION, VIEW_SIZE);

  expect(numberedEntries.length + dotEntries.length).toBe(600);
});

test('a view with room for every number still keeps to the limit', () => {
  const projection = { center: { x: 1500, y: 750 }, scale: 50, isRotated: false };

  const { numberedEntries } = partitionMarkers(buildPlacedEntries(600), null, projection, {
    width: 3000,
    height: 1500,
  });

  expect(numberedEntries).toHaveLength(MAX_NUMBERED_MARKER_COUNT);
});

test('the selected marker keeps its number', () => {
  const placedEntries = buildPlacedEntries(600);

  const { numberedEntries } = partitionMarkers(placedEntries, 'entry-1', TEST_PROJECTION, VIEW_SIZE);

  expect(numberedEntries).toContain(placedEntries[1]);
});

test('zooming in turns the dots back into numbers', () => {
  const { dotEntries } = partitionMarkers(buildPlacedEntries(600), null, { ...TEST_PROJECTION, scale: 60 }, VIEW_SIZE);

  expect(dotEntries).toEqual([]);
});

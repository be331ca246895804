import { fitRink, getRinkSize, projectPoint, unprojectPosition } from '../../../src/domain/pattern/projection';
import { applyViewport, FITTED_VIEWPORT, pinchViewport } from '../../../src/domain/pattern/viewport';

const SIZE = { width: 300, height: 800 };
const fit = fitRink(SIZE);

const createTouches = ({ x, y }, span) => [-0.5, 0.5].map((side) => ({ x: x + side * span, y }));
const pinch = (startCenter, endCenter, endSpan) =>
  pinchViewport(fit, SIZE, FITTED_VIEWPORT, createTouches(startCenter, 40), createTouches(endCenter, endSpan));

test('an upright view turns the rink and keeps it 2:1', () => {
  expect(getRinkSize(fit)).toEqual({ width: 300, height: 600 });
});

test('turning the rink is a quarter turn clockwise and no mirror image', () => {
  const corners = [
    { x: 0, y: 0 },
    { x: 1, y: 0 },
    { x: 1, y: 1 },
  ];

  expect(corners.map((corner) => projectPoint(fit, corner))).toEqual([
    { x: 300, y: 100 },
    { x: 300, y: 700 },
    { x: 0, y: 700 },
  ]);
});

test('the ice under the fingers stays under them', () => {
  const startCenter = { x: 120, y: 300 };

  const projection = applyViewport(fit, pinch(startCenter, { x: 160, y: 340 }, 120));

  expect(projectPoint(projection, unprojectPosition(fit, startCenter))).toEqual({
    x: expect.closeTo(160),
    y: expect.closeTo(340),
  });
});

test('zoom stops at six times', () => {
  expect(pinch(fit.center, fit.center, 1000).zoom).toBe(6);
});

test('pinching in returns to the fitted rink', () => {
  expect(pinch({ x: 50, y: 50 }, { x: 250, y: 700 }, 10)).toEqual(FITTED_VIEWPORT);
});

test('a zoomed rink cannot be panned out of view', () => {
  const projection = applyViewport(fit, pinch(fit.center, { x: 150, y: 5000 }, 120));

  expect(projectPoint(projection, { x: 0, y: 0 }).y).toBeCloseTo(64);
});

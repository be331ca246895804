import { setTimeout } from 'node:timers/promises';

/** Chromium reads a release in motion as a fling and ignores the tap that follows, so the finger rests first. */
const REST_DURATION_MS = 150;

export async function holdDrag(touchscreen, [firstPosition, ...laterPositions]) {
  await touchscreen.press(firstPosition);
  for (const position of laterPositions) await touchscreen.move(position);
}

export async function dragAndRest(touchscreen, positions) {
  await holdDrag(touchscreen, positions);
  await setTimeout(REST_DURATION_MS);
  await touchscreen.release();
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns a function from metres (from the corner of the ice, along and across it) to a window position. */
export async function createRinkLocator(page) {
  // The editor slides in, and a trial tap waits until it has stopped.
  await page.getByTestId('rink-canvas').tap({ trial: true });
  const { x, y, width, height } = await page.getByTestId('rink-surface').boundingBox();
  return (along, across) =>
    height > width
      ? { x: x + width * (1 - across / 30), y: y + (height * along) / 60 }
      : { x: x + (width * along) / 60, y: y + (height * across) / 30 };
}

export function getStrokes(page) {
  return page.getByTestId('rink-canvas').getByTestId(/^stroke-/);
}

/** Moves two fingers apart, level with `center`, from `startSpan` to `endSpan` points. */
export async function pinch(touchscreen, center, startSpan, endSpan) {
  const getFingers = (span) => [-0.5, 0.5].map((side) => ({ x: center.x + side * span, y: center.y }));
  await touchscreen.press(getFingers(startSpan)[0]);
  await touchscreen.press(...getFingers(startSpan));
  for (let step = 1; step <= 12; step += 1) {
    await touchscreen.move(...getFingers(startSpan + ((endSpan - startSpan) * step) / 12));
  }
  await touchscreen.release();
}

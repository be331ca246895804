/** Returns real touch input for `page`. Each method takes one `{ x, y }` window position per finger. */
export async function createTouchscreen(page) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouches = (type, positions) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: positions.map(({ x, y }, id) => ({ x, y, id })) });

  const touchscreen = {
    press: (...positions) => dispatchTouches('touchStart', positions),
    move: (...positions) => dispatchTouches('touchMove', positions),
    release: () => dispatchTouches('touchEnd', []),
    /** Drags one finger through `positions`. */
    async drag([firstPosition, ...laterPositions]) {
      await touchscreen.press(firstPosition);
      for (const position of laterPositions) await touchscreen.move(position);
      await touchscreen.release();
    },
  };
  return touchscreen;
}

/** Returns `stepCount + 1` evenly spaced positions from `start` to `end`. */
export function interpolateLine(start, end, stepCount = 12) {
  return Array.from({ length: stepCount + 1 }, (_, index) => ({
    x: start.x + ((end.x - start.x) * index) / stepCount,
    y: start.y + ((end.y - start.y) * index) / stepCount,
  }));
}

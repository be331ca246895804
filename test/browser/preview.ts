import { test as base, expect } from '@playwright/test';

export { expect };

/** react-native-web reports this whenever a sheet or dialog subscribes to Android's back button. */
const BACK_HANDLER_NOTICE = 'BackHandler is not supported on web';

/** Playwright's `test`, failing on any console error or uncaught exception. */
export const test = base.extend({
  async page({ page }, runTest) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => {
      if (message.type() === 'error' && !message.text().startsWith(BACK_HANDLER_NOTICE)) errors.push(message.text());
    });
    // Without Metro's sockets, a file saved during a run does not reload the page.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

async function waitForApp(page) {
  await page.getByRole('tab', { name: 'Programs' }).waitFor({ timeout: 120_000 });
}

/** Opens the preview with `dataSet`: `empty` or `sample`. */
export async function openPreview(page, dataSet = 'empty') {
  await page.goto(`/?data=${dataSet}`);
  await waitForApp(page);
}

export async function reloadPreview(page) {
  // IndexedDB orders this read after the preview's pending writes.
  await page.evaluate(
    () =>
      new Promise((resolve) => {
        const request = indexedDB.open('keyval-store');
        request.onsuccess = () =>
          (request.result.transaction('keyval').objectStore('keyval').count().onsuccess = resolve);
      }),
  );
  await page.reload();
  await waitForApp(page);
}

/** Taps the topmost control with that role and exact accessible name, or a name that matches a RegExp. */
export async function tap(page, name, role = 'button') {
  await page.getByRole(role, { name, exact: true }).last().tap();
}

/** Creates a program from the list and waits for the editor. `discipline` and `timingMode` are the visible labels. */
export async function createProgram(page, { name, discipline = 'Singles', timingMode = 'Time-based' }) {
  await tap(page, /^(New|Create a program)$/);
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await tap(page, discipline, 'radio');
  await tap(page, timingMode, 'radio');
  await tap(page, 'Create program');
  await page.getByRole('button', { name: 'Undo' }).waitFor();
}

/** Selects an editor pane. A sideways tablet shows all three and has no tabs. */
export async function openPane(page, pane) {
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  const tab = page.getByRole('tab', { name: pane, exact: true });
  if (await tab.isVisible()) await tab.tap();
}

/** Writes screenshots/<device>-<scheme>/<name>.png once animations have settled. */
export async function captureScreen(page, name) {
  await page.waitForTimeout(600);
  const variant = test.info().project.name.replace('screenshots-', '');
  await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
}

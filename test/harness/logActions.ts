import { act } from '@testing-library/react-native';

import { press, renderApp, typeText } from './renderApp';

/** Launches the app and selects the Log tab. `prepare(database)` runs before the launch. */
export async function renderLog(prepare = undefined) {
  const app = await renderApp({ prepare: ({ database }) => prepare?.(database) });
  await press(/^Log/, 'tab');
  return app;
}

/** Opens the session form, types `textByLabel` into its fields and saves it. */
export async function logSession(textByLabel) {
  await press('Log session');
  for (const [label, text] of Object.entries(textByLabel)) await enterText(label, text);
  await press('Save session');
}

/** Types into a field and flushes the validation that follows. */
export async function enterText(label, text) {
  await act(async () => typeText(label, text));
}

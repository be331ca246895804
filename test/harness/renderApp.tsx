import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';

import { App } from '../../App';
import { insertProgram } from '../../src/services/database/repositories/programRepository';
import { createTestStore } from './createTestStore';

export const PHONE_WINDOW = { width: 390, height: 844 };
export const LANDSCAPE_TABLET_WINDOW = { width: 1180, height: 820 };

export function setWindowSize(size) {
  act(() => Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } }));
}

/** Renders the app on existing `services`. After `screen.unmount()`, this is a restart. */
export async function launchApp(services) {
  render(<App services={services} />);
  await screen.findByRole('tab', { name: 'Programs' });
}

/** Launches the whole app on fakes. `prepare({ services, database })` runs before the launch. */
export async function renderApp({ prepare = undefined, windowSize = PHONE_WINDOW } = {}) {
  const { services, database } = await createTestStore();
  await prepare?.({ services, database });
  setWindowSize(windowSize);
  await launchApp(services);
  return { services, database };
}

/** Presses the control with that role and accessible name, and flushes the promises that it starts. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Launches the app with `program` stored, opens it from the list and selects `pane` if one is given. */
export async function renderEditor(program, { pane = undefined, prepare = undefined, windowSize = PHONE_WINDOW } = {}) {
  const app = await renderApp({
    windowSize,
    async prepare(dependencies) {
      insertProgram(dependencies.database, program);
      await prepare?.(dependencies);
    },
  });
  await press(`Open ${program.name}`);
  if (pane) await press(pane, 'tab');
  return app;
}

export async function setAppState(state) {
  await act(async () => AppState.emitChange(state));
}

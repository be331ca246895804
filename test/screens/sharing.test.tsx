import { act, screen } from '@testing-library/react-native';

import { insertProgram, listProgramDetails } from '../../src/services/database/repositories/programRepository';
import { updateSettings } from '../../src/state/slices/settingsSlice';
import { storeSession } from '../builders/logBuilders';
import { buildProgram } from '../builders/programBuilders';
import { createBackupText, createProgramText, MUSIC, storeSeason } from '../builders/sharingBuilders';
import type { FakeServices } from '../fakes/fakeServices';
import { createTestStore } from '../harness/createTestStore';
import { press, renderApp } from '../harness/renderApp';

/** A file task starts on the frame after its press. */
async function startTask(buttonName: string): Promise<void> {
  await press(buttonName);
  await act(() => jest.advanceTimersByTimeAsync(20));
}

async function chooseFile(services: FakeServices, buttonName: string, text: string): Promise<void> {
  services.pickers.nextResult = services.fileStore.createPickedFile('attachment.bin', text);
  await startTask(buttonName);
}

async function renderShareSheet() {
  const app = await renderApp({ prepare: ({ database }) => insertProgram(database, buildProgram()) });
  await press('More options for Short');
  await press('Share');
  return app;
}

/** Opens the confirmation for another device's backup, on a device that has the program "Short". */
async function renderRestoreConfirmation() {
  const source = await createTestStore();
  storeSeason(source.database, { name: 'Free skate' });
  storeSession(source.database, { rink: 'Town rink' });
  source.store.dispatch(updateSettings({ currencySymbol: '€' }));
  const app = await renderApp({ prepare: ({ database }) => insertProgram(database, buildProgram()) });
  await press('Log', 'tab');
  await press('Settings', 'tab');
  await chooseFile(app.services, 'Restore', createBackupText(source.database));
  return app;
}

describe('the share sheet', () => {
  test('hands both files to the system in turn', async () => {
    const { services } = await renderShareSheet();

    await startTask('PDF summary');
    await startTask('Program file');

    expect(services.sharing.requests.map(({ format }) => format)).toEqual(['pdf', 'json']);
  });

  test('keeps saying that no target is available', async () => {
    const { services } = await renderShareSheet();
    services.sharing.hasTarget = false;

    await startTask('PDF summary');
    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(screen.getByText(/No app on this device can receive the file/)).toBeOnTheScreen();
  });

  test('says when the PDF cannot be made', async () => {
    const { services } = await renderShareSheet();
    jest.spyOn(services.printing, 'printToPdf').mockRejectedValue(new Error('disk is full'));

    await startTask('PDF summary');

    expect(screen.getByText(/The file could not be made/)).toBeOnTheScreen();
  });

  test('starts no second share while one is open', async () => {
    const { services } = await renderShareSheet();
    const shareFile = jest.spyOn(services.sharing, 'shareFile').mockReturnValue(new Promise(() => undefined));

    await startTask('PDF summary');
    await startTask('Program file');

    expect(shareFile).toHaveBeenCalledTimes(1);
  });
});

describe('opening a shared program', () => {
  test('goes straight to the editor when the original has no media', async () => {
    const { services } = await renderApp();

    await chooseFile(services, 'Open a shared program', createProgramText());

    expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('names the music to choose again', async () => {
    const { services } = await renderApp();

    await chooseFile(services, 'Open a shared program', createProgramText(buildProgram(MUSIC)));

    expect(screen.getByText(/The original uses “Boléro.m4a”/)).toBeOnTheScreen();
  });

  test('keeps the cause of a refusal on screen', async () => {
    const { services } = await renderApp();

    await chooseFile(services, 'Open a shared program', createProgramText().slice(0, 100));
    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(screen.getByText(/incomplete or damaged/)).toBeOnTheScreen();
  });

  test('shows nothing when the picker is cancelled', async () => {
    await renderApp();

    await startTask('Open a shared program');

    expect(screen.queryByText('Program not opened')).toBeNull();
  });

  test('says when the picker fails', async () => {
    const { services } = await renderApp();
    services.pickers.nextResult = new Error('provider is offline');

    await startTask('Open a shared program');

    expect(screen.getByText(/Your files could not be opened/)).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  test('names what will be lost before it asks', async () => {
    await renderRestoreConfirmation();

    expect(screen.getByText('“Short” will be deleted.')).toBeOnTheScreen();
  });

  test('changes nothing when it is cancelled', async () => {
    const { database } = await renderRestoreConfirmation();

    await press('Cancel');

    expect(listProgramDetails(database).map(({ name }) => name)).toEqual(['Short']);
  });

  test('refreshes the settings and the lists that were already open', async () => {
    await renderRestoreConfirmation();

    await startTask('Replace');

    expect(screen.getByRole('button', { name: 'Currency symbol, €' })).toBeOnTheScreen();
    await press('Programs', 'tab');
    expect(screen.getByRole('button', { name: 'Open Free skate' })).toBeOnTheScreen();
    await press('Log', 'tab');
    expect(screen.getByText(/Town rink/)).toBeOnTheScreen();
  });

  test('says when the write fails', async () => {
    const { services } = await renderRestoreConfirmation();
    services.connection.onStatement = (source) => {
      if (source.startsWith('insert')) throw new Error('database or disk is full');
    };

    await startTask('Replace');

    expect(screen.getByText(/The backup could not be saved/)).toBeOnTheScreen();
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { listBladeSets } from '../../src/services/database/repositories/bladeSetRepository';
import { readDraft, writeDraft } from '../../src/services/database/repositories/draftRepository';
import { readAllGrinds } from '../../src/services/database/repositories/grindRepository';
import { storeGrind, storeOneHourInterval } from '../builders/bladeBuilders';
import { storeSession } from '../builders/logBuilders';
import { press, renderApp, setAppState, typeText } from '../harness/renderApp';

const OFFER_TITLE = 'Get sharpening reminders?';

/** Opens Blades after `prepare` has run. */
async function renderBlades(prepare = undefined) {
  const app = await renderApp({ prepare });
  await press(/^Log/, 'tab');
  await press('Blades', 'tab');
  return app;
}

async function saveInterval(hours) {
  await press('Edit My skates');
  typeText('Grind every', hours);
  await press('Save blade set');
}

function prepareWarnedSet({ database }) {
  storeOneHourInterval(database);
  storeSession(database, { endTime: '07:50' });
}

describe('blade sets and grinds', () => {
  test('adds a set with an interval typed with a decimal comma', async () => {
    await renderBlades();

    await press('Add blade set');
    typeText('Name', 'Dance skates');
    typeText('Grind every', '12,5');
    await press('Save blade set');

    expect(screen.getByRole('heading', { name: 'Dance skates' })).toBeVisible();
    expect(screen.getByText('0.0 of 12.5 hours')).toBeVisible();
  });

  test('asks before a changed form is left', async () => {
    await renderBlades();
    await press('Record grind for My skates');
    typeText('Note', '7/16 hollow');

    await press('Back');
    await press('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('7/16 hollow');
  });

  test('recovers an unsaved grind that was stored in the background', async () => {
    const firstRun = await renderBlades();
    await press('Record grind for My skates');
    typeText('Note', '7/16 hollow');
    await setAppState('background');
    const draftKey = `grind:${listBladeSets(firstRun.database)[0].id}`;
    const draft = readDraft(firstRun.database, draftKey);
    screen.unmount();

    await renderBlades(({ database }) => writeDraft(database, draftKey, draft));
    await press('Record grind for My skates');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('7/16 hollow');
  });

  test('says that a grind form holds a recovered draft', async () => {
    await renderBlades(({ database }) => {
      const draft = { date: '2027-02-01', sameDayOrder: 'recorded', note: '' };
      writeDraft(database, `grind:${listBladeSets(database)[0].id}`, draft);
    });

    await press('Record grind for My skates');

    expect(screen.getByText('Your unsaved grind is back')).toBeVisible();
  });

  test('shows no hours for a grind that has no logged skating before it', async () => {
    await renderBlades(({ database }) => storeGrind(database));

    expect(screen.getByRole('button', { name: 'Grind on 15 Mar 2027' })).not.toHaveTextContent(/after/);
  });

  test.each(['Grind every', 'Warn me at'])('gives the keypad of "%s" a return key', async (label) => {
    await renderBlades();

    await press('Edit My skates');

    expect(screen.getByLabelText(label)).toHaveProp('returnKeyType', 'done');
  });

  test('keeps the form open when the write fails', async () => {
    const { services } = await renderBlades();
    await press('Record grind for My skates');
    typeText('Note', '7/16 hollow');

    services.connection.onStatement = (source) => {
      if (source.startsWith('insert')) throw new Error('disk full');
    };
    await press('Save grind');

    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('7/16 hollow');
  });

  test('records one grind for a double tap on Save', async () => {
    const { database } = await renderBlades();
    await press('Record grind for My skates');
    const saveButton = screen.getByRole('button', { name: 'Save grind' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(readAllGrinds(database)).toHaveLength(1);
  });

  test('counts the sessions after a back-dated grind', async () => {
    await renderBlades(({ database }) => {
      storeSession(database, { date: '2027-03-10', endTime: '09:00' });
      storeSession(database);
    });

    await press('Record grind for My skates');
    await press(/^Date/);
    await press('Yesterday');
    await press('Save grind');

    expect(screen.getByText('1.0 of 15 hours')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Grind on 14 Mar 2027, after 2.0 hours' })).toBeVisible();
  });

  test('restores the hours when a grind is deleted', async () => {
    await renderBlades(({ database }) => {
      storeSession(database);
      storeGrind(database);
    });

    await press(/^Grind on 15 Mar 2027/);
    await press('Delete grind');
    await press('Delete');

    expect(screen.getByText('1.0 of 15 hours')).toBeVisible();
  });

  test('edits an old grind from the whole history', async () => {
    const { database } = await renderBlades(({ database }) => {
      for (const day of [1, 2, 3, 4]) storeGrind(database, { date: `2027-03-0${day}` });
    });

    await press('Show all 4 grinds');
    await press(/^Grind on 1 Mar 2027/);
    typeText('Note', 'Too deep');
    await press('Save grind');

    expect(readAllGrinds(database).map(({ note }) => note)).toEqual(['Too deep', '', '', '']);
  });

  test('offers to add a set after the only one is retired', async () => {
    await renderBlades();

    await press('Edit My skates');
    await press('Retire this set');

    expect(screen.getByRole('button', { name: 'Add a blade set' })).toBeVisible();
  });

  test('brings back a retired set', async () => {
    const { database } = await renderBlades();

    await press('Edit My skates');
    await press('Retire this set');
    await press('Bring back My skates');

    expect(listBladeSets(database)).toMatchObject([{ isRetired: false }]);
  });
});

describe('alerts', () => {
  function prepareAskable({ database, services }) {
    services.notifications.permission = 'askable';
    storeSession(database, { endTime: '07:50' });
  }

  test('gives the reason before the system prompt, then sends the alert', async () => {
    const { notifications } = (await renderBlades(prepareAskable)).services;

    await saveInterval('1');
    expect(screen.getByText(OFFER_TITLE)).toBeVisible();
    expect(notifications.promptCount).toBe(0);
    await press('Remind me');

    expect(notifications.sent).toHaveLength(1);
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  test('does not offer again after "Not now", even at the next step up', async () => {
    await renderBlades(prepareAskable);
    await saveInterval('1');

    await press('Not now');
    await saveInterval('0.5');

    expect(screen.getByText('Grind due')).toBeVisible();
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test('does not offer at launch', async () => {
    await renderBlades((dependencies) => {
      prepareWarnedSet(dependencies);
      dependencies.services.notifications.permission = 'askable';
    });

    expect(screen.getByRole('button', { name: 'Turn on' })).toBeVisible();
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test('shows the badge, the banner and a settings link when the permission is denied', async () => {
    const { services } = await renderApp({
      prepare(dependencies) {
        prepareWarnedSet(dependencies);
        dependencies.services.notifications.permission = 'denied';
      },
    });

    await press('Log, blades need attention', 'tab');
    expect(screen.getByText('My skates: sharpen soon')).toBeVisible();
    await press('View');
    await press('Open settings');

    expect(services.systemSettings.openedPages).toEqual(['notifications']);
  });

  test('sends the pending alert on returning with the permission granted', async () => {
    const { services } = await renderBlades((dependencies) => {
      prepareWarnedSet(dependencies);
      dependencies.services.notifications.permission = 'denied';
    });

    services.notifications.permission = 'granted';
    await setAppState('active');

    expect(services.notifications.sent).toHaveLength(1);
  });

  test('alerts on returning to the foreground once a future session has arrived', async () => {
    const { services } = await renderBlades(({ database }) => {
      storeOneHourInterval(database);
      storeSession(database, { date: '2027-03-16' });
    });
    expect(services.notifications.sent).toEqual([]);

    services.clock.now = new Date(2027, 2, 16, 9);
    await setAppState('active');

    expect(services.notifications.sent).toHaveLength(1);
    expect(screen.getByText('Grind due')).toBeVisible();
  });

  test('opens Blades from another screen when a notification is tapped', async () => {
    const { services } = await renderApp();
    await press('Create a program');

    await act(async () => services.notifications.emitTap());

    expect(await screen.findByRole('tab', { name: 'Blades', selected: true })).toBeVisible();
  });

  test('opens Blades again for a second notification', async () => {
    const { services } = await renderApp();
    await act(async () => services.notifications.emitTap());
    await press('Stats', 'tab');
    await press('Programs', 'tab');

    await act(async () => services.notifications.emitTap());

    expect(await screen.findByRole('tab', { name: 'Blades', selected: true })).toBeVisible();
  });

  test('opens Blades when a notification tap launches the app', async () => {
    await renderApp({ prepare: ({ services }) => services.notifications.emitTap() });

    expect(await screen.findByRole('tab', { name: 'Blades', selected: true })).toBeVisible();
  });
});

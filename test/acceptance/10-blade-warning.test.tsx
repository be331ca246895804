import { screen } from '@testing-library/react-native';

import { listBladeSets } from '../../src/services/database/repositories/bladeSetRepository';
import { logSession, renderLog } from '../harness/logActions';
import { press, typeText } from '../harness/renderApp';

/** Opens Blades and gives the first set a 1-hour interval with a warning at 80 %. */
async function renderOneHourSet() {
  const app = await renderLog();
  await press('Blades', 'tab');
  await press('Edit My skates');
  typeText('Grind every', '1');
  typeText('Warn me at', '80');
  await press('Save blade set');
  return app;
}

async function logFiftyMinuteSession() {
  await press('Sessions', 'tab');
  await logSession({ Start: '07:00', End: '07:50' });
  await press('Blades', 'tab');
}

/** `sameDayOrder` is the option's label; without it, the form keeps its default. */
async function recordGrind(sameDayOrder = undefined) {
  await press('Record grind for My skates');
  if (sameDayOrder) await press(sameDayOrder, 'radio');
  await press('Save grind');
}

function getProgressBar() {
  return screen.getByRole('progressbar', { name: 'Wear on My skates' });
}

test('notifies and becomes "warned" after a 50-minute session', async () => {
  const { services, database } = await renderOneHourSet();

  await logFiftyMinuteSession();

  expect(services.notifications.sent).toMatchObject([{ title: 'My skates: sharpen soon' }]);
  expect(listBladeSets(database)).toMatchObject([{ notifiedState: 'warned' }]);
  expect(screen.getByText('Sharpen soon')).toBeVisible();
  expect(getProgressBar()).toHaveAccessibilityValue({ now: 83 });
});

test('reads 0 when a grind is recorded after a session on the same date', async () => {
  const { database } = await renderOneHourSet();
  await logFiftyMinuteSession();

  await recordGrind();

  expect(getProgressBar()).toHaveAccessibilityValue({ now: 0 });
  expect(listBladeSets(database)).toMatchObject([{ notifiedState: 'none' }]);
});

test('counts a session that is logged after a grind on the same date', async () => {
  await renderOneHourSet();
  await recordGrind();

  await logFiftyMinuteSession();

  expect(getProgressBar()).toHaveAccessibilityValue({ now: 83 });
});

test('keeps counting a logged session when the grind came before that day’s skating', async () => {
  await renderOneHourSet();
  await logFiftyMinuteSession();

  await recordGrind('Before');

  expect(getProgressBar()).toHaveAccessibilityValue({ now: 83 });
});

test('leaves out a session logged later when the grind came after that day’s skating', async () => {
  await renderOneHourSet();
  await recordGrind('After');

  await logFiftyMinuteSession();

  expect(getProgressBar()).toHaveAccessibilityValue({ now: 0 });
});

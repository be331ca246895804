import { screen } from '@testing-library/react-native';

import { buildElement, buildProgram } from '../builders/programBuilders';
import { press, renderApp, renderEditor, typeText } from '../harness/renderApp';

async function openFinder() {
  await renderApp();
  await press('Tools', 'tab');
}

async function openPicker(programFields) {
  await renderEditor(buildProgram(programFields), { pane: 'Elements' });
  await press('Add from the code finder');
}

async function chooseDiscipline(label) {
  await press(/^Discipline, /);
  await press(label, 'radio');
}

describe('browsing', () => {
  test('shows the base value of each level', async () => {
    await openFinder();

    typeText('Search codes', 'pair combination spin');

    expect(screen.getAllByLabelText(/^Level /)).toHaveLength(5);
    expect(screen.getByLabelText('Level 4, 5.00')).toBeOnTheScreen();
  });

  test('a chip shows its type under the full name', async () => {
    await openFinder();

    await press('Death spirals');

    expect(screen.getByRole('heading', { name: 'Death spirals · 5 codes' })).toBeOnTheScreen();
  });

  test('a discipline without the selected type shows all of its types', async () => {
    await openFinder();
    await press('Twists');

    await chooseDiscipline('Singles');

    expect(screen.getByRole('button', { name: 'All types' })).toBeSelected();
  });

  test('offers to lift the filters that hide a match', async () => {
    await openFinder();
    await press('Jumps');
    typeText('Search codes', 'camel');

    await press('Show all matches');

    expect(screen.getByText('Flying camel spin')).toBeOnTheScreen();
  });

  test('says that solo dance borrows a couples value, and from which season', async () => {
    await openFinder();
    await chooseDiscipline('UK solo dance');

    typeText('Search codes', 'DW1Sq');

    expect(screen.getByText('Couples value · 2025/26 season')).toBeOnTheScreen();
  });
});

describe('picking', () => {
  test('lists the codes that were added in this visit', async () => {
    await openPicker();

    await press('Add 1A, Single Axel');
    await press('Add 1T, Single toe loop');

    expect(screen.getByRole('status')).toHaveTextContent('2 added1A, 1T');
  });

  test('does not list a code that the program refused', async () => {
    await openPicker({ elements: Array.from({ length: 1_000 }, () => buildElement()) });

    await press('Add 1A, Single Axel');

    expect(screen.getByRole('status')).toHaveTextContent('Tap a code to add it');
  });

  test('explains a match that belongs to another discipline', async () => {
    await openPicker();

    typeText('Search codes', 'mohawk');

    expect(screen.getByText('The codes that match are not used in Singles.')).toBeOnTheScreen();
  });
});

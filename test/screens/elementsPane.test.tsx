import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import * as elementDescriptions from '../../src/domain/elements/describeElement';
import { readProgram } from '../../src/services/database/repositories/programRepository';
import { buildTypedProgram, formatProgram } from '../builders/elementBuilders';
import { buildProgram } from '../builders/programBuilders';
import { press, renderEditor, setAppState, typeText } from '../harness/renderApp';

const OVERLONG_NOTE = 'a'.repeat(10_001);

/** Opens the pane and returns a function that reads the program from the database. */
async function renderPane(program) {
  const { database } = await renderEditor(program, { pane: 'Elements' });
  return () => readProgram(database, program.id);
}

function submitCodes(text) {
  typeText('Type codes', text);
  fireEvent(screen.getByLabelText('Type codes'), 'submitEditing');
}

function dismissSheet() {
  act(() => screen.UNSAFE_getByProps({ enablePanDownToClose: true }).props.onClose());
}

afterEach(() => jest.restoreAllMocks());

describe('typed entry', () => {
  test('names an unknown code, adds nothing and keeps the text', async () => {
    const readStoredProgram = await renderPane(buildProgram());

    submitCodes('2A 3Lzz');

    expect(screen.getByText(/“3Lzz” is not a code/)).toBeVisible();
    expect(screen.getByLabelText('Type codes')).toHaveDisplayValue('2A 3Lzz');
    expect(readStoredProgram().elements).toEqual([]);
  });

  test('dismisses the keyboard on Return in an empty field', async () => {
    await renderPane(buildProgram());
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    submitCodes(' ');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('completes the last code from a suggestion', async () => {
    const readStoredProgram = await renderPane(buildProgram());

    typeText('Type codes', '2a fcs');
    await press(/^Use FCSp,/);
    await press('Add typed codes');

    expect(formatProgram(readStoredProgram())).toBe('2A FCSp1');
  });

  test('keeps unsubmitted text through a visit to another pane', async () => {
    await renderPane(buildProgram());
    typeText('Type codes', '3Lz+3T 2A');

    await press('Pattern', 'tab');
    await press('Elements', 'tab');

    expect(screen.getByLabelText('Type codes')).toHaveDisplayValue('3Lz+3T 2A');
  });
});

describe('note', () => {
  test.each([
    ['blur', async () => fireEvent(screen.getByLabelText('Note'), 'blur')],
    ['dismissal of the sheet', async () => dismissSheet()],
    ['a move to the background', () => setAppState('background')],
  ])('is saved on %s', async (_event, leaveField) => {
    const readStoredProgram = await renderPane(buildTypedProgram('2A'));
    await press(/^1\. 2A/);
    typeText('Note', 'Bend the knee');

    await leaveField();

    expect(readStoredProgram().elements[0].note).toBe('Bend the knee');
  });

  test('is one undo step however it was typed', async () => {
    const readStoredProgram = await renderPane(buildTypedProgram('2A'));
    await press(/^1\. 2A/);
    typeText('Note', 'Bend');
    typeText('Note', 'Bend the knee');
    await press('Done');

    await press('Undo');

    expect(readStoredProgram().elements[0].note).toBe('');
  });

  test('stays in its field with a message when it is too long to save', async () => {
    await renderPane(buildTypedProgram('2A'));
    await press(/^1\. 2A/);
    typeText('Note', OVERLONG_NOTE);

    dismissSheet();

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue(OVERLONG_NOTE);
    expect(screen.getAllByText(/^A note holds up to 10,000 characters/)).not.toHaveLength(0);
  });
});

test('shows the total after a change of level, two taps from the list', async () => {
  await renderPane(buildTypedProgram('FCSp4'));

  await press(/^1\. FCSp4/);
  await press('Level B', 'radio');

  expect(screen.getByLabelText('Program total 1.90')).toBeVisible();
});

test('shows calls and bonuses in the row', async () => {
  await renderPane(buildTypedProgram('3Lz'));
  await press(/^1\. 3Lz/);

  await press('More');
  await press('Under-rotated (<)', 'checkbox');
  await press('Second half (x)', 'checkbox');
  await press('Done');

  expect(screen.getByText('3Lz< x')).toBeVisible();
});

test('switches to the ISU total in one tap', async () => {
  await renderPane(buildTypedProgram('3Lo+2A+2A+SEQ'));

  await press('Switch to ISU 2026/27: 11.50');

  expect(screen.getByLabelText('Total element score 11.50')).toBeVisible();
});

test('scores a solo dance element once it has a value', async () => {
  await renderPane(buildTypedProgram('DSp3 CiSt2', { discipline: 'solo_dance_uk' }));
  await press(/^1\. DSp3.*Add value/);

  typeText('Base value at level 3', '4,25');
  await press('Done');

  expect(screen.getByLabelText('Total element score 4.25')).toBeVisible();
  expect(screen.getByText('1 element has no value yet')).toBeVisible();
});

test('resets an overridden base value', async () => {
  await renderPane(buildTypedProgram('2A', {}, { 0: { baseValueOverrides: { none: '5.00' } } }));
  await press(/^1\. 2A.*Own value/);

  await press('More');
  await press('Reset');

  expect(screen.getByLabelText('Program total 3.30')).toBeVisible();
});

test('moves an entry from the sheet', async () => {
  const readStoredProgram = await renderPane(buildTypedProgram('2A 3Lz+3T'));
  await press(/^2\. 3T/);

  await press('Move up');

  expect(formatProgram(readStoredProgram())).toBe('3Lz+3T 2A');
});

test('moves an entry by a screen-reader action', async () => {
  const readStoredProgram = await renderPane(buildTypedProgram('2A 3F'));

  fireEvent(screen.getByLabelText('Reorder element 1'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });

  expect(formatProgram(readStoredProgram())).toBe('3F 2A');
});

test('offers the grade scale to screen readers as an adjustable control', async () => {
  await renderPane(buildTypedProgram('3Lz'));
  await press(/^1\. 3Lz/);

  expect(screen.getByLabelText('Grade of execution')).toHaveProp('accessibilityRole', 'adjustable');
});

test('renders only the graded row of 600', async () => {
  const program = buildTypedProgram('2A '.repeat(600));
  await renderPane(program);
  await press(/^2\. 2A/);
  const describeElement = jest.spyOn(elementDescriptions, 'describeElement');

  await press('Raise GOE');

  expect(describeElement.mock.calls.map(([, element]) => element.id)).toEqual([program.elements[1].id]);
});

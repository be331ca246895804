import { createBladeSetFormSchema, createGrindFormSchema } from '../../../src/domain/blades/formSchemas';

function parseBladeSet(overrides) {
  const values = { name: 'Dance skates', intervalHours: '15', warnAtPercent: '80', ...overrides };
  return createBladeSetFormSchema(['Free skates']).safeParse(values);
}

function getMessages(result) {
  return result.error.issues.map(({ message }) => message);
}

test.each(['12.5', '12,5', ' 12.50 ', '012.5', '12.5h', '12,5 Hours'])('reads the interval "%s" as 12.5', (text) => {
  expect(parseBladeSet({ intervalHours: text }).data.intervalHours).toBe('12.5');
});

test.each([
  ['', 'Enter a number, such as 15'],
  ['NaN', 'Enter a number, such as 15'],
  ['0', 'The interval must be more than 0 hours'],
  ['-3', 'This cannot be negative'],
  ['1000', 'The interval can be up to 999 hours'],
  ['1.234', 'Use at most 2 decimal places, such as 12.25'],
])('refuses the interval "%s"', (text, expectedMessage) => {
  expect(getMessages(parseBladeSet({ intervalHours: text }))).toEqual([expectedMessage]);
});

test.each(['75', '75%', ' 75 % ', '75,0'])('reads the warning "%s" as 75', (text) => {
  expect(parseBladeSet({ warnAtPercent: text }).data.warnAtPercent).toBe(75);
});

test.each(['0', '101', '0.8'])('refuses the warning "%s"', (text) => {
  expect(getMessages(parseBladeSet({ warnAtPercent: text }))[0]).toBe('Enter a whole number from 1 to 100');
});

test.each([
  ['  ', 'Give the blade set a name'],
  [' FREE  skates ', 'Another blade set has this name. Choose a different one'],
  ['x'.repeat(61), 'Shorten the name to 60 characters'],
])('refuses the name "%s"', (name, expectedMessage) => {
  expect(getMessages(parseBladeSet({ name }))).toEqual([expectedMessage]);
});

test('accepts a grind dated today', () => {
  const details = { date: '2027-03-15', sameDayOrder: 'recorded', note: '' };

  expect(createGrindFormSchema('2027-03-15').parse(details)).toEqual(details);
});

test('refuses a future grind beside its date', () => {
  const result = createGrindFormSchema('2027-03-15').safeParse({ date: '2027-03-16', sameDayOrder: 'after', note: '' });

  expect(result.error.issues).toMatchObject([{ path: ['date'], message: expect.stringContaining('in the future') }]);
});

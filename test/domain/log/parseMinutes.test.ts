import { parseMinutes } from '../../../src/domain/log/parseMinutes';

test.each(['45', ' 45 min', '45mins', '45 Minutes'])('reads "%s" as 45 minutes', (text) => {
  expect(parseMinutes(text)).toBe(45);
});

test('refuses a fraction of a minute', () => {
  expect(() => parseMinutes('45,5')).toThrow('Use whole minutes');
});

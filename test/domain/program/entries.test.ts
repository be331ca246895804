import { listEntries } from '../../../src/domain/program/entries';
import { buildElement } from '../../builders/programBuilders';

const buildSteps = (...partners) => partners.map((partner) => buildElement({ codeId: 'LFO', partner }));
const listNumbers = (entries) => entries.map((entry) => entry.number);

test('a group is one entry', () => {
  const group = { groupId: 'group', groupKind: 'combo' };

  const entries = listEntries([buildElement(group), buildElement(group), buildElement()]);

  expect(entries.map((entry) => entry.members.length)).toEqual([2, 1]);
});

test("each partner's steps are numbered separately", () => {
  expect(listNumbers(listEntries(buildSteps('man', 'man', 'lady', 'lady')))).toEqual([1, 2, 1, 2]);
});

test('a shared step follows the higher count', () => {
  expect(listNumbers(listEntries(buildSteps('man', 'man', 'lady', 'both')))).toEqual([1, 2, 1, 3]);
});

test("a partner's view omits the other partner's steps and keeps the numbers", () => {
  expect(listNumbers(listEntries(buildSteps('man', 'man', 'lady', 'both'), 'lady'))).toEqual([1, 3]);
});

import { catalog } from '../../../src/data/catalog';
import { assertValidGroup } from '../../../src/domain/catalog/groupRules';

function createGroupCheck(codes, kind) {
  const members = codes.split('+').map((codeId) => ({ codeId }));
  return () => assertValidGroup(catalog, members, kind);
}

test.each([
  ['three jumps', '3Lz+3T+2T', 'combo'],
  ['three jumps and a linking Euler', '3A+Eu+2S+2A', 'sequence'],
  ['a jump and an Euler that awaits its next jump', '3Lz+Eu', 'combo'],
  ['two lifts', 'RoLi+SlLi', 'combo_lift'],
])('accepts %s', (_title, codes, kind) => {
  expect(createGroupCheck(codes, kind)).not.toThrow();
});

test.each([
  ['3Lz+3T+2T+2Lo', 'combo', 'A combination holds up to 3 jumps'],
  ['3Lz+2A+2A+2A', 'sequence', 'A sequence holds up to 3 jumps'],
  ['3Lz+3T+2T+Eu', 'combo', 'A combination holds up to 3 jumps'],
  ['3Lz+Eu+3S+Eu+2S', 'combo', 'A combination holds only one Euler'],
  ['RoLi+SlLi+CuLi', 'combo_lift', 'A combination lift holds up to 2 lifts'],
  ['3Lz+FCSp', 'combo', 'A combination holds only jumps, and FCSp is not one'],
  ['3Li+2A', 'combo_lift', 'A combination lift holds only lifts, and 2A is not one'],
  ['3Lz', 'combo', 'A combination needs at least 2 jumps'],
])('refuses %s as a %s: %s', (codes, kind, message) => {
  expect(createGroupCheck(codes, kind)).toThrow(message);
});

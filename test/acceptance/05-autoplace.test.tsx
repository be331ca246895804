import { screen } from '@testing-library/react-native';

import { readProgram } from '../../src/services/database/repositories/programRepository';
import { listMarkerPositions } from '../builders/patternBuilders';
import { buildElement, buildProgram } from '../builders/programBuilders';
import { press, renderEditor } from '../harness/renderApp';
import { layOutCanvas, touchRink } from '../harness/rinkCanvas';

test('Autoplace spreads every unplaced element along two drawn strokes', async () => {
  const program = buildProgram({ elements: ['3Lz', '2A', '3T', '3F'].map((codeId) => buildElement({ codeId })) });
  const { database } = await renderEditor(program);
  await layOutCanvas();

  await touchRink([
    [10, 8],
    [20, 8],
    [35, 8],
  ]);
  await touchRink([
    [45, 22],
    [30, 22],
    [20, 22],
  ]);
  await press('Autoplace');

  expect(screen.getAllByRole('button', { name: /^Marker/ })).toHaveLength(4);
  expect(listMarkerPositions(readProgram(database, program.id))).toEqual([
    [20, 8],
    [30, 8],
    [40, 22],
    [30, 22],
  ]);
});

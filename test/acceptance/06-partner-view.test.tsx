import { buildProgram } from '../builders/programBuilders';
import { press, renderEditor } from '../harness/renderApp';
import { layOutCanvas, queryStrokes, touchRink } from '../harness/rinkCanvas';

test('the man’s view of a couples dance hides the lady’s strokes', async () => {
  await renderEditor(buildProgram({ discipline: 'couples_dance' }));
  await layOutCanvas();
  await touchRink([
    [10, 15],
    [50, 15],
  ]);
  await press('Partner: Both');
  await press('Lady', 'radio');
  await touchRink([
    [10, 22],
    [50, 22],
  ]);
  expect(queryStrokes('lady')).toHaveLength(1);

  await press('Man', 'radio');

  expect(queryStrokes('lady')).toHaveLength(0);
  expect(queryStrokes('both')).toHaveLength(1);
});

import { render, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { App } from '../../App';
import { insertProgram, listProgramDetails } from '../../src/services/database/repositories/programRepository';
import { buildElement, buildProgram } from '../builders/programBuilders';
import { createTestStore } from '../harness/createTestStore';
import { press } from '../harness/renderApp';

async function createStoreWithProgram() {
  const testStore = await createTestStore();
  insertProgram(testStore.database, buildProgram({ name: 'Short' }));
  return testStore;
}

test('Retry opens a database that failed to migrate, with its data whole', async () => {
  const { services } = await createStoreWithProgram();
  services.connection.onStatement = (source) => {
    if (source === 'COMMIT') throw new Error('disk I/O error');
  };
  render(<App services={services} />);
  await screen.findByText('Your data could not be opened');
  services.connection.onStatement = undefined;

  await press('Retry');

  expect(await screen.findByRole('button', { name: 'Open Short' })).toBeVisible();
});

test('a database fault names the SQLite error', async () => {
  const { services } = await createTestStore();
  services.connection.onStatement = (source) => {
    if (source === 'COMMIT') throw new Error('disk I/O error');
  };

  render(<App services={services} />);

  expect(await screen.findByText(/disk I\/O error/)).toBeVisible();
});

test('a database from a newer version is explained and not reset', async () => {
  const { services, database } = await createStoreWithProgram();
  database.run(sql`insert into __drizzle_migrations (hash, created_at) values ('', 99999999999999)`);

  render(<App services={services} />);

  expect(await screen.findByText('Update Rinktrace')).toBeVisible();
  expect(listProgramDetails(database)).toHaveLength(1);
});

test('a rendering fault shows an explanation in place of a blank screen', async () => {
  const { services, database } = await createTestStore();
  insertProgram(database, buildProgram({ elements: [buildElement({ codeId: 'not in the catalogue' })] }));
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => undefined);

  render(<App services={services} />);

  expect(await screen.findByText('Something went wrong')).toBeVisible();
  errorLog.mockRestore();
});

import fc from 'fast-check';

import { catalog } from '../../src/data/catalog';
import { assignNewIds } from '../../src/domain/program/copyProgram';
import type { Program } from '../../src/domain/program/types';
import { RefusalError } from '../../src/domain/RefusalError';
import { scoreProgram } from '../../src/domain/scoring/scoreProgram';
import {
  deleteProgram,
  insertProgram,
  listProgramDetails,
  readProgram,
} from '../../src/services/database/repositories/programRepository';
import { readPickedFile } from '../../src/services/fileExchange';
import { importProgram, renderProgramSummary, shareProgram } from '../../src/state/sharingThunks';
import { editedProgram } from '../builders/editorArbitraries';
import { createMutatedJson } from '../builders/jsonMutations';
import { buildProgram } from '../builders/programBuilders';
import { buildPlacedProgram, createProgramText, MUSIC } from '../builders/sharingBuilders';
import { createFakeFileStore } from '../fakes/fakeFiles';
import { createTestStore } from '../harness/createTestStore';

const MEGABYTE = 1024 * 1024;

/** Replaces the ids and dates, which an import assigns afresh. */
function normalizeIdentity(program: Program): Program {
  let idCount = 0;
  return { ...assignNewIds(program, () => String((idCount += 1))), createdAt: '', updatedAt: '' };
}

function getTotal({ elements, scoringRules }: Program): string {
  return scoreProgram(catalog, elements, scoringRules).score.toFixed(2);
}

describe('sharing', () => {
  test.each(['pdf', 'json'] as const)('hands a %s file named after the program to the system', async (format) => {
    const { store, services } = await createTestStore();

    await store.dispatch(shareProgram(buildProgram({ name: 'Short' }), format));

    expect(services.sharing.requests).toMatchObject([{ format, uri: `file:///cache/Short (Rinktrace).${format}` }]);
  });

  test('prints the summary into the PDF', async () => {
    const { store, services } = await createTestStore();

    await store.dispatch(shareProgram(buildPlacedProgram(), 'pdf'));

    expect(await services.fileStore.readText(services.sharing.requests[0].uri)).toContain('3Lz+3T');
  });

  test('refuses when no target is available', async () => {
    const { store, services } = await createTestStore();
    services.sharing.hasTarget = false;

    await expect(store.dispatch(shareProgram(buildProgram(), 'json'))).rejects.toThrow('No app on this device');
  });

  test('reports a system sheet that fails to open', async () => {
    const { store, services } = await createTestStore();
    jest.spyOn(services.sharing, 'shareFile').mockRejectedValue(new Error('no activity found'));

    await expect(store.dispatch(shareProgram(buildProgram(), 'json'))).rejects.toThrow('Sharing did not open');
  });
});

describe('reading a picked file', () => {
  test.each([
    ['program', 50],
    ['backup', 200],
  ] as const)('refuses a %s over %i MB before reading it', async (kind, maxMegabytes) => {
    const fileStore = createFakeFileStore();
    const readText = jest.spyOn(fileStore, 'readText');
    const file = { ...fileStore.createPickedFile('large.json'), sizeBytes: maxMegabytes * MEGABYTE + 1 };

    await expect(readPickedFile(fileStore, kind, file)).rejects.toThrow(`can be up to ${maxMegabytes} MB`);
    expect(readText).not.toHaveBeenCalled();
  });

  test('reads a file of exactly the limit, whatever its extension', async () => {
    const fileStore = createFakeFileStore();
    const file = { ...fileStore.createPickedFile('attachment.bin', '{}'), sizeBytes: 50 * MEGABYTE };

    expect(await readPickedFile(fileStore, 'program', file)).toBe('{}');
  });

  test('names a file that cannot be read', async () => {
    const file = { uri: 'file:///cache/purged.json', name: 'purged.json', sizeBytes: 1 };

    await expect(readPickedFile(createFakeFileStore(), 'program', file)).rejects.toThrow('could not be read');
  });
});

describe('importing', () => {
  test('export then import returns an equal program with an equal score', async () => {
    const { store, services, database } = await createTestStore();

    await fc.assert(
      fc.asyncProperty(editedProgram, async (program) => {
        await store.dispatch(shareProgram(program, 'json'));
        const text = await services.fileStore.readText(services.sharing.requests.at(-1)!.uri);

        const importedProgram = readProgram(database, store.dispatch(importProgram(text)).id);

        expect(normalizeIdentity(importedProgram)).toEqual(normalizeIdentity(program));
        expect(getTotal(importedProgram)).toBe(getTotal(program));
      }),
    );
  });

  test('never overwrites the original', async () => {
    const { store, database } = await createTestStore();
    const program = buildPlacedProgram();
    insertProgram(database, program);

    store.dispatch(importProgram(createProgramText({ ...program, name: 'Edited' })));

    expect(listProgramDetails(database).map(({ name }) => name)).toEqual(['Edited', 'Short']);
    expect(readProgram(database, program.id)).toEqual(program);
  });

  test('names the music to choose again', async () => {
    const { store } = await createTestStore();

    const { mediaNotice } = store.dispatch(importProgram(createProgramText(buildProgram(MUSIC))));

    expect(mediaNotice).toContain('“Boléro.m4a”');
  });

  test('each of 2,000 mutated files adds one usable program or is refused without a change', async () => {
    const { store, database } = await createTestStore();
    const outcomeCounts = { imported: 0, refused: 0 };

    fc.assert(
      fc.property(createMutatedJson(createProgramText()), (text) => {
        try {
          const { id } = store.dispatch(importProgram(text));
          // The summary scores the program and lays out its strokes, markers and times.
          expect(renderProgramSummary(readProgram(database, id), new Date(0))).not.toMatch(/NaN|undefined/);
          deleteProgram(database, id);
          outcomeCounts.imported += 1;
        } catch (error) {
          if (!(error instanceof RefusalError)) throw error;
          expect(error.message).not.toMatch(/undefined|\[object/);
          outcomeCounts.refused += 1;
        }
        expect(listProgramDetails(database)).toEqual([]);
      }),
      { numRuns: 2000 },
    );

    expect(Math.min(outcomeCounts.imported, outcomeCounts.refused)).toBeGreaterThan(100);
  });
});

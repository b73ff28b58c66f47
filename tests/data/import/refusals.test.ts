import { zipSync } from 'fflate';

import { extractCollection } from '@/data/import/anki/extractCollection';
import { createMemorySource } from '@/data/import/createMemorySource';
import { readImportFile } from '@/data/import/readImportSource';
import { nodeSqlite } from '@/dev/fakes/nodeSqlite';
import { createAnkiCollection, createAnkiPackage } from '@/dev/fixtures/ankiPackage';
import { encodeZstdFrame } from '@/dev/fixtures/zstdEncoding';
import { createTask, previewFile } from '@/tests/support/importFiles';

const notes = [{ fields: ['el gato', 'cat'] }];
const SEQUENCE_SQL =
  'WITH RECURSIVE sequence(id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM sequence) SELECT id FROM sequence';

function createZstdPackage(content, frameOptions) {
  return zipSync({ 'collection.anki21b': encodeZstdFrame(content, frameOptions) }, { level: 0 });
}

function setDeclaredEntrySize(archive, sizeBytes) {
  const bytes = Buffer.from(archive);
  bytes.writeUInt32LE(sizeBytes, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}

async function measureExtraction(archive) {
  let writtenBytes = 0;
  const error = await extractCollection(
    createMemorySource(archive),
    (chunk) => (writtenBytes += chunk.length),
    createTask(),
  ).catch((reason) => reason);
  return { code: error?.code, writtenBytes };
}

test.each([
  ['an empty file', 'no_cards', () => ''],
  ['a header without rows', 'no_cards', () => 'front,back\n'],
  ['a package without cards', 'no_cards', () => createAnkiPackage({ notes: [] })],
  ['Latin-1 text', 'invalid_encoding', () => Buffer.from('el niño,child', 'latin1')],
  ['UTF-16 text', 'invalid_encoding', () => Buffer.from('\ufeffel gato,cat', 'utf16le')],
  ['a spreadsheet', 'unsupported_archive', () => zipSync({ 'xl/workbook.xml': new Uint8Array(10) })],
  [
    'a version 4 package',
    'unsupported_package_version',
    () => createAnkiPackage({ notes, extraEntries: { meta: Uint8Array.of(0x08, 4) } }),
  ],
  [
    'a truncated package',
    'corrupt_package',
    async () => (await createAnkiPackage({ notes })).subarray(0, 5000),
  ],
  [
    'a collection without cards table',
    'corrupt_package',
    () => createAnkiPackage({ notes, extraSql: 'DROP TABLE cards' }),
  ],
  [
    'invalid note type JSON',
    'corrupt_package',
    () => createAnkiPackage({ notes, version: 1, extraSql: "UPDATE col SET models = '{'" }),
  ],
  [
    'an endless view in place of a table',
    'corrupt_package',
    () =>
      createAnkiPackage({
        notes,
        extraSql: `DROP TABLE col; CREATE VIEW col AS SELECT max(id) AS crt FROM (${SEQUENCE_SQL})`,
      }),
  ],
  [
    'a package of 100,001 cards',
    'too_many_cards',
    () => createAnkiPackage({ notes, extraSql: `INSERT INTO cards (nid) ${SEQUENCE_SQL} LIMIT 100000` }),
  ],
  ['a list of 110,000 rows', 'too_many_cards', () => 'a,b\n'.repeat(110_000)],
])('%s is refused as %s', async (_description, code, createContent) => {
  await expect(previewFile(await createContent())).rejects.toMatchObject({ code });
});

test('an unclosed quote in CSV is refused with its row number', async () => {
  await expect(previewFile('uno,one\ndos,"two\ntres,three')).rejects.toMatchObject({
    code: 'malformed_quotes',
    rowNumber: 2,
  });
});

test.each([
  ['text_too_large', 'a,b', 30_000_001],
  ['package_too_large', 'PK\x03\x04', 2_000_000_001],
])('%s is decided from the size and the first bytes', async (code, prefix, sizeBytes) => {
  const readRange = jest.fn(async (_offset, length) => Buffer.from(prefix.padEnd(length)));

  await expect(readImportFile({ sizeBytes, readRange }, nodeSqlite, createTask())).rejects.toMatchObject({
    code,
  });
  expect(readRange.mock.calls).toEqual([[0, 30]]);
});

describe('a decompression bomb', () => {
  test('that declares its size is refused before any output', async () => {
    const archive = setDeclaredEntrySize(await createAnkiPackage({ notes, version: 1 }), 4_000_000_000);

    expect(await measureExtraction(archive)).toEqual({ code: 'collection_too_large', writtenBytes: 0 });
  });

  test('that understates its size is refused at the declared size', async () => {
    const archive = setDeclaredEntrySize(await createAnkiPackage({ notes, version: 1 }), 1000);

    expect(await measureExtraction(archive)).toEqual({ code: 'corrupt_package', writtenBytes: 0 });
  });

  test('of zeros is refused at its first block', async () => {
    const archive = createZstdPackage(new Uint8Array(0), { zeroBlockCount: 80_000 });

    expect(await measureExtraction(archive)).toEqual({ code: 'corrupt_package', writtenBytes: 0 });
  });

  test('with a 1 GiB window is refused before the window is allocated', async () => {
    const archive = createZstdPackage(await createAnkiCollection({ notes }), { windowLog: 30 });

    expect(await measureExtraction(archive)).toEqual({ code: 'collection_too_large', writtenBytes: 0 });
  });

  test('behind a valid database is refused where the database ends', async () => {
    const collection = await createAnkiCollection({ notes });
    const archive = createZstdPackage(collection, { zeroBlockCount: 80_000 });

    expect(await measureExtraction(archive)).toEqual({
      code: 'corrupt_package',
      writtenBytes: collection.length,
    });
  });
});

test('text that the platform refuses to decode is reported as invalid_encoding', async () => {
  const file = {
    ...createMemorySource(Buffer.from('a,b')),
    readText: () => Promise.reject(new Error('Code=264')),
  };

  await expect(readImportFile(file, nodeSqlite, createTask())).rejects.toMatchObject({
    code: 'invalid_encoding',
  });
});

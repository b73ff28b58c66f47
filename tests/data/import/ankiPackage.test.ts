import { unzipSync, zipSync } from 'fflate';

import { createMemorySource } from '@/data/import/createMemorySource';
import { readImportFile } from '@/data/import/readImportSource';
import { nodeSqlite } from '@/dev/fakes/nodeSqlite';
import { createAnkiCollection, createAnkiPackage } from '@/dev/fixtures/ankiPackage';
import { scheduleReview, scheduleSchema } from '@/domain/scheduler';
import { createTask, listSides, previewFile } from '@/tests/support/importFiles';

const NOTE = { fields: ['el gato', 'cat'] };
const REVIEW_CARD = { type: 2, queue: 2, due: 40, ivl: 30, factor: 2350, reps: 9, lapses: 2 };

async function previewCard(card) {
  const { cards } = await previewFile(await createAnkiPackage({ notes: [{ ...NOTE, cards: [card] }] }));
  return cards[0];
}

function encodeUint64(...values) {
  return Buffer.from(BigUint64Array.from(values, BigInt).buffer);
}

/** Stores `content` as the only entry, with every size and offset in ZIP64 records. */
function createZip64Archive(entryName, content) {
  // fflate refuses the ZIP64 extra field's id, 1, so the field is written as 2 and then renumbered.
  const extra = { 2: encodeUint64(content.length, content.length, 0) };
  const archive = Buffer.from(zipSync({ [entryName]: [content, { level: 0, extra }] }));
  const endOffset = archive.length - 22;
  const directoryOffset = archive.readUInt32LE(endOffset + 16);
  archive.writeUInt16LE(1, directoryOffset + 46 + entryName.length);
  archive
    .fill(0xff, directoryOffset + 20, directoryOffset + 28)
    .fill(0xff, directoryOffset + 42, directoryOffset + 46);
  return Buffer.concat([
    archive.subarray(0, endOffset),
    Buffer.from('PK\x06\x06'.padEnd(40, '\0')),
    encodeUint64(endOffset - directoryOffset, directoryOffset),
    Buffer.from('PK\x06\x07\0\0\0\0'),
    encodeUint64(endOffset),
    Buffer.alloc(4),
    archive.subarray(endOffset).fill(0xff, 12, 20),
  ]);
}

test.each([1, 2, 3])('a version %d package gives its cards, not the upgrade notice', async (version) => {
  const notes = [
    { ...NOTE, guid: 'a', cards: [{ ord: 1 }, { ord: 0 }] },
    { guid: 'b', noteType: 'cloze', fields: ['Tengo {{c3::dos::two}} gatos', 'tener'], cards: [{ ord: 2 }] },
  ];

  const { cards } = await previewFile(await createAnkiPackage({ version, notes }));

  expect(cards).toMatchObject([
    { sourceKey: 'anki:a:0', front: 'el gato', back: 'cat', schedule: null, isSuspended: false },
    { sourceKey: 'anki:a:1', front: 'cat', back: 'el gato' },
    { sourceKey: 'anki:b:2', front: 'Tengo [two] gatos', back: 'Tengo dos gatos\ntener' },
  ]);
});

test('a review card keeps its interval, easiness, due day and lapses', async () => {
  expect((await previewCard(REVIEW_CARD)).schedule).toEqual({
    repetitions: 7,
    easiness: 2.35,
    intervalDays: 30,
    dueAt: Date.UTC(2026, 1, 10, 4),
    lastGrade: null,
    lapses: 2,
    state: 'review',
  });
});

test('the next review multiplies the imported interval, even after a single answer in Anki', async () => {
  const { schedule } = await previewCard({ ...REVIEW_CARD, ivl: 100, reps: 1, lapses: 0 });

  expect(scheduleReview(schedule, 4, 0).intervalDays).toBe(235);
});

test('a suspended learning card is due at its timestamp and has the initial easiness', async () => {
  expect(await previewCard({ type: 1, queue: -1, due: 1_780_000_000, reps: 1 })).toMatchObject({
    isSuspended: true,
    schedule: { state: 'learning', repetitions: 0, easiness: 2.5, dueAt: 1_780_000_000_000 },
  });
});

test('a buried card is not suspended', async () => {
  expect((await previewCard({ ...REVIEW_CARD, queue: -3 })).isSuspended).toBe(false);
});

test('a card in a filtered deck keeps its original due day', async () => {
  const { schedule } = await previewCard({ ...REVIEW_CARD, due: -100_000, odid: 7, odue: 10 });

  expect(schedule.dueAt).toBe(Date.UTC(2026, 0, 11, 4));
});

test('values out of range are clamped to a valid schedule', async () => {
  const { schedule } = await previewCard({ type: 2, due: 900_000_000, ivl: 99_999, factor: 500, lapses: -1 });

  expect(scheduleSchema.parse(schedule)).toMatchObject({ easiness: 1.3, intervalDays: 36_500, lapses: 0 });
});

test('media is omitted, and a card that depends on it is skipped', async () => {
  const notes = [
    { fields: ['el sol [sound:sol.mp3]', 'sun'] },
    { fields: ['<img src="moon.png">', 'la luna'] },
    { noteType: 'cloze', fields: ['{{c1::image-occlusion:rect:left=.1}}', 'Map'] },
  ];

  const preview = await previewFile(await createAnkiPackage({ notes }));

  expect(preview).toMatchObject({
    cards: [{ front: 'el sol' }],
    skippedRows: [
      { rowNumber: 2, reason: 'media_only', excerpt: 'la luna' },
      { rowNumber: 3, reason: 'media_only' },
    ],
    counts: { mediaOmittedCount: 1 },
  });
});

test('every page of notes is read in order', async () => {
  const notes = Array.from({ length: 450 }, (_, index) => ({ fields: [`front ${index}`, `back ${index}`] }));

  expect(listSides(await previewFile(await createAnkiPackage({ notes })))).toEqual(
    notes.map(({ fields }) => fields),
  );
});

test('media entries are not read', async () => {
  const extraEntries = { 0: [new Uint8Array(8_000_000), { level: 0 }] };
  const source = createMemorySource(await createAnkiPackage({ notes: [NOTE], extraEntries }));
  const readRange = jest.spyOn(source, 'readRange');

  const { preview } = await readImportFile(source, nodeSqlite, createTask());

  expect(preview.cards).toHaveLength(1);
  expect(readRange.mock.calls.reduce((total, [, length]) => total + length, 0)).toBeLessThan(150_000);
});

test('a version 3 package that another tool has deflated is read', async () => {
  const archive = zipSync(unzipSync(await createAnkiPackage({ notes: [NOTE] })));

  expect(listSides(await previewFile(archive))).toEqual([NOTE.fields]);
});

test('a ZIP64 archive is read', async () => {
  const archive = createZip64Archive(
    'collection.anki2',
    await createAnkiCollection({ version: 1, notes: [NOTE] }),
  );

  expect(listSides(await previewFile(archive))).toEqual([NOTE.fields]);
});

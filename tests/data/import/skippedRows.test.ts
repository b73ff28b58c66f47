import { cardTextSchema } from '@/domain/card';
import { previewText } from '@/tests/support/importFiles';

const HEADER_AND_CARD = 'front,back,note\n\nuno,one,\n';

test.each([
  ['empty_front', ',two,'],
  ['empty_back', 'dos,,'],
  ['media_only', '<img src=two.png>,two,'],
  ['media_only', 'dos,[sound:two.mp3],'],
  ['front_too_long', `${'a'.repeat(501)},two,`],
  ['duplicate', 'uno,one,'],
  ['extra_cells', 'dos,two, a pair,number'],
  ['unsupported_markup', `dos,${'<b>'.repeat(600)}two</b>,`],
])('a row is skipped as %s, with its spreadsheet row number', async (reason, row) => {
  const { cards, skippedRows } = await previewText(HEADER_AND_CARD + row);

  expect(cards).toHaveLength(1);
  expect(skippedRows).toMatchObject([{ rowNumber: 4, reason }]);
});

test('a row with several cells above the header is reported', async () => {
  const { skippedRows } = await previewText(`Class,7b\n${HEADER_AND_CARD}`);

  expect(skippedRows).toEqual([{ rowNumber: 1, reason: 'above_header', excerpt: 'Class' }]);
});

test('rows with equal sides and different readings are separate cards', async () => {
  const { cards } = await previewText('word,reading,meaning\n七,しち,seven\n七,なな,seven');

  expect(new Set(cards.map((card) => card.sourceKey)).size).toBe(2);
});

test('sides of exactly 500 characters are kept whole', async () => {
  const side = 'a'.repeat(500);

  expect((await previewText(`${side}\t${side}`)).cards).toMatchObject([
    { front: side, back: side, note: '' },
  ]);
});

test('a long back continues in the note at a word boundary', async () => {
  const back = Array.from({ length: 100 }, (_, index) => `word${index}`).join(' ');

  const { cards, counts } = await previewText(`front,back,note\nterm,${back},remark`);

  expect(cards[0].back).toMatch(/ word71…$/);
  expect(cards[0].note).toMatch(/^word72 .* word99\nremark$/);
  expect(counts).toMatchObject({ overflowCount: 1, truncatedCount: 0 });
});

test('text beyond the limit of the note is truncated between code points, and counted', async () => {
  const { cards, counts } = await previewText(`term\t${'🌊'.repeat(3000)}`);

  expect(cardTextSchema.parse(cards[0])).toMatchObject({
    back: `${'🌊'.repeat(249)}…`,
    note: `${'🌊'.repeat(1999)}…`,
  });
  expect(counts.truncatedCount).toBe(1);
});

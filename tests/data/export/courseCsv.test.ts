import fc from 'fast-check';
import Papa from 'papaparse';

import { createCourseCsv } from '@/data/export/createCourseCsv';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { FakeSharing } from '@/dev/fakes/FakeSharing';
import { previewFile } from '@/tests/support/importFiles';

const FRAGMENTS = [
  ...['a', 'é', 'e\u0301', '猫', 'مرحبا', '🌊', ' ', '\n', '\t', '\u00a0'],
  ...[',', ';', '|', '"', "'", '=', '+', '-', '@', '#', '```', ' - '],
  ...[
    '<b>x</b>',
    '&amp;',
    '[sound:a.mp3]',
    '{{c1::x}}',
    'front',
    'back',
    '#html:true',
    '#columns:a',
    'sep=;',
  ],
];

async function exportCards(cards, title = 'Kitchen') {
  const sharing = new FakeSharing();
  await sharing.shareFile(createCourseCsv(title, cards, new FakeClock(0)));
  return sharing.sharedFiles[0];
}

test('the file has a byte order mark, Anki directives and quoted cells', async () => {
  const { text } = await exportCards([
    { front: 'la olla', back: 'pot, "pan"', example: 'Una\nolla', note: '' },
  ]);

  expect(text).toBe(
    '\ufeff#separator:comma\r\n#html:false\r\n#notetype:Basic\r\n#columns:Front,Back,Example,Note\r\n' +
      '"la olla","pot, ""pan""","Una\nolla",""\r\n',
  );
});

test.each(['=1+1', '+34 600', '-ción', '@SUM(A1)', '=A1\n+A2', '＝1+1'])(
  'the cell %j is escaped as text',
  async (value) => {
    const { text } = await exportCards([{ front: value, back: value, example: value, note: value }]);

    expect(Papa.parse(text, { delimiter: ',' }).data[4]).toEqual(Array(4).fill(`'${value}`));
  },
);

test('any cards import back unchanged', async () => {
  const optionalText = fc
    .string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 5 })
    .map((text) => text.trim());
  const requiredText = optionalText.filter((text) => text !== '');
  const card = fc.record({
    front: requiredText,
    back: requiredText,
    example: optionalText,
    note: optionalText,
  });

  await fc.assert(
    fc.asyncProperty(fc.array(card, { minLength: 1 }), async (cards) => {
      expect((await previewFile((await exportCards(cards)).text)).cards).toMatchObject(cards);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('equal cards in several chunks all import back', async () => {
  const cards = Array(1200).fill({ front: 'sí', back: 'yes', example: '', note: '' });

  expect((await previewFile((await exportCards(cards)).text)).cards).toMatchObject(cards);
});

test.each([
  ['../Verbs: A/B?', 'Verbs A B.csv'],
  ['日本語 N5', '日本語 N5.csv'],
  ['🌊', 'wordtide.csv'],
])('the title %j gives the file name %j', async (title, expectedFileName) => {
  expect((await exportCards([], title)).fileName).toBe(expectedFileName);
});

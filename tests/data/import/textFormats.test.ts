import { listSides, previewFile, previewText } from '@/tests/support/importFiles';

const EXPECTED_SIDES = [
  ['la casa', 'house, home'],
  ['el niño', 'child'],
  ['el mar', 'sea'],
];
const CSV_ROWS = 'la casa,"house, home"\nel niño,child\nel mar,sea\n';
const CSV = `word,meaning\n${CSV_ROWS}`;
const TSV_ROWS = 'la casa\thouse, home\nel niño\tchild\nel mar\tsea';

test.each([
  ['without a header', CSV_ROWS],
  ['with CRLF line ends', CSV.replaceAll('\n', '\r\n')],
  ['with CR line ends', CSV.replaceAll('\n', '\r')],
  ['with mixed line ends', CSV.replace('\n', '\r\n')],
  ['with a byte order mark', `\ufeff${CSV}`],
  ['with decomposed accents', CSV.normalize('NFD')],
  ['with no-break spaces', CSV.replaceAll(' ', '\u00a0')],
  ['with control characters', CSV.replace('child', '\u001b[32mchild\u001b[0m\0')],
  ['with leftover HTML', CSV.replace('child', '<b>child</b>&nbsp;')],
  ['with empty rows', `${CSV.replaceAll('\n', '\n \n')},\n,\n`],
  ['with a trailing separator', CSV.replaceAll('\n', ',\n')],
  ['with a title above the header', `Week 1,\n,\n${CSV}`],
  ['with a title and no header', `Week 1\n\n${TSV_ROWS}`],
  ['with comments', `# Nouns, part 1\n${CSV_ROWS}# End`],
  ['with an upper-case header', `WORD , MEANING \n${CSV_ROWS}`],
  ['with language names as the header', `Spanish,English\n${CSV_ROWS}`],
  ['with a German header', `Wort,Übersetzung\n${CSV_ROWS}`],
  ['with reversed columns', 'meaning,word\n"house, home",la casa\nchild,el niño\nsea,el mar'],
  ['with semicolons', TSV_ROWS.replaceAll('\t', ';')],
  ['with a separator line for Excel', `sep=;\n${TSV_ROWS.replaceAll('\t', ';')}`],
  ['with a space after each comma', 'la casa, "house, home"\nel niño, child\nel mar, sea'],
  ['with every cell quoted', '"la casa","house, home"\n"el niño","child"\n"el mar","sea"'],
  ['with dashes', TSV_ROWS.replaceAll('\t', ' - ')],
  ['with colons', TSV_ROWS.replaceAll('\t', ': ')],
  ['inside a code fence', `\`\`\`csv\n${CSV}\`\`\``],
  [
    'as a Markdown table',
    `| Word | Meaning |\n|---|---|\n${TSV_ROWS.replace(/^(.*)\t(.*)$/gm, '| $1 | $2 |')}`,
  ],
  ['by Quizlet with tabs', TSV_ROWS],
  ['by Quizlet with commas', TSV_ROWS.replaceAll('\t', ',')],
  ['by Quizlet with commas and semicolons', 'la casa,house, home;el niño,child;el mar,sea;'],
  ['by Quizlet with tabs and semicolons', TSV_ROWS.replaceAll('\n', ';')],
])('a list saved %s gives the same cards and source keys', async (_description, text) => {
  const preview = await previewFile(text);

  expect(listSides(preview)).toEqual(EXPECTED_SIDES);
  expect(preview).toEqual(await previewFile(CSV));
});

test('custom separators allow a line break inside a definition', async () => {
  const preview = await previewText('ser@@to be\n(permanent)%%ir@@to go%%', {
    columnSeparator: '@@',
    rowSeparator: '%%',
  });

  expect(listSides(preview)).toEqual([
    ['ser', 'to be\n(permanent)'],
    ['ir', 'to go'],
  ]);
});

test.each([
  ['a semicolon in a single row', 'el vaso\tcup; glass', ['el vaso', 'cup; glass']],
  [
    'a leading quotation mark',
    '"Hola", dijo\t"Hello," she said\nsí\tyes',
    ['"Hola", dijo', '"Hello," she said'],
  ],
  ['a hash sign', '#\thash sign\n@\tat sign', ['#', 'hash sign']],
  ['angle brackets', 'a < b\t<adjective> smaller', ['a < b', '<adjective> smaller']],
  ['a column name and its translation', 'Wort\tword\nHaus\thouse', ['Wort', 'word']],
  ['a language name and its translation', 'inglés\tEnglish\nruso\tRussian', ['inglés', 'English']],
  ['a leading apostrophe', "'s morgens\tin the morning", ["'s morgens", 'in the morning']],
  ['a zero-width non-joiner', 'می\u200cروم\tI go', ['می\u200cروم', 'I go']],
])('the first card keeps %s', async (_description, text, expectedSides) => {
  expect(listSides(await previewText(text))[0]).toEqual(expectedSides);
});

test('a later row that looks like a header is a card', async () => {
  const preview = await previewText('up,down\nfront,back\nleft,right');

  expect(preview.cards.map((card) => card.front)).toEqual(['up', 'front', 'left']);
});

test('quoted line breaks survive the boundaries between parse windows', async () => {
  const expectedSides = Array.from({ length: 4000 }, (_, index) => [
    `term ${index}`,
    `first, "${index}"\nsecond`,
  ]);
  const text = expectedSides.map(([front, back]) => `${front},"${back.replaceAll('"', '""')}"`).join('\n');

  expect(listSides(await previewText(text))).toEqual(expectedSides);
});

test('multi-byte characters survive the boundaries between read chunks', async () => {
  const expectedSides = Array.from({ length: 1000 }, (_, index) => [`${index}番`, '🌊海'.repeat(60)]);

  expect(listSides(await previewFile(expectedSides.join('\n')))).toEqual(expectedSides);
});

test('a row longer than a parse window is read whole', async () => {
  const preview = await previewText(`sol\t"sun<img src=""data:${'A'.repeat(100_000)}"">"\nluna\tmoon`);

  expect(listSides(preview)).toEqual([
    ['sol', 'sun'],
    ['luna', 'moon'],
  ]);
});

describe('an Anki text export', () => {
  const DIRECTIVES = '#separator:tab\n#html:true\n#guid column:1\n#notetype column:2\n#tags column:5\n';

  test('skips the metadata columns and converts HTML', async () => {
    const { cards } = await previewFile(`${DIRECTIVES}"#a1"\tBasic\tel pan\tbread<br>loaf &amp; roll\tfood`);

    expect(cards).toEqual([
      { sourceKey: 'anki:#a1:0', front: 'el pan', back: 'bread\nloaf & roll', example: '', note: '' },
    ]);
  });

  test('gives one card for each cloze number', async () => {
    const { cards } = await previewFile(
      `${DIRECTIVES}b2\tCloze\t{{c1::Yo}} {{c2::soy::ser}} Ana\tI am Ana\t`,
    );

    expect(cards).toMatchObject([
      { sourceKey: 'anki:b2:0', front: '[...] soy Ana', back: 'Yo soy Ana\nI am Ana' },
      { sourceKey: 'anki:b2:1', front: 'Yo [ser] Ana', back: 'Yo soy Ana\nI am Ana' },
    ]);
  });

  test('is still read after a spreadsheet has changed its separator', async () => {
    const preview = await previewFile('#separator:tab;\n#html:false;\nel pan;bread\nla sal;salt');

    expect(listSides(preview)).toEqual([
      ['el pan', 'bread'],
      ['la sal', 'salt'],
    ]);
  });
});

import { readImportText } from '@/data/import/readImportSource';
import { assignColumnRole } from '@/data/import/text/assignColumnRole';
import { createTask, listSides, previewText } from '@/tests/support/importFiles';

test.each([
  [
    'known names',
    'id,expression,reading,meaning,tags\n1,猫,ねこ,cat,n5',
    'ignored front reading back ignored',
  ],
  ['`front` rather than `term`', 'term,front,back\ngato,el gato,cat', 'ignored front back'],
  [
    'compound names',
    'Word type,German word,Example sentence,English meaning\nnoun,Hund,Der Hund bellt.,dog',
    'ignored front example back',
  ],
  ['a language beside a translation', 'Translation,French\ncat,le chat', 'back front'],
  [
    'pinyin and traditional characters',
    '马\t馬\tma3\tmǎ\thorse\n鱼\t魚\tyu2\tyú\tfish',
    'front ignored ignored reading back',
  ],
  [
    'the same columns reversed',
    'horse\tmǎ\tma3\t馬\t马\nfish\tyú\tyu2\t魚\t鱼',
    'back reading ignored ignored front',
  ],
  ['kana', '猫\tねこ\tcat\n犬\tいぬ\tdog', 'front reading back'],
  ['a phonetic transcription', 'ship\t/ʃɪp/\tel barco\ncat\t/kæt/\tel gato', 'front reading back'],
  ['row numbers', '1\tel gato\tcat\n2\tel perro\tdog', 'ignored front back'],
  ['numbers as terms', '1\tuno\n2\tdos', 'front back'],
  ['example sentences', 'gato\tcat\tEl gato duerme.\nperro\tdog\tMi perro ladra.', 'front back example'],
  ['a third column', 'gato\tcat\tmasculine\nmesa\ttable\tfeminine', 'front back note'],
])('the proposal recognizes %s', async (_description, text, expectedRoles) => {
  const { columnRoles } = await readImportText(text, {}, createTask());

  expect(columnRoles.join(' ')).toBe(expectedRoles);
});

test('the note starts with the reading, unless the reading repeats the front', async () => {
  const { cards } = await previewText('notes,word,reading,meaning\nanimal,猫,ねこ,cat\n,はい,はい,yes');

  expect(cards.map((card) => card.note)).toEqual(['ねこ\nanimal', '']);
});

test.each([
  [true, 'sana,merkitys\nkissa,cat', [['kissa', 'cat']]],
  [
    false,
    'question,answer\nday,night',
    [
      ['question', 'answer'],
      ['day', 'night'],
    ],
  ],
])('hasHeader: %s overrides the detection', async (hasHeader, text, expectedSides) => {
  expect(listSides(await previewText(text, { hasHeader }))).toEqual(expectedSides);
});

test.each([
  [1, 'front', ['back', 'front', 'note', 'ignored']],
  [3, 'back', ['front', 'ignored', 'note', 'back']],
  [3, 'note', ['front', 'back', 'note', 'note']],
])('giving column %d the role %s leaves one front and one back', (columnIndex, role, expectedRoles) => {
  expect(assignColumnRole(['front', 'back', 'note', 'ignored'], columnIndex, role)).toEqual(expectedRoles);
});

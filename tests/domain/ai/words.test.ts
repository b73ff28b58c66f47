import { createSelectionCard, splitReply, toggleWord } from '@/domain/ai/wordSelection';
import { alignWords, locateGlosses } from '@/functions/src/ai/wordSpans';

function toGlosses(entries) {
  return entries.map((entry) => ({ text: entry.split('=')[0], gloss: entry.split('=')[1] }));
}

function createSentence(lang, text, words = [], phrases = []) {
  return {
    text,
    translation: 'The translation',
    words: alignWords(text, toGlosses(words), lang),
    phrases: locateGlosses(text, toGlosses(phrases), lang),
  };
}

test.each([
  ['Chinese', 'zh', '你想喝什么？', ['你=you', '想=want', '喝=drink', '什么=what'], null],
  ['Japanese', 'ja', 'はしはどこ？', ['はし=bridge', 'は=topic', 'どこ=where'], null],
  ['Thai', 'th', 'วันนี้อากาศดี', ['วันนี้=today', 'อากาศ=weather', 'ดี=good'], null],
  ['a repeated word', 'es', 'No, no sé.', ['No=no', 'no=not', 'sé=know'], null],
  ['an omitted word', 'es', 'La casa a la venta', ['a=for'], ['La=', 'casa=', 'a=for', 'la=', 'venta=']],
  ['an omitted Chinese word', 'zh', '我喜欢咖啡', ['喜欢=like'], ['我=', '喜欢=like', '咖啡=']],
  ['an invented word', 'es', 'Quiero té', ['querer=want', 'té=tea'], ['Quiero=', 'té=tea']],
  [
    'punctuation and letter case',
    'es',
    '¿Qué (tal)?',
    ['¿qué=what', '(tal)?=such', '?=mark'],
    ['Qué=what', 'tal=such'],
  ],
  ['an emoji', 'es', '😀 Hola', ['Hola=hello'], null],
  ['a cut before a Thai vowel mark', 'th', 'ดี', ['ด=x'], ['ดี=']],
])('alignWords handles %s', (_description, lang, text, modelWords, expected) => {
  const { words } = createSentence(lang, text, modelWords);

  expect(words.map(({ start, end, gloss }) => `${text.slice(start, end)}=${gloss}`)).toEqual(
    expected ?? modelWords,
  );
});

test.each([
  ['es', 'Hola, ¿qué tal?', ['Hola, ', '¿qué ', 'tal? ']],
  ['fr', 'Dis « oui » !', ['Dis ', '« oui » ! ']],
  ['en', 'Say "yes" now', ['Say ', '"yes" ', 'now ']],
  ['ja', '彼は「駅」。', ['彼', 'は', '「駅」。']],
])('splitReply keeps the punctuation of %s with its word', (lang, text, expected) => {
  expect(splitReply([createSentence(lang, text)])).toEqual([expected]);
});

test.each([
  [[2, 2], 4, [2, 4]],
  [[2, 2], 0, [0, 2]],
  [[2, 2], 2, [2, 2]],
  [[1, 3], 1, [2, 3]],
  [[1, 3], 3, [1, 2]],
  [[1, 3], 2, [2, 2]],
])('in range %j, toggling word %i selects %j', ([firstIndex, lastIndex], wordIndex, expected) => {
  expect(toggleWord({ firstIndex, lastIndex }, wordIndex)).toEqual({
    firstIndex: expected[0],
    lastIndex: expected[1],
  });
});

describe('createSelectionCard', () => {
  const text = 'Te echo de menos.';
  const sentence = createSentence(
    'es',
    text,
    ['Te=you', 'echo=throw', 'de=of', 'menos=less'],
    ['echo de menos=I miss'],
  );

  test.each([
    ['a word', 3, 3, { front: 'menos', back: 'less', example: text }],
    ['an expression', 1, 3, { front: 'echo de menos', back: 'I miss', example: text }],
    ['any other phrase', 0, 1, { front: 'Te echo', back: 'you throw', example: text }],
    ['the whole sentence', 0, 3, { front: text, back: 'The translation', example: '' }],
  ])('prefills %s', (_description, firstIndex, lastIndex, expected) => {
    expect(createSelectionCard(sentence, { firstIndex, lastIndex })).toMatchObject(expected);
  });

  test.each([
    ['zh', '你想喝什么？', ['你=you', '想=want', '喝=drink', '什么=what'], '想喝'],
    ['ja', '何を飲みますか？', ['何=what', 'を=object', '飲みます=drink', 'か=question'], 'を飲みます'],
    ['th', 'คุณอยากดื่มอะไร', ['คุณ=you', 'อยาก=want', 'ดื่ม=drink', 'อะไร=what'], 'อยากดื่ม'],
  ])('adds no spaces to a phrase in %s', (lang, unspacedText, words, expected) => {
    expect(
      createSelectionCard(createSentence(lang, unspacedText, words), { firstIndex: 1, lastIndex: 2 }).front,
    ).toBe(expected);
  });
});

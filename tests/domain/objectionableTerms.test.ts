import { findObjectionableTerm } from '@/functions/src/publishing/findObjectionableTerm';

test.each([
  ['en', 'What the FUCK!', 'fuck'],
  ['en-GB', 'ｓｈｉｔ', 'shit'],
  ['es', 'Qué mierda', 'mierda'],
  ['nb', 'din drittsekk', 'drittsekk'],
  ['zh', '这是色情内容', '色情'],
  ['ja', 'これはポルノです', 'ポルノ'],
])('in %s, "%s" is refused', (lang, text, expectedTerm) => {
  expect(findObjectionableTerm(['hello', text], lang)).toBe(expectedTerm);
});

test.each([
  ['en', 'a class assignment about Essex'],
  ['en', 'Dogs bite'],
  ['sv', 'slut'],
  ['tr', 'I am ile başlayan cümleler'],
  ['fr', 'En espagnol, con veut dire avec'],
  ['pl', 'jajko'],
  ['pt', 'comer'],
  ['it', 'il pesce'],
  ['ja', '女の子'],
  ['zh', '牛奶'],
  ['sw', 'habari'],
])('in %s, "%s" is allowed', (lang, text) => {
  expect(findObjectionableTerm([text], lang)).toBeNull();
});

import { UI_LANGUAGES } from '@/domain/languages';
import { findObjectionableTerm } from '@/functions/src/publishing/findObjectionableTerm';

test.each([
  ['en', 'What the FUCK!', 'fuck'],
  ['en-GB', 'ｓｈｉｔ', 'shit'],
  ['es', 'Qué mierda', 'mierda'],
  ['en', 'sh\u200Bit', 'shit'],
  ['el', 'ΜΑΛΑΚΑΣ', 'μαλακας'],
  ['uk', 'ку\u0301рва', 'курва'],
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
  ['sv', 'att sätta på radion'],
  ['tr', 'I am ile başlayan cümleler'],
  ['fr', 'En espagnol, con veut dire avec'],
  ['pl', 'jajko'],
  ['pt', 'comer'],
  ['it', 'il pesce'],
  ['ja', '女の子'],
  ['zh', '牛奶'],
  ['el', 'Ο γάμος είναι αύριο. Τα μαλάκια ζουν στη θάλασσα.'],
  ['uk', 'Вона застрахує будинок'],
  ['ro', 'O curbă și un pulover'],
  ['id', 'anjing dan babi'],
  ['hi', 'चांद'],
  ['sw', 'habari'],
])('in %s, "%s" is allowed', (lang, text) => {
  expect(findObjectionableTerm([text], lang)).toBeNull();
});

// prettier-ignore
const COMMON_OBSCENITIES = {
  en: 'fuck', pl: 'kurwa', de: 'Arschloch', es: 'puta', fr: 'putain', it: 'cazzo', pt: 'caralho', nl: 'klootzak',
  ru: 'нахуй', uk: 'хуйло', cs: 'kurva', sv: 'fitta', da: 'fisse', nb: 'fitte', fi: 'vittu', tr: 'orospu',
  el: 'πουτάνα', hu: 'kurva', ro: 'pizdă', ja: 'まんこ', ko: '씨발', zh: '操你妈', ar: 'شرموطة', hi: 'चूतिया', id: 'kontol',
};

test.each(UI_LANGUAGES)('a common obscenity is refused in the script of %s', (lang) => {
  expect(findObjectionableTerm([COMMON_OBSCENITIES[lang]], lang)).not.toBeNull();
});

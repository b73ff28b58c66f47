import fc from 'fast-check';

import { createSearchTokens, matchesSearchText, selectSearchToken } from '@/domain/catalog/searchTokens';

function isFound(title, searchText) {
  return (
    createSearchTokens(title).includes(selectSearchToken(searchText)) && matchesSearchText(title, searchText)
  );
}

test.each([
  ['English: travel phrasebook', 'TRAV'],
  ['English: travel phrasebook', 'phrase eng'],
  ['English: travel phrasebook', 'english t'],
  ['Español básico', 'espanol BASI'],
  ['Pierwsze słowa', 'slowa'],
  ['Straße und Verkehr', 'strasse'],
  ['İngilizce: ilk kelimeler', 'ingilizce'],
  ['Αγγλικά: πρώτες λέξεις', 'ΠΡΩΤΕΣ'],
  ['Geschäftsenglisch', 'geschaftsenglisch'],
  ['英语旅行会话手册', '旅行'],
  ['英语旅行会话手册', '手册 英语'],
  ['はじめての英単語', '単語'],
  ['ビジネス英語', 'ﾋﾞｼﾞﾈｽ'],
  ['TOEFL対策', '対策 toefl'],
  ['영어 여행 회화', '여해'],
  ['الإِنْجِلِيزِيَّة للسفر', 'الانجليزية'],
  ['अंग्रेज़ी: पहले शब्द', 'शब्द'],
])('"%s" is found by "%s"', (title, searchText) => {
  expect(isFound(title, searchText)).toBe(true);
});

test.each([
  ['English: travel phrasebook', 'ravel'],
  ['English: travel phrasebook', 'english trains'],
  ['Geschäftsenglisch', 'geschaftsessen'],
  ['英语旅行会话手册', '旅游'],
])('"%s" is not found by "%s"', (title, searchText) => {
  expect(isFound(title, searchText)).toBe(false);
});

test('search text without a word does not restrict the query', () => {
  expect(selectSearchToken(' ?! ')).toBeNull();
});

test('a title stays found at every keystroke of typing it', () => {
  const titles = fc.string({ unit: fc.constantFrom(...'abcÉßıΣ 英語ビー한글𠮷-1'), maxLength: 30 });
  fc.assert(
    fc.property(titles, fc.nat(30), (title, typedLength) => {
      const searchText = Array.from(title).slice(0, typedLength).join('');
      return selectSearchToken(searchText) === null || isFound(title, searchText);
    }),
    { seed: 1, numRuns: 500 },
  );
});

import { buildPublisherCourses } from '@/content/buildPublisherCourses';
import { LEXICON_ENTRIES } from '@/content/lexicon';
import { getCatalogCardId, getPublisherCourseId } from '@/domain/catalog/catalogIds';
import { parseCourseSource } from '@/domain/catalog/courseSource';
import { COURSE_SERIES } from '@/domain/catalog/series';
import { removeHints } from '@/domain/catalog/spokenText';
import { UI_LANGUAGES } from '@/domain/languages';

const SCRIPT_PATTERNS = {
  ar: /\p{Script=Arabic}/u,
  el: /\p{Script=Greek}/u,
  hi: /\p{Script=Devanagari}/u,
  ja: /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u,
  ko: /\p{Script=Hangul}/u,
  ru: /\p{Script=Cyrillic}/u,
  uk: /\p{Script=Cyrillic}/u,
  zh: /\p{Script=Han}/u,
};

let courses;

beforeAll(async () => {
  // parseCourseSource checks text lengths, empty sides, duplicate keys and the presence of media.
  courses = (await buildPublisherCourses()).map(parseCourseSource);
});

function hasScriptOf(lang, text) {
  return (SCRIPT_PATTERNS[lang] ?? /\p{Script=Latin}|^\d/u).test(text);
}

/** Lists, without repeats, the cards for which `isFaulty(card, manifest)` holds. */
function findCards(isFaulty) {
  const faultyCards = courses.flatMap(({ manifest, cards }) =>
    cards.filter((card) => isFaulty(card, manifest)),
  );
  return [...new Set(faultyCards.map((card) => `${card.key}: ${card.front} = ${card.back}`))];
}

function findManifests(fields) {
  return courses
    .map(({ manifest }) => manifest)
    .filter((manifest) => Object.entries(fields).every(([name, value]) => manifest[name] === value));
}

function findCard(courseKey, cardKey) {
  return courses.find(({ manifest }) => manifest.key === courseKey).cards.find(({ key }) => key === cardKey);
}

function findDuplicates(values) {
  const seenValues = new Set();
  return values.filter((value) => seenValues.size === seenValues.add(value).size);
}

describe('the catalog', () => {
  test('has 300 to 400 courses', () => {
    expect(courses.length).toBeGreaterThanOrEqual(300);
    expect(courses.length).toBeLessThanOrEqual(400);
  });

  test.each(COURSE_SERIES)('has a course in the %s series', (series) => {
    expect(findManifests({ series })).not.toEqual([]);
  });

  test('has no two courses with one key', () => {
    expect(findDuplicates(courses.map(({ manifest }) => manifest.key))).toEqual([]);
  });

  test('has no two courses with the same cards', () => {
    const contents = courses.map(({ cards }) =>
      cards
        .map((card) => card.front + card.back)
        .sort()
        .join(),
    );

    expect(findDuplicates(contents)).toHaveLength(0);
  });

  test('sells exactly the exam, business and film courses', () => {
    const soldKeys = findManifests({})
      .filter(({ productId }) => productId)
      .map(({ key }) => key);

    expect(soldKeys).toEqual(
      findManifests({})
        .map(({ key }) => key)
        .filter((key) => /^(exam|business|film)\./.test(key)),
    );
  });
});

describe.each(UI_LANGUAGES)('for %s', (lang) => {
  test('native speakers have at least 10 courses', () => {
    expect(findManifests({ langFrom: lang }).length).toBeGreaterThanOrEqual(10);
  });

  test('native speakers have at least 2 free courses', () => {
    expect(findManifests({ langFrom: lang, premium: false }).length).toBeGreaterThanOrEqual(2);
  });

  test("native speakers have a beginners' course in each major language", () => {
    const targets = findManifests({ langFrom: lang, series: 'comprehensive', level: 'A1' }).map(
      ({ langTo }) => langTo,
    );

    expect([...targets, lang]).toEqual(
      expect.arrayContaining(lang === 'en' ? UI_LANGUAGES : ['en', 'es', 'fr', 'de', 'it']),
    );
  });

  test('a picture course needs no native language', () => {
    expect(findManifests({ langFrom: lang, langTo: lang, cardKind: 'image' })).toHaveLength(1);
  });

  test('titles and descriptions use its script', () => {
    const texts = findManifests({ langFrom: lang }).flatMap(({ title, description }) => [title, description]);

    expect(texts.filter((text) => !hasScriptOf(lang, text))).toEqual([]);
  });
});

describe('every card', () => {
  test('has a front in the script of the target language', () => {
    expect(findCards((card, { langTo }) => !hasScriptOf(langTo, card.front))).toEqual([]);
  });

  test('has a back in the script of the native language', () => {
    expect(findCards((card, { langFrom }) => !hasScriptOf(langFrom, card.back))).toEqual([]);
  });

  test('in Arabic, Chinese, Hindi or Korean has a Latin reading', () => {
    const languages = ['ar', 'hi', 'ko', 'zh'];

    expect(
      findCards(
        ({ phoneticReading = '' }, { langTo }) =>
          languages.includes(langTo) && !/\p{Script=Latin}/u.test(phoneticReading),
      ),
    ).toEqual([]);
  });

  test('in Japanese has a reading that ends in a Hepburn romanization', () => {
    const pattern = /(^| · )[a-km-pr-uwyzāīūēō~' ,.?!-]+$/i;

    expect(
      findCards(({ phoneticReading = '' }, { langTo }) => langTo === 'ja' && !pattern.test(phoneticReading)),
    ).toEqual([]);
  });

  test('with kanji has kana before its romanization', () => {
    const hasKanji = ({ front }, { langTo }) => langTo === 'ja' && /\p{Script=Han}/u.test(removeHints(front));

    expect(
      findCards(
        (card, manifest) => hasKanji(card, manifest) && !/^[ぁ-ヺー〜、。！ ]+ · /.test(card.phoneticReading),
      ),
    ).toEqual([]);
  });

  test('is spoken without hints, gaps and attachment marks', () => {
    expect(findCards(({ speech }) => /[()（）_〜…→]|^-|-$/.test(speech?.text ?? ''))).toEqual([]);
  });

  test('with options has its answer among them', () => {
    const lacksAnswer = ({ front, back }) =>
      front
        .match(/\n\((.+ \/ .+)\)$/)?.[1]
        .split(' / ')
        .includes(back) === false;

    expect(findCards(lacksAnswer)).toEqual([]);
  });

  test('that states the length of its answer states it correctly', () => {
    const hasWrongLength = ({ front, back }) => {
      const match = front.match(/(\d+) (letters|words)\)$/);
      return match && Number(match[1]) !== back.split(match[2] === 'words' ? ' ' : '').length;
    };

    expect(findCards(hasWrongLength)).toEqual([]);
  });

  test('that is a sentence has been translated', () => {
    const isUntranslated = (card, { langFrom, langTo }) =>
      langFrom !== langTo && card.front === card.back && /[.?!]$/.test(card.front);

    expect(findCards(isUntranslated)).toEqual([]);
  });
});

describe('every course', () => {
  test('between two languages has equal sides on few of its cards', () => {
    // Single words can be equal, such as "taxi". Portuguese and Spanish share many: "comer", "dormir", "azul".
    const getMaxRatio = ({ langFrom, langTo }) => (langFrom === 'pt' && langTo === 'es' ? 0.15 : 0.08);
    const faultyCourses = courses.filter(
      ({ manifest, cards }) =>
        manifest.langFrom !== manifest.langTo &&
        cards.filter((card) => card.front === card.back).length >= cards.length * getMaxRatio(manifest),
    );

    expect(faultyCourses.map(({ manifest }) => manifest.key)).toEqual([]);
  });

  test.each(['front', 'imageFile', 'videoFile'])('has no two cards with one %s', (field) => {
    expect(
      courses.flatMap(({ cards }) => findDuplicates(cards.flatMap((card) => card[field] ?? []))),
    ).toEqual([]);
  });

  test('that can be studied back to front has no two cards with one back', () => {
    const bilingualCourses = courses.filter(({ manifest }) => manifest.langFrom !== manifest.langTo);

    expect(bilingualCourses.flatMap(({ cards }) => findDuplicates(cards.map((card) => card.back)))).toEqual(
      [],
    );
  });
});

test('the lexicon has 1,500 entries, 300 of them with an image', () => {
  expect([LEXICON_ENTRIES.length, LEXICON_ENTRIES.filter((entry) => entry.image).length]).toEqual([
    1500, 300,
  ]);
});

test('a noun without an article shows its gender, which is not spoken', () => {
  expect(findCard('beginner.en.pl', 'house')).toMatchObject({ front: 'dom (m)', speech: { text: 'dom' } });
});

test.each([
  ['beginner.en.ja', 'hello', 'konnichiwa'],
  ['beginner.en.ja', 'cat', 'ねこ · neko'],
  ['travel.en.ja', 't15', 'Toire wa doko desu ka?'],
  ['travel.en.ja', 't16', 'えいごを はなせますか。 · Eigo o hanasemasu ka?'],
  ['beginner.en.zh', 'hello', 'nǐ hǎo'],
])('in %s, card %s has the reading "%s"', (courseKey, cardKey, expectedReading) => {
  expect(findCard(courseKey, cardKey).phoneticReading).toBe(expectedReading);
});

test('a Japanese word is spoken from its reading', () => {
  expect(findCard('beginner.en.ja', 'cat')).toMatchObject({ front: '猫', speech: { text: 'ねこ' } });
});

test('a Japanese sentence is spoken from its text', () => {
  const { cards } = courses.find(({ manifest }) => manifest.key === 'travel.en.ja');

  expect(cards.map(({ speech }) => speech.text)).toContain('頭が痛いです。');
});

test('a picture card shows the gender but no hint', () => {
  expect(findCard('picture.pl.pl', 'castle')).toMatchObject({ front: 'zamek (m)', back: 'zamek (m)' });
});

test("a children's card shows neither a hint nor a gender", () => {
  expect(findCard('kids.en.de', 'chips')).toMatchObject({ front: 'die Pommes frites', back: 'chips' });
});

test("a children's card keeps the hint of a word that two cards share", () => {
  expect(findCard('kids.pl.en', 'orange-colour').front).toBe('orange (colour)');
});

test('an exam card has its task, sentences and cue on separate lines', () => {
  expect(findCard('exam.fce.en.en', 'transformation-020').front).toBe(
    'Keep the meaning, using the key word\n\nWe have no petrol left.\n→ We have ___ petrol.\n(RUN, 3 words)',
  );
});

test('a grammar card speaks the completed sentence', () => {
  expect(findCard('basicGrammar.de.de', 'a1-001').speech).toEqual({ text: 'Ich bin müde.' });
});

test('a released card keeps its id', () => {
  const { key } = findCard('beginner.pl.en', 'hello');

  expect(getCatalogCardId(getPublisherCourseId('beginner.pl.en'), key)).toBe('CDZGFikxNTe4l31Z');
});

import type { ColumnRole } from './textTable';

export interface ColumnNameMatch {
  /** A column named after a language holds one side of the card, but the name does not say which. */
  readonly role: ColumnRole | 'language';
  /** Names with the same meaning have the same group. */
  readonly synonymGroup: string;
  /** Among columns with the same role, the lowest rank wins: `front` before `term`. */
  readonly rank: number;
}

// Space-separated, in order of preference. Roles are listed in the order in which they decide a compound name.
const NAMES_BY_ROLE: Record<ColumnRole, string> = {
  ignored:
    '# id guid uuid no nr number index rank tags tag deck level lesson chapter category type pos audio image',
  example:
    'example examples sentence usage context beispiel ejemplo exemple esempio exemplo przykład пример 例文 例句 예문 مثال',
  reading:
    'reading pronunciation pinyin kana hiragana furigana romaji romanization transliteration transcription ipa aussprache pronunciación prononciation транскрипция 読み 拼音 발음 النطق',
  note: 'note notes comment comments extra hint notiz notizen nota notas notatka примечание メモ 备注 메모 ملاحظة',
  back: 'back answer definition definitions meaning meanings translation translations gloss rückseite antwort bedeutung übersetzung reverso respuesta definición significado traducción verso réponse traduction retro risposta definizione significato traduzione resposta tradução tył odpowiedź znaczenie tłumaczenie vertaling betekenis anlam çeviri ответ значение перевод переклад 裏面 意味 訳 背面 释义 意思 翻译 뜻 의미 المعنى الترجمة',
  front:
    'front question term terms word words expression phrase vocabulary vocab headword lemma verb idiom kanji hanzi simplified character vorderseite frage begriff wort anverso pregunta término palabra recto terme mot fronte domanda termine parola frente pergunta termo palavra przód pytanie słowo woord kelime вопрос термин слово 表面 単語 正面 单词 词语 단어 الكلمة',
};

const LANGUAGE_NAMES = [
  'english englisch inglés anglais inglese angielski английский 英語 英语 영어',
  'spanish español spanisch espagnol',
  'french français französisch francés',
  'german deutsch alemán allemand',
  'italian italiano',
  'portuguese português',
  'dutch nederlands',
  'polish polski',
  'czech čeština',
  'swedish svenska',
  'norwegian norsk',
  'danish dansk',
  'finnish suomi',
  'hungarian magyar',
  'romanian română',
  'greek ελληνικά',
  'turkish türkçe',
  'russian русский',
  'ukrainian українська',
  'arabic العربية',
  'hebrew עברית',
  'persian فارسی',
  'hindi हिन्दी',
  'chinese mandarin 中文',
  'japanese 日本語',
  'korean 한국어',
  'vietnamese',
  'indonesian',
  'thai ไทย',
  'latin',
];

/** Keeps a compound name such as `meaning_english` below every exact name. */
const COMPOUND_NAME_RANK = 1000;

function splitWords(name: string): string[] {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|\([^()]*\)/g, '')
    .toLowerCase()
    .split(/[\s_*.:/-]+/)
    .filter((word) => word !== '');
}

function createMatches(names: string, role: ColumnNameMatch['role']): [string, ColumnNameMatch][] {
  return splitWords(names).map((word, rank) => [word, { role, synonymGroup: names, rank }]);
}

const ROLE_PRECEDENCE = [...(Object.keys(NAMES_BY_ROLE) as ColumnRole[]), 'language' as const];
const MATCHES_BY_WORD = new Map(
  ROLE_PRECEDENCE.flatMap((role) =>
    (role === 'language' ? LANGUAGE_NAMES : [NAMES_BY_ROLE[role]]).flatMap((names) =>
      createMatches(names, role),
    ),
  ),
);

/** Matches a column name in which every word is known, ignoring case, accents and text in parentheses. */
export function matchColumnName(name: string): ColumnNameMatch | undefined {
  const matches = splitWords(name).map((word) => MATCHES_BY_WORD.get(word));
  if (matches.length <= 1) return matches[0];
  if (!matches.every((match) => match !== undefined)) return undefined;
  matches.sort((first, second) => ROLE_PRECEDENCE.indexOf(first.role) - ROLE_PRECEDENCE.indexOf(second.role));
  return { ...matches[0], rank: COMPOUND_NAME_RANK };
}

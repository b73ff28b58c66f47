import type { TableColumn } from './textTable';

const MAJORITY_FRACTION = 0.8;
const MIN_CATEGORY_SAMPLE_COUNT = 10;
const MAX_CATEGORY_DISTINCT_FRACTION = 0.2;

const NUMBER_OR_URL_PATTERN = /^([\d\s.,:/-]+|https?:\/\/\S+)$/;
const CHINESE_OR_JAPANESE_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u;
const KANA_PATTERN = /^[\p{Script=Hiragana}\p{Script=Katakana}\p{P}\p{S}\sー]+$/u;
const NUMBERED_PINYIN_PATTERN = /[a-zü:][1-5]/i;
const ACCENTED_PINYIN_PATTERN = /[āēīōūǖáéíóúǘǎěǐǒǔǚàèìòùǜ]/i;
const PHONETIC_PATTERN = /^[/[].*[/\]]$|[ˈˌːɪʊʃʒ]/;

function getFilledValues({ sampleValues }: TableColumn): string[] {
  return sampleValues.filter((value) => value !== '');
}

function matchesMostValues(column: TableColumn, pattern: RegExp): boolean {
  const values = getFilledValues(column);
  const matchCount = values.filter((value) => pattern.test(value)).length;
  return matchCount > 0 && matchCount >= values.length * MAJORITY_FRACTION;
}

export function hasValues(column: TableColumn): boolean {
  return getFilledValues(column).length > 0;
}

export function isMostlyFilled(column: TableColumn): boolean {
  return getFilledValues(column).length >= column.sampleValues.length / 2;
}

/** Detects row numbers, dates, links, and categories such as a lesson or a part of speech. */
export function isMetadataColumn(column: TableColumn): boolean {
  const values = getFilledValues(column);
  const isCategory =
    values.length >= MIN_CATEGORY_SAMPLE_COUNT &&
    new Set(values).size <= values.length * MAX_CATEGORY_DISTINCT_FRACTION;
  return isCategory || matchesMostValues(column, NUMBER_OR_URL_PATTERN);
}

export function isChineseOrJapaneseColumn(column: TableColumn): boolean {
  return matchesMostValues(column, CHINESE_OR_JAPANESE_PATTERN);
}

/** Returns the columns that transcribe `termColumn`, the most readable notation first. */
export function findReadingColumns<Column extends TableColumn>(
  columns: readonly Column[],
  termColumn: Column,
): Column[] {
  const patterns = isChineseOrJapaneseColumn(termColumn)
    ? [KANA_PATTERN, ACCENTED_PINYIN_PATTERN, NUMBERED_PINYIN_PATTERN, PHONETIC_PATTERN]
    : [PHONETIC_PATTERN];
  return patterns.flatMap((pattern) =>
    columns.filter((column) => column !== termColumn && matchesMostValues(column, pattern)),
  );
}

/** Detects sentences that contain the term of their row. Inflection hides the term in some of them. */
export function isExampleColumn(column: TableColumn, termColumn: TableColumn): boolean {
  const examples = column.sampleValues.filter((value, index) => {
    const term = termColumn.sampleValues[index].toLowerCase();
    return term !== '' && value.length > term.length && value.toLowerCase().includes(term);
  });
  return examples.length >= column.sampleValues.length / 2;
}

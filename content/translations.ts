import { z } from 'zod';

import type { CardSource } from '@/domain/catalog/courseSource';
import { removeHints, removeNotation } from '@/domain/catalog/spokenText';

import type { LanguagePair } from './languagePairs';
import { optionalCellSchema, readSourceTable, requiredCellSchema } from './sourceTable';

/** The table of each directory that holds the English text and, except for examples, defines the rows. */
const ENGLISH_TABLE_NAMES = {
  business: 'entries',
  examples: 'en',
  film: 'lines',
  lexicon: 'entries',
  phrases: 'entries',
};

type TranslatedDirectory = keyof typeof ENGLISH_TABLE_NAMES;

const translationSchema = z.object({
  id: requiredCellSchema,
  text: requiredCellSchema,
  gender: optionalCellSchema,
  reading: optionalCellSchema,
  romanization: optionalCellSchema,
});

export type Translation = z.output<typeof translationSchema>;

const cachedTables = new Map<string, ReadonlyMap<string, Translation>>();

export function getTranslation(directoryName: TranslatedDirectory, lang: string, id: string): Translation {
  const tableName = `${directoryName}/${lang === 'en' ? ENGLISH_TABLE_NAMES[directoryName] : lang}`;
  if (!cachedTables.has(tableName)) {
    cachedTables.set(
      tableName,
      new Map(readSourceTable(tableName, translationSchema).map((row) => [row.id, row])),
    );
  }
  const translation = cachedTables.get(tableName)?.get(id);
  if (!translation) throw new Error(`${tableName}.tsv has no row with id "${id}"`);
  return translation;
}

/** Gives "dom (m)", or "zamek (budowla; m)" if the text ends in a hint. */
export function appendGender({ text, gender }: Translation): string {
  if (!gender) return text;
  const label = gender.replace('mf', 'm/f');
  return text.endsWith(')') ? `${text.slice(0, -1)}; ${label})` : `${text} (${label})`;
}

/** Gives "ねこ · neko". Omits a `reading` that repeats `text`. */
function formatPhoneticReading({ text, reading, romanization }: Translation): string {
  const isReadingRedundant = reading.replaceAll(' ', '') === removeHints(text);
  return [isReadingRedundant ? '' : reading, romanization].filter(Boolean).join(' · ');
}

/** A kanji without context has several readings, so a Japanese word is synthesized from its kana. */
function getJapaneseWordSpeech({ reading }: Translation): string {
  // A lone は is read as the particle "wa".
  return reading === 'は' ? 'ハ' : reading;
}

export function createTranslationCard(
  directoryName: TranslatedDirectory,
  { langFrom, langTo }: LanguagePair,
  id: string,
): CardSource {
  const target = getTranslation(directoryName, langTo, id);
  const isJapaneseWord = langTo === 'ja' && directoryName === 'lexicon';
  return {
    key: id,
    front: appendGender(target),
    back: getTranslation(directoryName, langFrom, id).text,
    phoneticReading: formatPhoneticReading(target),
    speech: { text: removeNotation(isJapaneseWord ? getJapaneseWordSpeech(target) : target.text) },
  };
}

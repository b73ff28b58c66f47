import { foldText } from '@/domain/foldText';

const MAX_PREFIX_LENGTH = 10;
const PAIR_PREFIX_LENGTH = 3;

// Thai, Khmer, kana and Han, which are written without spaces.
const UNSPACED_CHARACTERS = '\\u0E00-\\u0E7F\\u1780-\\u17FF\\u3005\\u3041-\\u30FA\\u30FC\\u3400-\\u9FFF';
const UNSPACED_RUN_PATTERN = new RegExp(`([${UNSPACED_CHARACTERS}]+)`);

function isUnspaced(word: string): boolean {
  return UNSPACED_RUN_PATTERN.test(word);
}

function splitWords(text: string): string[] {
  return foldText(text)
    .split(/[^\p{L}\p{N}]+/u)
    .flatMap((word) => word.split(UNSPACED_RUN_PATTERN))
    .filter((word) => word !== '');
}

/** In an unspaced script any character can start a word, so every suffix of a run counts as one. */
function listTitleWords(title: string): string[] {
  return splitWords(title).flatMap((word) =>
    isUnspaced(word) ? Array.from(word, (_, index) => word.slice(index)) : word,
  );
}

function getPrefix(word: string, length: number): string {
  return Array.from(word).slice(0, length).join('');
}

/** One token for every two words. A query allows one token, and a pair is far more selective than a word. */
function listPairTokens(words: readonly string[]): string[] {
  const pairableWords = words.filter((word) => word.length >= PAIR_PREFIX_LENGTH && !isUnspaced(word));
  const prefixes = [...new Set(pairableWords.map((word) => getPrefix(word, PAIR_PREFIX_LENGTH)))];
  return prefixes.flatMap((prefix, index) =>
    prefixes.slice(index + 1).map((otherPrefix) => [prefix, otherPrefix].sort().join(' ')),
  );
}

/** The tokens that a catalog entry stores for its `title`. */
export function createSearchTokens(title: string): string[] {
  const words = listTitleWords(title);
  const prefixes = words.flatMap((word) =>
    Array.from({ length: MAX_PREFIX_LENGTH }, (_, index) => getPrefix(word, index + 1)),
  );
  return [...new Set([...prefixes, ...listPairTokens(words)])];
}

/** A token that every title matching `searchText` has. Null if `searchText` has no word. */
export function selectSearchToken(searchText: string): string | null {
  const words = splitWords(searchText).sort((first, second) => second.length - first.length);
  if (words.length === 0) return null;
  return listPairTokens(words)[0] ?? getPrefix(words[0], MAX_PREFIX_LENGTH);
}

/** Whether each word of `searchText`, in any order, starts a word of `title`. */
export function matchesSearchText(title: string, searchText: string): boolean {
  const titleWords = listTitleWords(title);
  return splitWords(searchText).every((word) => titleWords.some((titleWord) => titleWord.startsWith(word)));
}

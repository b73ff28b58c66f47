import type { CardText } from '@/domain/card';

import { appendSentenceSeparator, type Sentence } from './chat';

/** Indexes into a sentence's `words`, both inclusive. */
interface WordRange {
  readonly firstIndex: number;
  readonly lastIndex: number;
}

export function selectWord(wordIndex: number): WordRange {
  return { firstIndex: wordIndex, lastIndex: wordIndex };
}

export function isWordSelected({ firstIndex, lastIndex }: WordRange, wordIndex: number): boolean {
  return firstIndex <= wordIndex && wordIndex <= lastIndex;
}

/** A word outside `range` extends it, a word at either end leaves it, and a word inside replaces it. */
export function toggleWord(range: WordRange, wordIndex: number): WordRange {
  const { firstIndex, lastIndex } = range;
  if (!isWordSelected(range, wordIndex) || firstIndex === lastIndex) {
    return { firstIndex: Math.min(firstIndex, wordIndex), lastIndex: Math.max(lastIndex, wordIndex) };
  }
  if (wordIndex === firstIndex) return { firstIndex: firstIndex + 1, lastIndex };
  if (wordIndex === lastIndex) return { firstIndex, lastIndex: lastIndex - 1 };
  return selectWord(wordIndex);
}

/** The back is the gloss of the word or expression, the sentence's translation, or the glosses in order. */
export function createSelectionCard(sentence: Sentence, { firstIndex, lastIndex }: WordRange): CardText {
  const words = sentence.words.slice(firstIndex, lastIndex + 1);
  if (words.length > 1 && words.length === sentence.words.length) {
    return { front: sentence.text, back: sentence.translation, example: '', note: '' };
  }

  const { start } = sentence.words[firstIndex];
  const { end } = sentence.words[lastIndex];
  const phrase = sentence.phrases.find((span) => span.start === start && span.end === end);
  const glosses = words.map(({ gloss }) => gloss).filter((gloss) => gloss !== '');
  return {
    front: sentence.text.slice(start, end),
    back: phrase?.gloss || glosses.join(' '),
    example: sentence.text,
    note: '',
  };
}

/** Punctuation stays with the word that it touches, and an opening mark with the next word. */
function splitAtWords({ text, words }: Sentence): string[] {
  const startIndexes = words.map(({ start }, wordIndex) => {
    if (wordIndex === 0) return 0;
    const gap = text.slice(words[wordIndex - 1].end, start);
    const prefix = /[\p{Ps}\p{Pi}¿¡]+$|«\s$|(?<=\s)\S+$/u.exec(gap)?.[0] ?? '';
    return start - prefix.length;
  });
  return startIndexes.map((startIndex, wordIndex) => text.slice(startIndex, startIndexes[wordIndex + 1]));
}

/** Splits each sentence into one part per word, for line wrapping. The parts include all spaces and marks. */
export function splitReply(sentences: readonly Sentence[]): string[][] {
  return sentences.map((sentence) =>
    splitAtWords({ ...sentence, text: appendSentenceSeparator(sentence.text) }),
  );
}

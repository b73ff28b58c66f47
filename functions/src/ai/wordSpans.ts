import type { GlossedSpan } from '@/domain/ai/chat';
import { getPrimaryLanguage, isUnspacedLanguage } from '@/domain/languages';

import type { Gloss } from './prompts/conversationPrompt';

type Span = Pick<GlossedSpan, 'start' | 'end'>;

const WORD_CHARACTER = String.raw`[\p{L}\p{M}\p{N}]`;
const OUTER_PUNCTUATION_PATTERN = /^[^\p{L}\p{M}\p{N}]+|[^\p{L}\p{M}\p{N}]+$/gu;

/** Finds `term` in any letter case and, in a language written with spaces, only as whole words. */
export function findTermSpans(text: string, term: string, lang: string): Span[] {
  const escapedTerm = term.replace(OUTER_PUNCTUATION_PATTERN, '').replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  if (escapedTerm === '') return [];
  const pattern = isUnspacedLanguage(lang)
    ? String.raw`${escapedTerm}(?!\p{M})`
    : `(?<!${WORD_CHARACTER})${escapedTerm}(?!${WORD_CHARACTER})`;
  return Array.from(text.matchAll(new RegExp(pattern, 'giu')), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

export function segmentWords(text: string, lang: string): Span[] {
  const segmenter = new Intl.Segmenter(getPrimaryLanguage(lang), { granularity: 'word' });
  return [...segmenter.segment(text)]
    .filter(({ isWordLike }) => isWordLike)
    .map(({ index, segment }) => ({ start: index, end: index + segment.length }));
}

/** Gives each gloss the first free occurrence of its text. A gloss whose text does not occur is dropped. */
export function locateGlosses(text: string, glosses: readonly Gloss[], lang: string): GlossedSpan[] {
  const spans: GlossedSpan[] = [];
  for (const { text: term, gloss } of glosses) {
    const freeSpan = findTermSpans(text, term, lang).find(({ start, end }) =>
      spans.every((span) => end <= span.start || span.end <= start),
    );
    if (freeSpan) spans.push({ ...freeSpan, gloss: gloss.trim() });
  }
  return spans;
}

/** Returns every word of `text` in order. Words that the model left out or misspelled get an empty gloss. */
export function alignWords(text: string, glosses: readonly Gloss[], lang: string): GlossedSpan[] {
  const glossedSpans = locateGlosses(text, glosses, lang);
  const remainingText = glossedSpans.reduce(
    (maskedText, { start, end }) =>
      maskedText.slice(0, start) + ' '.repeat(end - start) + maskedText.slice(end),
    text,
  );
  const otherSpans = segmentWords(remainingText, lang).map((span) => ({ ...span, gloss: '' }));
  return [...glossedSpans, ...otherSpans].sort((first, second) => first.start - second.start);
}

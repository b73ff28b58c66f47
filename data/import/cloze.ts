import { assertMarkupLimit, MAX_MARKUP_DEPTH } from './markupLimits';

export interface RenderedCloze {
  /** The text with each active deletion replaced by `[hint]` or `[...]`. */
  readonly question: string;
  /** The text with every deletion revealed. */
  readonly answer: string;
  /** The contents of the active deletions. Empty if the text has no deletion with the requested number. */
  readonly deletedTexts: readonly string[];
}

interface OpenDeletion {
  readonly isActive: boolean;
  question: string;
  answer: string;
  hint?: string;
}

const OPENING_TAG_PATTERN = /\{\{c([\d,]+)::/g;
const TAG_PATTERN = /(\{\{c[\d,]+::|\}\})/;
const HINT_SEPARATOR = '::';

/** Returns the distinct deletion numbers in `text`, in ascending order. Each one is a card. */
export function listClozeNumbers(text: string): number[] {
  if (!text.includes('{{c')) return [];
  const numbers = [...text.matchAll(OPENING_TAG_PATTERN)].flatMap((match) => match[1].split(',').map(Number));
  return [...new Set(numbers)].sort((first, second) => first - second);
}

/** Renders the card for `clozeNumber` from text with `{{c1::answer::hint}}` deletions, which may be nested. */
export function renderCloze(text: string, clozeNumber: number): RenderedCloze {
  const stack: OpenDeletion[] = [{ isActive: false, question: '', answer: '' }];
  const deletedTexts: string[] = [];

  for (const token of text.split(TAG_PATTERN)) {
    const current = stack[stack.length - 1];
    const openedNumbers = listClozeNumbers(token);
    if (openedNumbers.length > 0) {
      assertMarkupLimit('Cloze nesting depth', stack.length, MAX_MARKUP_DEPTH);
      stack.push({ isActive: openedNumbers.includes(clozeNumber), question: '', answer: '' });
    } else if (token === '}}' && stack.length > 1) {
      stack.pop();
      const parent = stack[stack.length - 1];
      parent.question += current.isActive ? `[${current.hint || '...'}]` : current.question;
      parent.answer += current.answer;
      if (current.isActive) deletedTexts.push(current.answer);
    } else {
      const hintIndex = stack.length > 1 ? token.indexOf(HINT_SEPARATOR) : -1;
      const content = hintIndex < 0 ? token : token.slice(0, hintIndex);
      if (hintIndex >= 0) current.hint = token.slice(hintIndex + HINT_SEPARATOR.length);
      current.question += content;
      current.answer += content;
    }
  }

  // Deletions that were never closed remain on the stack and are displayed as ordinary text.
  return {
    question: stack.map((deletion) => deletion.question).join(''),
    answer: stack.map((deletion) => deletion.answer).join(''),
    deletedTexts,
  };
}

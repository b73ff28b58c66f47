import { foldText } from './foldText';

/** Returns a test for whether a result of `foldText` contains every word of `query`, in any order. */
export function createTextMatcher(query: string): (foldedText: string) => boolean {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return (foldedText) => words.every((word) => foldedText.includes(word));
}

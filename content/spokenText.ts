/** Removes parenthesized hints and alternative endings: "bat (animal)", "Chciał(a)bym". */
export function removeHints(text: string): string {
  return text.replace(/\s*[(（][^)）]*[)）]/g, '').trim();
}

/** Returns `sentence` with `answer` in its gap, and without its cue. */
export function fillGap(sentence: string, answer: string): string {
  return removeHints(sentence).replace('___', () => answer);
}

const ROUND_MULTIPLIERS = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8, 10];

/** The smallest round number that is at least `maxValue` and whose half is a positive integer. */
export function getAxisMaximum(maxValue: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(1, maxValue)));
  const candidates = ROUND_MULTIPLIERS.map((multiplier) => Math.round(multiplier * magnitude));
  return Math.min(...candidates.filter((candidate) => candidate >= maxValue && candidate % 2 === 0));
}

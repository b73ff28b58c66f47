export const MAX_MARKUP_LENGTH = 1_000_000;
export const MAX_MARKUP_DEPTH = 500;

/** One card's markup would take too long to convert. The import skips that card and continues. */
export class MarkupLimitError extends Error {
  override readonly name = 'MarkupLimitError';
}

export function assertMarkupLimit(quantityName: string, value: number, limit: number): void {
  if (value > limit)
    throw new MarkupLimitError(`${quantityName} must be at most ${limit}, received ${value}.`);
}

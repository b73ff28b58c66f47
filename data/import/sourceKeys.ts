// A card's id derives from its source key, so changing a key format makes a repeated import add duplicates.

/** The same note has the same key in a package and in a text export with a GUID column. */
export function createAnkiSourceKey(guid: string, ordinal: number): string {
  return `anki:${guid}:${ordinal}`;
}

/**
 * Creates keys for rows without a GUID. A key depends on the front and the back, not on the row's position,
 * the separator or the other columns. Rows with equal sides are numbered in order of appearance.
 */
export class TextSourceKeyFactory {
  private readonly variantIndexesBySides = new Map<string, Map<string, number>>();

  /** Rows with equal sides get the same key only if their `variant` is equal too. */
  createKey(front: string, back: string, variant: string): string {
    const sides = `${front}\u001f${back}`;
    const variantIndexes = this.variantIndexesBySides.get(sides) ?? new Map<string, number>();
    const variantIndex = variantIndexes.get(variant) ?? variantIndexes.size;
    this.variantIndexesBySides.set(sides, variantIndexes.set(variant, variantIndex));
    return `text:${variantIndex}:${sides}`;
  }
}

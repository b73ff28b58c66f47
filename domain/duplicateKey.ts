/** Fronts with equal keys are duplicates. Accents count, because they distinguish words such as "si" and "sí". */
export function getDuplicateKey(front: string): string {
  return front.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
}

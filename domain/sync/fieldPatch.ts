import { z } from 'zod';

import { timestampSchema } from '@/domain/localDate';

/** When each field was last changed. A field that still has its initial value has no stamp. */
export const fieldStampsSchema = z.record(z.string(), timestampSchema);

interface StampedDocument {
  readonly fieldStamps: Readonly<Record<string, number>>;
}

interface FieldPatch<Fields> {
  readonly fields: Partial<Fields>;
  readonly stamp: number;
}

/**
 * Returns the `fields` that differ from `document`, or null if none does. The stamp is `now`, raised above every
 * stamp that the device has seen, so that the patch also wins over an edit from a clock that was ahead.
 */
export function createFieldPatch<Fields extends object>(
  document: NoInfer<Fields> & StampedDocument,
  fields: Partial<Fields>,
  now: number,
): FieldPatch<Fields> | null {
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) =>
      value !== undefined && JSON.stringify(value) !== JSON.stringify(document[name as keyof Fields]),
  );
  if (changedEntries.length === 0) return null;
  const stamp = Math.max(now, ...Object.values(document.fieldStamps).map((fieldStamp) => fieldStamp + 1));
  return { fields: Object.fromEntries(changedEntries) as Partial<Fields>, stamp };
}

/** Each field takes the greatest (stamp, JSON value). Returns `document` itself if no field changes. */
export function applyFieldPatch<Document extends StampedDocument>(
  document: Document,
  { fields, stamp }: FieldPatch<NoInfer<Document>>,
): Document {
  let result = document;
  for (const [name, value] of Object.entries(fields)) {
    const currentStamp = document.fieldStamps[name] ?? -1;
    const isLater =
      stamp === currentStamp
        ? JSON.stringify(value) > JSON.stringify(document[name as keyof Document])
        : stamp > currentStamp;
    if (isLater) result = { ...result, [name]: value, fieldStamps: { ...result.fieldStamps, [name]: stamp } };
  }
  return result;
}

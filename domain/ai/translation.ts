import { z } from 'zod';

import { idSchema } from '@/domain/ids';
import { timestampSchema } from '@/domain/localDate';

/** `users/{userId}/translations/{id}`. */
export const translationSchema = z.object({
  id: idSchema,
  userId: z.string(),
  srcLang: z.string(),
  dstLang: z.string(),
  /** What the user said or typed. */
  transcript: z.string(),
  translated: z.string(),
  createdAt: timestampSchema,
});

export const languagePairSchema = translationSchema.pick({ srcLang: true, dstLang: true });

export type Translation = Readonly<z.infer<typeof translationSchema>>;
export type LanguagePair = Readonly<z.infer<typeof languagePairSchema>>;

/** From the user's language into the one being learned. If they are equal, the target is a common other one. */
export function getDefaultLanguagePair(nativeLang: string, targetLang: string): LanguagePair {
  const otherLang = nativeLang === 'en' ? 'es' : 'en';
  return { srcLang: nativeLang, dstLang: targetLang === nativeLang ? otherLang : targetLang };
}

export function swapLanguages({ srcLang, dstLang }: LanguagePair): LanguagePair {
  return { srcLang: dstLang, dstLang: srcLang };
}

/** Choosing the other side's language swaps the pair. */
export function updateLanguagePair(pair: LanguagePair, changes: Partial<LanguagePair>): LanguagePair {
  const updatedPair = { ...pair, ...changes };
  return updatedPair.srcLang === updatedPair.dstLang ? swapLanguages(pair) : updatedPair;
}

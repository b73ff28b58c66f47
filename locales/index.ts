import type { UiLanguage } from '@/domain/languages';

import type en from './en.json';

type PluralForms = { one: string; other: string };

type KeyPaths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPaths<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = KeyPaths<typeof en>;

export type Messages = { [key: string]: string | Messages };

// require() defers evaluating a language until it is selected.
export const MESSAGE_LOADERS: Partial<Record<UiLanguage, () => Messages>> & { en: () => Messages } = {
  ar: () => require('./ar.json'),
  de: () => require('./de.json'),
  en: () => require('./en.json'),
  ja: () => require('./ja.json'),
};

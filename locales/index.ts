import type { UiLanguage } from '@/domain/languages';

import type { en } from './en';

type PluralForms = { one: string; other: string };

type KeyPaths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPaths<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = KeyPaths<typeof en>;

export type Messages = { [key: string]: string | Messages };

/* eslint-disable @typescript-eslint/no-require-imports -- require() defers evaluation until the language is selected. */
export const MESSAGE_LOADERS: Partial<Record<UiLanguage, () => Messages>> & { en: () => Messages } = {
  en: () => require('./en').en,
};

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
export const MESSAGE_LOADERS: Record<UiLanguage, () => Messages> = {
  ar: () => require('./ar.json'),
  cs: () => require('./cs.json'),
  da: () => require('./da.json'),
  de: () => require('./de.json'),
  el: () => require('./el.json'),
  en: () => require('./en.json'),
  es: () => require('./es.json'),
  fi: () => require('./fi.json'),
  fr: () => require('./fr.json'),
  hi: () => require('./hi.json'),
  hu: () => require('./hu.json'),
  id: () => require('./id.json'),
  it: () => require('./it.json'),
  ja: () => require('./ja.json'),
  ko: () => require('./ko.json'),
  nb: () => require('./nb.json'),
  nl: () => require('./nl.json'),
  pl: () => require('./pl.json'),
  pt: () => require('./pt.json'),
  ro: () => require('./ro.json'),
  ru: () => require('./ru.json'),
  sv: () => require('./sv.json'),
  tr: () => require('./tr.json'),
  uk: () => require('./uk.json'),
  zh: () => require('./zh.json'),
};

import { z } from 'zod';

import type { CourseManifest, CourseSource } from '@/domain/catalog/courseSource';
import { isUnspacedLanguage } from '@/domain/languages';

import type { LanguagePair } from './languagePairs';
import { readSourceTable, requiredCellSchema } from './sourceTable';

/** A course without its media files. */
export type CourseText = Omit<CourseSource, 'mediaFiles'>;

type Placeholders = Readonly<Record<string, string>>;

interface DescriptionOptions {
  /** Distinguishes courses of one template and language pair. */
  readonly variant?: string;
  readonly placeholders?: Placeholders;
  /** Defaults to the template's own description. */
  readonly descriptionKeys?: readonly string[];
  /** Credits besides that of the text. */
  readonly creditKeys?: readonly string[];
}

const templateSchema = z.object({ key: requiredCellSchema, text: requiredCellSchema });

export function formatTemplate(lang: string, key: string, placeholders: Placeholders): string {
  const template = readSourceTable(`catalog/${lang}`, templateSchema).find((row) => row.key === key);
  if (!template) throw new Error(`catalog/${lang}.tsv has no row with key "${key}"`);
  const text = template.text.replace(/\{(\w+)\}/g, (_match, name: string) => {
    if (!(name in placeholders))
      throw new Error(`catalog/${lang}.tsv, "${key}": unknown placeholder {${name}}`);
    return placeholders[name];
  });
  // Many languages write the names of languages in lower case.
  return text[0].toLocaleUpperCase(lang) + text.slice(1);
}

/**
 * Returns the manifest fields that come from the templates in the native language.
 * Course and card ids derive from `key`, so renaming a template or variant discards users' progress.
 */
export function describeCourse(
  templateName: string,
  { langFrom, langTo }: LanguagePair,
  options: DescriptionOptions = {},
): Pick<CourseManifest, 'key' | 'title' | 'description' | 'credits' | 'langFrom' | 'langTo'> {
  const { variant, descriptionKeys = [`${templateName}.description`], creditKeys = [] } = options;
  const language = new Intl.DisplayNames(langFrom, { type: 'language' }).of(langTo) ?? langTo;
  const formatText = (key: string): string =>
    formatTemplate(langFrom, key, { language, ...options.placeholders });
  return {
    key: [templateName, variant, langFrom, langTo].filter(Boolean).join('.'),
    title: formatText(`${templateName}.title`),
    description: descriptionKeys.map(formatText).join(isUnspacedLanguage(langFrom) ? '' : ' '),
    credits: ['credits.text', ...creditKeys].map(formatText),
    langFrom,
    langTo,
  };
}

import { I18n } from 'i18n-js';
import * as pluralRules from 'make-plural';

import type { UiLanguage } from '@/domain/languages';

import { MESSAGE_LOADERS, type TranslationKey } from './index';

export type TranslationParams = { count?: number } & Record<string, string | number>;
export type Translate = (key: TranslationKey, params?: TranslationParams) => string;

const PLACEHOLDER_PATTERN = /%\{(\w+)\}/g;

export function createTranslate(locale: UiLanguage): Translate {
  const numberFormat = new Intl.NumberFormat(locale);
  const i18n = new I18n({ [locale]: MESSAGE_LOADERS[locale]() }, { locale });

  i18n.pluralization.register(locale, (_i18n, count) => [pluralRules[locale](count), 'other']);

  // Unlike the default, this formats numbers for `locale` and never expands a placeholder inside a value.
  i18n.interpolate = (_i18n, message, params): string =>
    message.replace(PLACEHOLDER_PATTERN, (placeholder, name: string) => {
      const value: unknown = params[name] ?? placeholder;
      return typeof value === 'number' ? numberFormat.format(value) : String(value);
    });

  return (key, params) => i18n.t(key, params);
}

import { getCalendars, getLocales } from 'expo-localization';
import { createContext, useMemo, type ReactElement, type ReactNode } from 'react';

import { getTextDirection, type TextDirection, type UiLanguage } from '@/domain/languages';
import { createFormatters, type Formatters } from '@/locales/createFormatters';
import { createTranslate, type Translate } from '@/locales/createTranslate';

import { useRequiredContext } from './useRequiredContext';

export type I18nValue = Formatters & {
  t: Translate;
  locale: UiLanguage;
  direction: TextDirection;
  isRtl: boolean;
};

const I18nContext = createContext<I18nValue | null>(null);

type I18nProviderProps = { locale: UiLanguage; children: ReactNode };

export function I18nProvider({ locale, children }: I18nProviderProps): ReactElement {
  const value = useMemo((): I18nValue => {
    const t = createTranslate(locale);
    const direction = getTextDirection(locale);
    const deviceFormats = {
      languageTags: getLocales().map(({ languageTag }) => languageTag),
      uses24HourClock: getCalendars()[0].uses24hourClock,
    };
    return {
      t,
      locale,
      direction,
      isRtl: direction === 'rtl',
      ...createFormatters(locale, t, deviceFormats),
    };
  }, [locale]);

  return <I18nContext value={value}>{children}</I18nContext>;
}

export function useI18n(): I18nValue {
  return useRequiredContext(I18nContext, 'I18nProvider');
}

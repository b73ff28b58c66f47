import { getPrimaryLanguage, isStudyLanguage, type UiLanguage } from '@/domain/languages';

import type { Translate } from './createTranslate';
import { LANGUAGE_NAME_LOADERS } from './languageNames';

const DATE_STYLES = {
  short: { month: 'short', day: 'numeric' },
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  long: { year: 'numeric', month: 'long', day: 'numeric' },
  monthAndYear: { year: 'numeric', month: 'long' },
  shortMonthAndYear: { year: 'numeric', month: 'short' },
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const DAYS_PER_MONTH = 30.44;
const DAYS_PER_YEAR = 365;
const MAX_INTERVAL_SHOWN_IN_DAYS = 59;

export type Formatters = {
  formatNumber: (value: number) => string;
  /** `ratio` is in the range 0 to 1. */
  formatPercent: (ratio: number) => string;
  /** `date` is epoch milliseconds or a `YYYY-MM-DD` local date. */
  formatDate: (date: number | string, style?: keyof typeof DATE_STYLES) => string;
  formatTime: (timestamp: number, timeZone?: string) => string;
  formatTimeOfDay: (hour: number, minute: number) => string;
  /** `day` is a weekday index (0 is Sunday) or a `YYYY-MM-DD` local date. */
  formatWeekday: (day: number | string, width?: 'narrow' | 'short' | 'long') => string;
  formatByteSize: (sizeBytes: number) => string;
  formatMinutes: (minuteCount: number) => string;
  formatInterval: (intervalDays: number) => string;
  /** Returns `languageTag` itself for a language that is not in STUDY_LANGUAGES. */
  getLanguageName: (languageTag: string) => string;
};

export type DeviceFormats = {
  readonly languageTags: readonly string[];
  /** Null if unknown. */
  readonly uses24HourClock: boolean | null;
};

/** Returns the device's regional variant of `locale`, such as en-GB, if it has one. */
function selectDateLocale(locale: UiLanguage, { languageTags }: DeviceFormats): string {
  // Some Arabic regions select the Islamic calendar, and digits that differ from those of other numbers.
  if (locale === 'ar') return locale;
  return languageTags.find((languageTag) => getPrimaryLanguage(languageTag) === locale) ?? locale;
}

function selectHourCycle({ uses24HourClock }: DeviceFormats): Intl.DateTimeFormatOptions['hourCycle'] {
  if (uses24HourClock === null) return undefined;
  return uses24HourClock ? 'h23' : 'h12';
}

function roundToTenths(value: number): number {
  return Math.round(value * 10) / 10;
}

export function createFormatters(locale: UiLanguage, t: Translate, deviceFormats: DeviceFormats): Formatters {
  const dateLocale = selectDateLocale(locale, deviceFormats);
  const hourCycle = selectHourCycle(deviceFormats);
  const numberFormat = new Intl.NumberFormat(locale);
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  // Constructing a DateTimeFormat costs far more than using one.
  const dateFormatCache = new Map<string, Intl.DateTimeFormat>();

  function formatTimestamp(timestamp: number, options: Intl.DateTimeFormatOptions): string {
    const cacheKey = JSON.stringify(options);
    const dateFormat = dateFormatCache.get(cacheKey) ?? new Intl.DateTimeFormat(dateLocale, options);
    dateFormatCache.set(cacheKey, dateFormat);
    return dateFormat.format(timestamp);
  }

  function formatLocalDate(localDate: string, options: Intl.DateTimeFormatOptions): string {
    return formatTimestamp(Date.parse(localDate), { ...options, timeZone: 'UTC' });
  }

  function formatTime(timestamp: number, timeZone?: string): string {
    return formatTimestamp(timestamp, { hour: 'numeric', minute: '2-digit', hourCycle, timeZone });
  }

  return {
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (ratio) => percentFormat.format(ratio),
    formatDate: (date, style = 'medium') =>
      typeof date === 'string'
        ? formatLocalDate(date, DATE_STYLES[style])
        : formatTimestamp(date, DATE_STYLES[style]),
    formatTime,
    formatTimeOfDay: (hour, minute) => formatTime(Date.UTC(2023, 0, 1, hour, minute), 'UTC'),
    // 2023-01-01 is a Sunday.
    formatWeekday: (day, width = 'long') =>
      formatLocalDate(typeof day === 'string' ? day : `2023-01-0${day + 1}`, { weekday: width }),
    formatByteSize: (sizeBytes) => {
      const kilobytes = Math.ceil(sizeBytes / 1e3);
      if (kilobytes < 1000) return t('common.byteSize.kilobytes', { size: kilobytes });
      const megabytes = roundToTenths(sizeBytes / 1e6);
      if (megabytes < 1000) return t('common.byteSize.megabytes', { size: megabytes });
      return t('common.byteSize.gigabytes', { size: roundToTenths(sizeBytes / 1e9) });
    },
    formatMinutes: (minuteCount) =>
      t(minuteCount < 60 ? 'statistics.minutes' : 'statistics.hoursAndMinutes', {
        hours: Math.floor(minuteCount / 60),
        minutes: minuteCount % 60,
      }),
    formatInterval: (intervalDays) => {
      if (intervalDays <= MAX_INTERVAL_SHOWN_IN_DAYS)
        return t('common.interval.days', { count: intervalDays });
      if (intervalDays < DAYS_PER_YEAR) {
        return t('common.interval.months', { count: Math.round(intervalDays / DAYS_PER_MONTH) });
      }
      return t('common.interval.years', { count: roundToTenths(intervalDays / DAYS_PER_YEAR) });
    },
    getLanguageName: (languageTag) => {
      const language = getPrimaryLanguage(languageTag);
      return isStudyLanguage(language) ? LANGUAGE_NAME_LOADERS[locale]()[language] : languageTag;
    },
  };
}

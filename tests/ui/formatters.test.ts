import { createFormatters } from '@/locales/createFormatters';
import { createTranslate } from '@/locales/createTranslate';

const t = createTranslate('en');
const UNKNOWN_DEVICE_FORMATS = { languageTags: [], uses24HourClock: null };
const formatters = createFormatters('en', t, UNKNOWN_DEVICE_FORMATS);

test.each([
  [0, '0 cards'],
  [1, '1 card'],
  [12345, '12,345 cards'],
])('count %d selects the plural form and number format of "%s"', (count, expected) => {
  expect(t('common.cardCount', { count })).toBe(expected);
});

test('a placeholder or replacement pattern inside a parameter stays literal', () => {
  expect(t('common.tabWithDueCount', { title: '%{count} $&', count: 2 })).toBe('%{count} $&, 2 cards due');
});

test.each([
  [0, '0 kB'],
  [1, '1 kB'],
  [999_000, '999 kB'],
  [999_500, '1 MB'],
  [12_340_000, '12.3 MB'],
  [999_960_000, '1 GB'],
])('%d bytes are formatted as %s', (sizeBytes, expected) => {
  expect(formatters.formatByteSize(sizeBytes)).toBe(expected);
});

test.each([
  [1, '1 day'],
  [59, '59 days'],
  [60, '2 months'],
  [365, '1 year'],
  [550, '1.5 years'],
  [36_500, '100 years'],
])('an interval of %d days is formatted as %s', (intervalDays, expected) => {
  expect(formatters.formatInterval(intervalDays)).toBe(expected);
});

test('a local date is formatted as the same calendar day', () => {
  expect(formatters.formatDate('2026-03-01')).toBe('Mar 1, 2026');
});

test.each([
  [0, 'Sunday'],
  [6, 'Saturday'],
  ['2026-10-26', 'Monday'],
])('the weekday of %s is %s', (day, expected) => {
  expect(formatters.formatWeekday(day)).toBe(expected);
});

test.each([
  ['en', 'pt-BR', 'Portuguese'],
  ['pl', 'de', 'Niemiecki'],
  ['en', 'tlh', 'tlh'],
])('locale %s names language %s "%s"', (locale, languageTag, expected) => {
  expect(createFormatters(locale, t, UNKNOWN_DEVICE_FORMATS).getLanguageName(languageTag)).toBe(expected);
});

test.each([
  [['en-GB'], '10 Jan 2027'],
  [['de-DE', 'en-US'], 'Jan 10, 2027'],
  [['de-DE'], 'Jan 10, 2027'],
])('an English date on a device with %j is "%s"', (languageTags, expected) => {
  const { formatDate } = createFormatters('en', t, { ...UNKNOWN_DEVICE_FORMATS, languageTags });

  expect(formatDate('2027-01-10')).toBe(expected);
});

test("a time follows the device's 24-hour setting", () => {
  const { formatTimeOfDay } = createFormatters('en', t, { languageTags: ['en-US'], uses24HourClock: true });

  expect(formatTimeOfDay(0, 5)).toBe('00:05');
});

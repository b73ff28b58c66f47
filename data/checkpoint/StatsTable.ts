import { z } from 'zod';

import { groupItems } from '@/data/collections';
import { type DatabaseStorage, parseStoredJson } from '@/data/DatabaseStorage';
import { type DeviceDailyStats, sumDeviceStats } from '@/domain/dailyStats';
import type { LocalDate } from '@/domain/localDate';
import type { Clock } from '@/services/clock';

const KEY_PREFIX = 'stats/';
const MAX_DAYS_PER_MONTH = 31;

/** For each stored month (`YYYY-MM`), a bit mask in which bit 0 says that its first day has a review. */
export type ActiveDayMasks = Readonly<Record<string, number>>;

type MonthStats = ReadonlyMap<LocalDate, readonly DeviceDailyStats[]>;

const monthSchema = z.custom<DeviceDailyStats[]>(
  (value) =>
    Array.isArray(value) &&
    value.every((stats) => typeof stats?.date === 'string' && Array.isArray(stats.courses)),
);

function getMonth(date: LocalDate): string {
  return date.slice(0, 7);
}

export function listActiveDates(masks: ActiveDayMasks): LocalDate[] {
  const dates: LocalDate[] = [];
  for (const [month, mask] of Object.entries(masks)) {
    for (let day = 1; day <= MAX_DAYS_PER_MONTH; day++) {
      if (mask & (1 << (day - 1))) dates.push(`${month}-${day < 10 ? '0' : ''}${day}`);
    }
  }
  return dates;
}

function getActiveDayMask(monthStats: MonthStats): number {
  let mask = 0;
  for (const [date, deviceStats] of monthStats) {
    if (sumDeviceStats(deviceStats).reviewCount > 0) mask |= 1 << (Number(date.slice(8)) - 1);
  }
  return mask;
}

/** The pulled daily totals of every device. Each month is one key, which is read on first use. */
export class StatsTable {
  private readonly loadedMonths = new Map<string, MonthStats>();
  private readonly unloadedMonths: Set<string>;

  constructor(
    private readonly storage: DatabaseStorage,
    private readonly clock: Clock,
    storedMonths: readonly string[] = [],
  ) {
    this.unloadedMonths = new Set(storedMonths);
  }

  async loadDates(dates: readonly LocalDate[]): Promise<void> {
    const months = [...new Set(dates.map(getMonth))].filter((month) => this.unloadedMonths.has(month));
    const texts = await this.storage.readValues(months.map((month) => KEY_PREFIX + month));
    for (const [index, month] of months.entries()) {
      // A concurrent call may have loaded the month, and a pull may have changed it since.
      if (!this.unloadedMonths.has(month)) continue;
      const documents = parseStoredJson(texts[index] ?? '', monthSchema, KEY_PREFIX + month);
      this.loadedMonths.set(
        month,
        groupItems(documents, (stats) => stats.date),
      );
      this.unloadedMonths.delete(month);
    }
  }

  /** Empty until `loadDates` has loaded the month of `date`. */
  listDeviceStats(date: LocalDate): readonly DeviceDailyStats[] {
    return this.loadedMonths.get(getMonth(date))?.get(date) ?? [];
  }

  /** Resolves to the masks of the months that it wrote. */
  async writeStats(documents: readonly DeviceDailyStats[]): Promise<ActiveDayMasks> {
    await this.loadDates(documents.map((stats) => stats.date));
    const masks: Record<string, number> = {};
    for (const [month, monthDocuments] of groupItems(documents, (stats) => getMonth(stats.date))) {
      const monthStats = new Map(this.loadedMonths.get(month));
      for (const stats of monthDocuments) {
        const otherStats = monthStats.get(stats.date)?.filter(({ deviceId }) => deviceId !== stats.deviceId);
        monthStats.set(stats.date, [...(otherStats ?? []), stats]);
      }
      await this.storage.writeValue(KEY_PREFIX + month, JSON.stringify([...monthStats.values()].flat()));
      this.loadedMonths.set(month, monthStats);
      masks[month] = getActiveDayMask(monthStats);
      await this.clock.yieldToEventLoop();
    }
    return masks;
  }
}

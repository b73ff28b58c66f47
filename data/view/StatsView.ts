import type { Checkpoint } from '@/data/checkpoint/checkpoint';
import { listActiveDates, type StatsTable } from '@/data/checkpoint/StatsTable';
import {
  type DailyStats,
  type DeviceDailyStats,
  mergeDeviceStats,
  sumDeviceStats,
} from '@/domain/dailyStats';
import type { LocalDate } from '@/domain/localDate';

/** The daily totals of the checkpoint, with the outbox's on top. */
export class StatsView {
  /** Replaced, never changed in place. */
  activeDates: ReadonlySet<LocalDate>;
  private readonly table: StatsTable;
  /** Every device's totals, for the dates that have a queued change. */
  private readonly pendingStats = new Map<LocalDate, readonly DeviceDailyStats[]>();

  constructor({ account, stats }: Checkpoint) {
    this.table = stats;
    this.activeDates = new Set(listActiveDates(account.activeDayMasks));
  }

  /** Must resolve before the other methods are called for one of `dates`. */
  loadDates(dates: readonly LocalDate[]): Promise<void> {
    return this.table.loadDates(dates);
  }

  getDeviceStats(date: LocalDate, deviceId: string): DeviceDailyStats | undefined {
    return this.listDeviceStats(date).find((stats) => stats.deviceId === deviceId);
  }

  getDailyStats(date: LocalDate, courseId?: string): DailyStats {
    return { date, ...sumDeviceStats(this.listDeviceStats(date), courseId) };
  }

  mergeStats(incomingStats: DeviceDailyStats): void {
    const { date, deviceId } = incomingStats;
    const deviceStats = [
      ...this.listDeviceStats(date).filter((stats) => stats.deviceId !== deviceId),
      mergeDeviceStats(this.getDeviceStats(date, deviceId), incomingStats),
    ];
    this.pendingStats.set(date, deviceStats);

    const isActive = sumDeviceStats(deviceStats).reviewCount > 0;
    if (isActive === this.activeDates.has(date)) return;
    const activeDates = new Set(this.activeDates);
    if (isActive) activeDates.add(date);
    else activeDates.delete(date);
    this.activeDates = activeDates;
  }

  private listDeviceStats(date: LocalDate): readonly DeviceDailyStats[] {
    return this.pendingStats.get(date) ?? this.table.listDeviceStats(date);
  }
}

export interface TrialPeriod {
  readonly unit: 'day' | 'month';
  readonly count: number;
}

const ISO_PERIOD_PATTERN = /^P(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/;

/** Parses an ISO 8601 period such as "P1M". Days beyond whole months are dropped, so it never overstates. */
export function parseTrialPeriod(isoPeriod: string, cycleCount: number = 1): TrialPeriod | null {
  const match = ISO_PERIOD_PATTERN.exec(isoPeriod);
  if (!match) return null;
  const [years, months, weeks, days] = match.slice(1).map((digits) => Number(digits ?? 0) * cycleCount);
  if (years + months > 0) return { unit: 'month', count: years * 12 + months };
  return weeks + days > 0 ? { unit: 'day', count: weeks * 7 + days } : null;
}

import { deriveId } from '@/domain/ids';

/** Gives the server another device's totals: each review took 6 s, and nine in ten were passed. */
export async function writeReviewHistory(
  { device, userId },
  courseId,
  reviewCountsByDate: Record<string, number>,
) {
  for (const [date, reviewCount] of Object.entries(reviewCountsByDate)) {
    const totals = {
      reviewCount,
      newCount: 0,
      dueCount: reviewCount,
      learnedCount: reviewCount,
      learnedPassedCount: Math.round(reviewCount * 0.9),
      elapsedMs: reviewCount * 6000,
    };
    const stats = {
      date,
      deviceId: deriveId('device', courseId),
      courses: [{ ...totals, courseId, revision: 1 }],
    };
    await device.syncBackend.writeDirectChange(userId, { type: 'updateDailyStats', stats });
  }
}

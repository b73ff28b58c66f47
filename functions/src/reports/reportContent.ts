import type { Firestore } from 'firebase-admin/firestore';

import type { RequestOf, ResponseOf } from '@/domain/callable';
import {
  MAX_REPORTS_PER_HOUR,
  type reportContentContract,
  type ReportTarget,
} from '@/domain/catalog/reports';
import { deriveId } from '@/domain/ids';
import { HOUR_MS } from '@/domain/localDate';
import {
  listPageReferences,
  readCardPages,
  readPublishedCourse,
} from '@/functions/src/catalog/catalogDocuments';
import { consumeRateLimit, type RateLimit } from '@/functions/src/common/consumeRateLimit';
import { runUserTransaction } from '@/functions/src/common/runUserTransaction';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';

import { getReportCollection } from './contentReports';

const REPORT_RATE_LIMIT: RateLimit = {
  action: 'reportContent',
  maxCount: MAX_REPORTS_PER_HOUR,
  windowMs: HOUR_MS,
};

/** Resolves to null if the catalog no longer has `target`. A reported AI reply carries its own text. */
async function readExcerpt(firestore: Firestore, target: ReportTarget): Promise<string | null> {
  if (target.kind === 'ai_reply') return '';
  const course = await readPublishedCourse(firestore, target.courseId);
  if (!course) return null;
  if (target.kind === 'course') return course.title;

  const cards = await readCardPages(firestore, listPageReferences(firestore, course));
  const card = cards?.find(({ id }) => id === target.cardId);
  return card
    ? [course.title, card.front, card.back, card.example, card.note].filter(Boolean).join(' | ')
    : null;
}

export async function reportContent(
  dependencies: ServerDependencies,
  userId: string,
  report: RequestOf<typeof reportContentContract>,
): Promise<ResponseOf<typeof reportContentContract>> {
  const { firestore, getTime } = dependencies;
  if (!(await consumeRateLimit(dependencies, REPORT_RATE_LIMIT, userId))) return { status: 'rate_limited' };
  const excerpt = await readExcerpt(firestore, report.target);
  if (excerpt === null) return { status: 'not_found' };

  // The id derives from the content, so that a retry after a lost response adds no second report.
  const reference = getReportCollection(firestore).doc(deriveId(userId, JSON.stringify(report)));
  await runUserTransaction(firestore, userId, async (transaction) => {
    transaction.set(reference, { ...report, excerpt, reporterId: userId, createdAt: getTime() });
  });
  return { status: 'reported' };
}

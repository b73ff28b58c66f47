import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import type { ReportForm, ReportTarget } from '@/domain/catalog/reports';

/** `contentReports/{id}`. A report exists until the operator resolves it. */
interface ContentReport extends ReportForm {
  readonly target: ReportTarget;
  /** The reported course's title and card's text at the time of the report, read by the server. */
  readonly excerpt: string;
  readonly reporterId: string;
  readonly createdAt: number;
}

export function getReportCollection(firestore: Firestore): CollectionReference<ContentReport> {
  return firestore.collection('contentReports') as CollectionReference<ContentReport>;
}

/** The oldest first. */
export async function listReports(
  firestore: Firestore,
  maxCount: number,
): Promise<(ContentReport & { readonly id: string })[]> {
  const { docs } = await getReportCollection(firestore).orderBy('createdAt').limit(maxCount).get();
  return docs.map((report) => ({ id: report.id, ...report.data() }));
}

/** Resolves to false if no report has `reportId`. */
export async function resolveReport(firestore: Firestore, reportId: string): Promise<boolean> {
  const report = await getReportCollection(firestore).doc(reportId).get();
  await report.ref.delete();
  return report.exists;
}

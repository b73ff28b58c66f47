import type { Command } from 'commander';

import type { ServerDependencies } from '@/functions/src/common/serverDependencies';
import { listReports, resolveReport } from '@/functions/src/reports/contentReports';

const MAX_LISTED_REPORT_COUNT = 200;

export function registerReportCommands(program: Command, dependencies: ServerDependencies): void {
  const reports = program.command('reports').description('review reported cards, courses and AI replies');

  reports
    .command('list')
    .description(`print the ${MAX_LISTED_REPORT_COUNT} oldest open reports`)
    .action(async () => {
      const openReports = await listReports(dependencies.firestore, MAX_LISTED_REPORT_COUNT);
      if (openReports.length === 0) console.log('No open reports');
      for (const { id, createdAt, category, target, excerpt, comment, reporterId } of openReports) {
        // console.dir escapes control characters, so a user's text cannot control the terminal.
        console.dir({ id, createdAt: new Date(createdAt), category, target, excerpt, comment, reporterId });
      }
    });

  reports
    .command('resolve <reportIds...>')
    .description('delete reports that have been dealt with')
    .action(async (reportIds: string[]) => {
      for (const reportId of reportIds) {
        if (!(await resolveReport(dependencies.firestore, reportId)))
          throw new Error(`No report has the id ${reportId}`);
        console.log(`Resolved ${reportId}`);
      }
    });
}

import { reportContentContract } from '@/domain/catalog/reports';
import { type Callable, defineCallable } from '@/functions/src/common/defineCallable';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';

import { reportContent } from './reportContent';

export function createReportFunctions(dependencies: ServerDependencies): Record<'reportContent', Callable> {
  return {
    reportContent: defineCallable(dependencies, reportContentContract, (request, { userId }) =>
      reportContent(dependencies, userId, request),
    ),
  };
}

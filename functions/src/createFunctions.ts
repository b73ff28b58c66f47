import { createAccessCodeFunctions } from './accessCodes/createAccessCodeFunctions';
import { createAiFunctions } from './ai/createAiFunctions';
import type { AiDependencies } from './ai/models';
import { createBillingFunctions } from './billing/createBillingFunctions';
import type { BillingDependencies } from './billing/storeGateway';
import { createCatalogFunctions } from './catalog/createCatalogFunctions';
import type { CatalogDependencies } from './catalog/getCourseCards';
import { createStartIntro } from './intro/startIntro';
import { createMediaFunctions } from './media/createMediaFunctions';
import type { MediaDependencies } from './media/serveMedia';
import { createPublishingFunctions } from './publishing/createPublishingFunctions';
import { createReportFunctions } from './reports/createReportFunctions';
import { createSyncFunctions } from './sync/createSyncFunctions';

export type FunctionDependencies = AiDependencies &
  BillingDependencies &
  CatalogDependencies &
  MediaDependencies;

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(dependencies: FunctionDependencies): Record<string, unknown> {
  return {
    startIntro: createStartIntro(dependencies),
    ...createSyncFunctions(dependencies),
    ...createCatalogFunctions(dependencies),
    ...createMediaFunctions(dependencies),
    ...createPublishingFunctions(dependencies),
    ...createReportFunctions(dependencies),
    ...createBillingFunctions(dependencies),
    ...createAccessCodeFunctions(dependencies),
    ...createAiFunctions(dependencies),
  };
}

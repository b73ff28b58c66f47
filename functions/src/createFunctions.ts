import { createAccessCodeFunctions } from './accessCodes/createAccessCodeFunctions';
import { createAccountDeletionFunctions } from './accountDeletion/createAccountDeletionFunctions';
import { createAiFunctions } from './ai/createAiFunctions';
import type { AiDependencies } from './ai/models';
import { createBillingFunctions } from './billing/createBillingFunctions';
import type { BillingDependencies } from './billing/storeGateway';
import { createCatalogFunctions } from './catalog/createCatalogFunctions';
import type { CatalogDependencies } from './catalog/getCourseCards';
import { createStartIntro } from './intro/startIntro';
import { createMediaFunctions } from './media/createMediaFunctions';
import type { MediaDependencies } from './media/serveMedia';
import { createPasskeyFunctions } from './passkeys/createPasskeyFunctions';
import type { PasskeyDependencies } from './passkeys/passkeyDependencies';
import { createPublishingFunctions } from './publishing/createPublishingFunctions';
import { createReportFunctions } from './reports/createReportFunctions';
import { createSignInFunctions } from './signIn/createSignInFunctions';
import type { SignInDependencies } from './signIn/signInDependencies';
import { createSyncFunctions } from './sync/createSyncFunctions';

export type FunctionDependencies = AiDependencies &
  BillingDependencies &
  CatalogDependencies &
  MediaDependencies &
  PasskeyDependencies &
  SignInDependencies;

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
    ...createSignInFunctions(dependencies),
    ...createPasskeyFunctions(dependencies),
    ...createAccountDeletionFunctions(dependencies),
  };
}

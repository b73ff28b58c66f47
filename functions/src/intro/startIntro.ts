import { startIntroContract } from '@/domain/sync/contracts';
import { createIntroDocuments } from '@/domain/sync/introDocuments';
import type { Callable } from '@/functions/src/common/defineCallable';
import { runUserTransaction } from '@/functions/src/common/runUserTransaction';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';
import { defineSyncCallable } from '@/functions/src/sync/defineSyncCallable';

/** Starts the intro once: the rules let no client create or delete the user document. */
export function createStartIntro(dependencies: ServerDependencies): Callable {
  const { firestore, getTime } = dependencies;

  return defineSyncCallable(dependencies, startIntroContract, (_request, userId) =>
    runUserTransaction(firestore, userId, async (transaction) => {
      const user = await transaction.get(firestore.doc(`users/${userId}`));
      if (user.exists) return { introEndsAt: user.get('introEndsAt') as number };

      const { profile, entitlement } = createIntroDocuments(userId, getTime());
      transaction.create(user.ref, profile);
      transaction.set(user.ref.collection('entitlements').doc(entitlement.id), entitlement);
      return { introEndsAt: profile.introEndsAt };
    }),
  );
}

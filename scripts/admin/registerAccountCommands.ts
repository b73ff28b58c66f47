import type { Command } from 'commander';

import { markDeletionPending } from '@/functions/src/accountDeletion/deletionMarkers';
import { purgeAccount } from '@/functions/src/accountDeletion/purgeAccount';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';
import { findAuthUser } from '@/functions/src/signIn/authUsers';

export function registerAccountCommands(program: Command, dependencies: ServerDependencies): void {
  program
    .command('accounts')
    .description('act on requests from users who cannot use the app')
    .command('delete <address>')
    .description('permanently delete the account with this e-mail address or E.164 phone number')
    .option('--remove-published', 'remove its published courses too')
    .action(async (address: string, { removePublished }: { removePublished?: boolean }) => {
      const identifier = address.includes('@') ? { email: address } : { phoneNumber: address };
      const user = await findAuthUser(dependencies.auth, identifier);
      if (!user) throw new Error(`No account has the address ${address}`);

      const options = { keepsPublishedCourses: !removePublished };
      await markDeletionPending(dependencies, user.uid, options);
      await purgeAccount(dependencies, user.uid, options);
      console.log(`Deleted ${user.uid}`);
    });
}

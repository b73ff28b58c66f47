import { type Command, InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';

import { accessCodeFormSchema } from '@/domain/billing/accessCode';
import { idSchema } from '@/domain/ids';
import { localDateSchema } from '@/domain/localDate';
import {
  type AccessCodeDocument,
  type AccessCodeTerms,
  getAccessCodeStatus,
} from '@/functions/src/accessCodes/accessCodeDocuments';
import {
  createAccessCodes,
  listAccessCodes,
  revokeAccessCode,
} from '@/functions/src/accessCodes/manageAccessCodes';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';

const MAX_DAY_COUNT = 3650;
const MAX_USE_COUNT = 1_000_000;
const MAX_CODE_COUNT = 10_000;

interface CreateOptions {
  readonly days?: number;
  readonly permanent?: boolean;
  readonly course?: string;
  readonly maxUses: number;
  readonly count: number;
  readonly expires?: string;
}

function createParser<Value>(schema: z.ZodType<Value>, expected: string): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text);
    if (!result.success) throw new InvalidArgumentError(`Expected ${expected}.`);
    return result.data;
  };
}

function createCountParser(maximum: number): (text: string) => number {
  return createParser(z.coerce.number().int().min(1).max(maximum), `an integer from 1 to ${maximum}`);
}

function createTerms(
  { days, permanent, course, maxUses, expires }: CreateOptions,
  now: number,
): AccessCodeTerms {
  if (!permanent && days === undefined) throw new Error('Expected either --days or --permanent');
  if (permanent && !course) throw new Error('--permanent requires --course');
  const expiresAt = expires ? Date.parse(expires) : null;
  if (expiresAt !== null && expiresAt <= now)
    throw new Error(`--expires must be a future date, received ${expires}`);
  return {
    grantsKind: permanent ? 'purchase' : 'code',
    courseId: course ?? null,
    days: days ?? 0,
    maxUses,
    expiresAt,
  };
}

function formatRow(accessCode: AccessCodeDocument, now: number): string {
  const { code, grantsKind, courseId, days, uses, maxUses, expiresAt } = accessCode;
  return [
    code,
    getAccessCodeStatus(accessCode, now),
    uses,
    maxUses,
    courseId ?? 'all',
    grantsKind === 'purchase' ? 'permanent' : days,
    expiresAt ? new Date(expiresAt).toISOString() : 'never',
  ].join('\t');
}

export function registerAccessCodeCommands(program: Command, dependencies: ServerDependencies): void {
  const codes = program.command('codes').description('manage access codes');

  codes
    .command('create')
    .description('create random codes and print them, one a line')
    .option('--days <count>', 'days of access from redemption', createCountParser(MAX_DAY_COUNT))
    .addOption(new Option('--permanent', 'permanent access to --course').conflicts('days'))
    .option('--course <id>', 'one course instead of the whole catalog', createParser(idSchema, 'a course id'))
    .option('--max-uses <count>', 'how many users can redeem each code', createCountParser(MAX_USE_COUNT), 1)
    .option('--count <count>', 'how many codes to create', createCountParser(MAX_CODE_COUNT), 1)
    .option(
      '--expires <date>',
      'the first UTC date on which the codes no longer work',
      createParser(localDateSchema, 'a date as YYYY-MM-DD'),
    )
    .action(async (options: CreateOptions) => {
      const terms = createTerms(options, dependencies.getTime());
      console.log((await createAccessCodes(dependencies, terms, options.count)).join('\n'));
    });

  codes
    .command('list')
    .description('print every code as tab-separated values')
    .action(async () => {
      const now = dependencies.getTime();
      const rows = (await listAccessCodes(dependencies)).map((accessCode) => formatRow(accessCode, now));
      console.log(['code\tstatus\tuses\tmaxUses\tcourse\tdays\texpires', ...rows].join('\n'));
    });

  codes
    .command('revoke')
    .description('stop further redemptions; access already granted continues')
    .argument('<code>', 'in either case', createParser(accessCodeFormSchema.shape.code, 'an access code'))
    .action(async (code: string) => {
      if (!(await revokeAccessCode(dependencies, code))) throw new Error(`No access code is "${code}"`);
      console.log(`Revoked ${code}`);
    });
}

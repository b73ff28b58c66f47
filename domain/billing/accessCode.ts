import { z } from 'zod';

import type { CallableContract, ResponseOf } from '@/domain/callable';
import { entitlementSchema } from '@/domain/entitlement';
import { createRequiredTextSchema } from '@/domain/validation';

const MAX_ACCESS_CODE_LENGTH = 64;

export const REDEMPTION_REFUSALS = [
  'unknown',
  'used_up',
  'expired',
  'already_redeemed',
  'rate_limited',
] as const;

export const accessCodeFormSchema = z.object({
  code: createRequiredTextSchema(MAX_ACCESS_CODE_LENGTH).toUpperCase(),
});

export const redeemCodeContract = {
  name: 'redeemCode',
  requestSchema: accessCodeFormSchema,
  responseSchema: z.discriminatedUnion('status', [
    z.object({ status: z.literal('redeemed'), entitlement: entitlementSchema }),
    z.object({ status: z.enum(REDEMPTION_REFUSALS) }),
  ]),
} satisfies CallableContract;

export type RedemptionResult = ResponseOf<typeof redeemCodeContract>;

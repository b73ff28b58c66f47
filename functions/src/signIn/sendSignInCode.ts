import * as logger from 'firebase-functions/logger';

import { getPhoneRegionCode } from '@/domain/account/phoneNumber';
import type { sendSignInCodeContract } from '@/domain/account/signInCode';
import type { RequestOf, ResponseOf } from '@/domain/callable';
import { DAY_MS, HOUR_MS } from '@/domain/localDate';
import { consumeRateLimit, type RateLimit } from '@/functions/src/common/consumeRateLimit';

import { formatCodeMessage } from './formatCodeMessage';
import { issueCode } from './signInCodes';
import type { SignInDependencies } from './signInDependencies';

type SendRequest = RequestOf<typeof sendSignInCodeContract>;

/** High enough for a school class behind one address. */
export const NETWORK_SEND_LIMIT: RateLimit = { action: 'sendSignInCode', maxCount: 60, windowMs: HOUR_MS };

async function sendCodeByMail(
  { loadMailer }: SignInDependencies,
  { destination, lang }: SendRequest,
  code: string,
): Promise<void> {
  const mailer = await loadMailer();
  await mailer.sendMail({
    to: destination.address,
    subject: formatCodeMessage('mailSubject', lang, code),
    text: formatCodeMessage('mailText', lang, code),
  });
}

async function sendCodeBySms(
  dependencies: SignInDependencies,
  { destination, lang }: SendRequest,
  code: string,
): Promise<void> {
  const gateway = dependencies.getSmsGateway();
  const dailyLimit = { action: 'sendSms', maxCount: gateway.dailyMessageLimit, windowMs: DAY_MS };
  // Counted per region, so that fraud towards one country does not stop the others' messages.
  const regionCode = getPhoneRegionCode(destination.address);
  if (!(await consumeRateLimit(dependencies, dailyLimit, regionCode))) {
    throw new Error(`SMS_DAILY_LIMIT (${dailyLimit.maxCount}) is reached for the region ${regionCode}`);
  }
  await gateway.sendSms({ to: destination.address, text: formatCodeMessage('smsText', lang, code) });
}

/** Never looks the account up, so neither the response nor its timing shows whether one exists. */
export async function sendSignInCode(
  dependencies: SignInDependencies,
  request: SendRequest,
  clientNetwork: string,
): Promise<ResponseOf<typeof sendSignInCodeContract>> {
  const { channel, address } = request.destination;
  if (
    channel === 'phone' &&
    !dependencies.getSmsGateway().allowedRegionCodes.includes(getPhoneRegionCode(address))
  ) {
    return { status: 'unsupported_region' };
  }
  if (!(await consumeRateLimit(dependencies, NETWORK_SEND_LIMIT, clientNetwork))) {
    return { status: 'rate_limited' };
  }

  const outcome = await issueCode(dependencies, request.destination);
  if (outcome.status !== 'issued') return outcome;

  const sendCode = channel === 'email' ? sendCodeByMail : sendCodeBySms;
  try {
    await sendCode(dependencies, request, outcome.code);
    return { status: 'sent' };
  } catch (error) {
    // An SMTP server's refusal quotes the recipient.
    logger.error(`Delivery by ${channel} failed: ${String(error).replaceAll(address, '[address]')}`);
    return { status: 'delivery_failed' };
  }
}

import type { ServerDependencies } from '@/functions/src/common/serverDependencies';

export interface Mailer {
  sendMail(mail: { readonly to: string; readonly subject: string; readonly text: string }): Promise<void>;
}

export interface SmsGateway {
  /** ISO 3166 codes. With `dailyMessageLimit`, they bound the cost of toll fraud. */
  readonly allowedRegionCodes: readonly string[];
  readonly dailyMessageLimit: number;
  sendSms(message: { readonly to: string; readonly text: string }): Promise<void>;
}

export interface CodeDelivery {
  /** The HMAC key for stored codes and addresses. */
  getCodeHashKey(): string;
  loadMailer(): Promise<Mailer>;
  getSmsGateway(): SmsGateway;
}

export type SignInDependencies = ServerDependencies & CodeDelivery;

import { getCountries } from 'libphonenumber-js/mobile';

import type { RelyingParty } from '@/functions/src/passkeys/relyingParty';

/** Points the production adapters at the servers of `startMessageServers`, and at nothing else. */
export const DEV_DELIVERY_ENVIRONMENT = {
  SIGN_IN_CODE_KEY: process.env.DEV_SIGN_IN_CODE_KEY,
  SMTP_URL: process.env.DEV_SMTP_URL,
  MAIL_FROM: 'Wordtide <sign-in@wordtide.test>',
  SMS_GATEWAY_URL: `${process.env.DEV_INBOX_URL}/sms`,
  SMS_GATEWAY_AUTHORIZATION: 'Bearer development',
  SMS_ALLOWED_REGIONS: getCountries().join(','),
};

/** Passkeys work in the browser preview. A phone would need a public domain that is associated with its build. */
export const DEV_RELYING_PARTY: RelyingParty = {
  id: 'localhost',
  // FakePasskeys reports the second origin, as iOS does.
  origins: [process.env.PREVIEW_URL ?? 'http://localhost:8081', 'https://localhost'],
  appleAppId: 'DEVTEAM000.app.wordtide',
  androidPackageName: 'app.wordtide',
  androidCertificateFingerprints: [],
};

import { CODE_LIFETIME_MS } from '@/domain/account/signInCode';
import { MINUTE_MS } from '@/domain/localDate';
import { formatCodeMessage } from '@/functions/src/signIn/formatCodeMessage';
import { CODE_MESSAGES } from '@/functions/src/signIn/messages';

const UNICODE_SMS_LENGTH = 70;

describe.each(Object.keys(CODE_MESSAGES))('the messages in %s', (lang) => {
  test.each(['mailSubject', 'mailText', 'smsText'])('have the code in %s', (key) => {
    expect(formatCodeMessage(key, lang, '987654')).toContain('987654');
  });

  test("state the code's lifetime", () => {
    expect(formatCodeMessage('mailText', lang, '987654')).toContain(String(CODE_LIFETIME_MS / MINUTE_MS));
  });

  test('fit one SMS segment', () => {
    expect(formatCodeMessage('smsText', lang, '987654').length).toBeLessThanOrEqual(UNICODE_SMS_LENGTH);
  });
});

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/localDate';
import { consumeRateLimit } from '@/functions/src/common/consumeRateLimit';
import { NETWORK_SEND_LIMIT, sendSignInCode } from '@/functions/src/signIn/sendSignInCode';
import {
  createAccountServer,
  createVerifiedUser,
  getTokenUserId,
} from '@/tests/support/accounts/accountServer';
import { createTestPhoneNumber, getOtherCode, readMessages } from '@/tests/support/accounts/inbox';
import { readCollection, server } from '@/tests/support/server';
import { createTestEmail } from '@/tests/support/testDevice';

jest.mock('firebase-functions/logger');

let accounts;
let destination;

beforeEach(() => {
  accounts = createAccountServer();
  destination = { channel: 'email', address: createTestEmail() };
});

const sendCode = (lang = 'en') => accounts.callFunction('sendSignInCode', { destination, lang });
const submitCode = (code) => accounts.callFunction('signInWithCode', { destination, code });

async function submitWrongCodes(code, count) {
  for (let index = 0; index < count; index++) {
    expect(await submitCode(getOtherCode(code))).toEqual({ status: 'wrong_code' });
  }
}

async function listStatuses(requests) {
  return (await Promise.all(requests)).map(({ status }) => status).sort();
}

describe('signing in', () => {
  test('an e-mailed code creates a verified account', async () => {
    const response = await submitCode(await accounts.requestCode(destination));

    expect(await server.auth.getUser(getTokenUserId(response))).toMatchObject({
      email: destination.address,
      emailVerified: true,
    });
  });

  test('an address reaches its account in any letter case', async () => {
    const { userId, email } = await createVerifiedUser();
    const code = await accounts.requestCode({ channel: 'email', address: email });
    destination.address = ` ${email.toUpperCase()} `;

    expect(getTokenUserId(await submitCode(code))).toBe(userId);
  });

  test('a phone number reaches the same account each time', async () => {
    destination = { channel: 'phone', address: createTestPhoneNumber() };
    const userId = getTokenUserId(await submitCode(await accounts.requestCode(destination)));
    accounts.advanceTime(MINUTE_MS);

    expect(getTokenUserId(await submitCode(await accounts.requestCode(destination)))).toBe(userId);
    expect((await server.auth.getUser(userId)).phoneNumber).toBe(destination.address);
  });

  test('the responses are the same with and without an account', async () => {
    async function collectResponses(address) {
      destination.address = address;
      const responseWithoutCode = await submitCode('123456');
      return [responseWithoutCode, await submitCode(getOtherCode(await accounts.requestCode(destination)))];
    }
    const { email } = await createVerifiedUser();

    expect(await collectResponses(email)).toEqual(await collectResponses(createTestEmail()));
  });

  test('neither the code nor the address is stored', async () => {
    const code = await accounts.requestCode(destination);
    const storedJson = JSON.stringify(await readCollection('signInCodes'));

    expect(storedJson).toContain('codeHash');
    expect(storedJson).not.toMatch(new RegExp(`\\b${code}\\b|${destination.address}`));
  });
});

describe('a code', () => {
  test.each([
    [9, 'verified'],
    [10, 'expired_code'],
  ])('that is %i minutes old gives %s', async (ageMinutes, expectedStatus) => {
    const code = await accounts.requestCode(destination);
    accounts.advanceTime(ageMinutes * MINUTE_MS);

    expect((await submitCode(code)).status).toBe(expectedStatus);
  });

  test('cannot be reused', async () => {
    const code = await accounts.requestCode(destination);
    await submitCode(code);

    expect(await submitCode(code)).toEqual({ status: 'expired_code' });
  });

  test('works for only one of two concurrent requests', async () => {
    const code = await accounts.requestCode(destination);

    expect(await listStatuses([submitCode(code), submitCode(code)])).toEqual(['expired_code', 'verified']);
  });

  test('does not work for another address', async () => {
    const code = await accounts.requestCode({ channel: 'email', address: createTestEmail() });

    expect(await submitCode(code)).toEqual({ status: 'expired_code' });
  });
});

describe('guessing', () => {
  test.each([
    [4, 'verified'],
    [5, 'rate_limited'],
  ])('the right code after %i wrong ones gives %s', async (failureCount, expectedStatus) => {
    const code = await accounts.requestCode(destination);
    await submitWrongCodes(code, failureCount);

    expect((await submitCode(code)).status).toBe(expectedStatus);
  });

  test('concurrent guesses cannot exceed the limit', async () => {
    const code = await accounts.requestCode(destination);
    await submitWrongCodes(code, 4);
    const guesses = [submitCode(getOtherCode(code)), submitCode(getOtherCode(code))];

    expect(await listStatuses(guesses)).toEqual(['rate_limited', 'wrong_code']);
  });

  test('a new code brings no new guesses', async () => {
    await submitWrongCodes(await accounts.requestCode(destination), 4);
    accounts.advanceTime(MINUTE_MS);
    const code = await accounts.requestCode(destination);
    await submitWrongCodes(code, 1);

    expect((await submitCode(code)).status).toBe('rate_limited');
  });

  test('ten wrong codes stop the address for a day', async () => {
    for (let index = 0; index < 2; index++) {
      await submitWrongCodes(await accounts.requestCode(destination), 5);
      accounts.advanceTime(HOUR_MS);
    }
    expect((await sendCode()).status).toBe('rate_limited');

    accounts.advanceTime(DAY_MS - 2 * HOUR_MS);
    expect((await sendCode()).status).toBe('sent');
  });
});

describe('sending', () => {
  test('a second request within 30 seconds sends nothing', async () => {
    await sendCode();

    expect((await sendCode()).status).toBe('rate_limited');
    expect(await readMessages(destination.address)).toHaveLength(1);
  });

  test('a client network at its limit cannot send to a new address', async () => {
    const clientNetwork = createTestEmail();
    for (let index = 0; index < 60; index++)
      await consumeRateLimit(server, NETWORK_SEND_LIMIT, clientNetwork);

    const response = await sendSignInCode(accounts.dependencies, { destination, lang: 'en' }, clientNetwork);

    expect(response).toEqual({ status: 'rate_limited' });
    expect(await readMessages(destination.address)).toEqual([]);
  });

  test('a language without messages gets English', async () => {
    await sendCode('sw');

    const [{ subject }] = await readMessages(destination.address);
    expect(subject).toMatch(/^\d{6} is your Wordtide code$/);
  });

  test('a region is not allowed because it shares a calling code with one that is', async () => {
    accounts = createAccountServer({ settings: { SMS_ALLOWED_REGIONS: 'US' } });
    destination = { channel: 'phone', address: '+18762101234' };

    expect(await sendCode()).toEqual({ status: 'unsupported_region' });
  });

  test('a region gets no more messages than SMS_DAILY_LIMIT', async () => {
    accounts = createAccountServer({ settings: { SMS_DAILY_LIMIT: '1' } });
    await accounts.requestCode({ channel: 'phone', address: '+3546111234' });
    destination = { channel: 'phone', address: '+3546111235' };

    expect(await sendCode()).toEqual({ status: 'delivery_failed' });
    expect(await readMessages(destination.address)).toEqual([]);
  });

  test("the gateway's refusal is reported", async () => {
    accounts = createAccountServer({
      settings: { SMS_GATEWAY_BODY: '{"recipient":"{to}","text":"{text}"}' },
    });
    destination = { channel: 'phone', address: createTestPhoneNumber() };

    expect(await sendCode()).toEqual({ status: 'delivery_failed' });
  });

  test('SMTP credentials are not used without TLS', async () => {
    const SMTP_URL = process.env.DEV_SMTP_URL.replace('//', '//user:password@');
    accounts = createAccountServer({ settings: { SMTP_URL } });

    expect(await sendCode()).toEqual({ status: 'delivery_failed' });
    expect(jest.requireMock('firebase-functions/logger').error).toHaveBeenLastCalledWith(
      expect.stringContaining('STARTTLS'),
    );
  });
});

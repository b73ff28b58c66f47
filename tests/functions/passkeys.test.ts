import { LOOPBACK_HOST, PROJECT_ID } from '@/dev/emulatorSettings';
import { FakePasskeys } from '@/dev/fakes/FakePasskeys';
import { readEmulatorPorts } from '@/dev/launcher/emulatorEnvironment';
import { FUNCTIONS_REGION } from '@/domain/callable';
import { MINUTE_MS } from '@/domain/localDate';
import {
  createAccountServer,
  createVerifiedUser,
  getTokenUserId,
} from '@/tests/support/accounts/accountServer';
import { server } from '@/tests/support/server';

jest.mock('firebase-functions/logger');

const FAILED = { status: 'passkey_failed' };
const UNKNOWN = { status: 'passkey_unknown' };

let accounts;
let authenticator;
let passkey;
let user;

beforeEach(async () => {
  accounts = createAccountServer();
  authenticator = new FakePasskeys();
  user = await createVerifiedUser();
  ({ passkey } = await accounts.registerPasskey(user.userId, authenticator));
});

async function signChallenge({ caller = undefined } = {}) {
  const { options } = await accounts.callFunction(
    'startPasskeySignIn',
    { isReauthentication: !!caller },
    caller,
  );
  return { challenge: options.challenge, assertion: await authenticator.getAssertion(options) };
}

const submitAssertion = (request) => accounts.callFunction('finishPasskeySignIn', request);
const startRegistration = (caller) => accounts.callFunction('startPasskeyRegistration', {}, caller);
const listPasskeys = async (caller) => (await accounts.callFunction('getSignInMethods', {}, caller)).passkeys;

describe('signing in', () => {
  test("gives a token for the passkey's account and records the use", async () => {
    expect(getTokenUserId(await submitAssertion(await signChallenge()))).toBe(user.userId);
    expect(await listPasskeys(user)).toEqual([
      { ...passkey, deviceName: 'Test phone', lastUsedAt: expect.any(Number) },
    ]);
  });

  test('fails with a replayed assertion, also under a fresh challenge', async () => {
    const request = await signChallenge();
    await submitAssertion(request);
    const { challenge } = await signChallenge();

    expect(await submitAssertion(request)).toEqual(FAILED);
    expect(await submitAssertion({ ...request, challenge })).toEqual(FAILED);
  });

  test('succeeds for only one of two concurrent copies of an assertion', async () => {
    const request = await signChallenge();
    const responses = await Promise.all([submitAssertion(request), submitAssertion(request)]);

    expect(responses.map(({ status }) => status).sort()).toEqual(['passkey_failed', 'verified']);
  });

  test('fails after five minutes', async () => {
    const request = await signChallenge();
    accounts.advanceTime(5 * MINUTE_MS);

    expect(await submitAssertion(request)).toEqual(FAILED);
  });

  test.each([{ origin: 'https://other.test' }, { isUserVerified: false }])(
    'fails with %j',
    async (behaviour) => {
      Object.assign(authenticator, behaviour);

      expect(await submitAssertion(await signChallenge())).toEqual(FAILED);
    },
  );

  test('fails with the signature of other data', async () => {
    const [request, otherRequest] = [await signChallenge(), await signChallenge()];
    request.assertion.response.signature = otherRequest.assertion.response.signature;

    expect(await submitAssertion(request)).toEqual(FAILED);
  });

  test('does not recreate a deleted Auth user', async () => {
    await server.auth.deleteUser(user.userId);

    expect(await submitAssertion(await signChallenge())).toEqual(UNKNOWN);
  });
});

describe('reauthentication', () => {
  test("accepts the caller's passkey", async () => {
    expect(getTokenUserId(await submitAssertion(await signChallenge({ caller: user })))).toBe(user.userId);
  });

  test("refuses another account's passkey", async () => {
    const request = await signChallenge({ caller: await createVerifiedUser() });

    expect(await submitAssertion(request)).toEqual(UNKNOWN);
  });
});

describe('registration', () => {
  test('needs a recent sign-in', async () => {
    const response = await startRegistration({ ...user, signedInAt: Date.now() - 6 * MINUTE_MS });

    expect(response).toEqual({ status: 'reauthentication_required' });
  });

  test("fails with another user's challenge", async () => {
    const { options } = await startRegistration(await createVerifiedUser());
    const attestation = await authenticator.createCredential(options);
    const request = { challenge: options.challenge, attestation, deviceName: '' };

    expect(await accounts.callFunction('finishPasskeyRegistration', request, user)).toEqual(FAILED);
  });

  test('stops at ten passkeys', async () => {
    for (let index = 1; index < 10; index++) await accounts.registerPasskey(user.userId, new FakePasskeys());

    expect(await startRegistration(user)).toEqual({ status: 'passkey_limit' });
  });
});

describe('removal', () => {
  const removePasskey = (caller) => accounts.callFunction('removePasskey', { passkeyId: passkey.id }, caller);

  test('stops the passkey from signing in', async () => {
    await removePasskey(user);

    expect(await submitAssertion(await signChallenge())).toEqual(UNKNOWN);
  });

  test('by another user changes nothing', async () => {
    await removePasskey(await createVerifiedUser());

    expect(await listPasskeys(user)).toEqual([passkey]);
  });
});

test('getAppAssociation serves the two files as JSON, and nothing else', async () => {
  const baseUrl = `http://${LOOPBACK_HOST}:${readEmulatorPorts().functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
  const fetchFile = (name) => fetch(`${baseUrl}/getAppAssociation/.well-known/${name}`);
  const appleResponse = await fetchFile('apple-app-site-association');

  expect(appleResponse.headers.get('Content-Type')).toContain('application/json');
  expect(await appleResponse.json()).toEqual({ webcredentials: { apps: ['DEVTEAM000.app.wordtide'] } });
  expect(await (await fetchFile('assetlinks.json')).json()).toMatchObject([
    { target: { package_name: 'app.wordtide' } },
  ]);
  expect((await fetchFile('other.json')).status).toBe(404);
});

import { getSignInMethodsContract } from '@/domain/account/signInMethods';
import {
  createAccountServer,
  createVerifiedUser,
  getTokenUserId,
} from '@/tests/support/accounts/accountServer';
import { FakePasskeys } from '@/dev/fakes/FakePasskeys';
import { createTestPhoneNumber } from '@/tests/support/accounts/inbox';
import { server } from '@/tests/support/server';
import { createTestDevice, createTestEmail, TEST_PASSWORD } from '@/tests/support/testDevice';

const accounts = createAccountServer();

async function registerWithPassword(properties = {}) {
  const email = createTestEmail();
  const { uid: userId } = await server.auth.createUser({ email, password: TEST_PASSWORD, ...properties });
  return { userId, email };
}

async function signInWithCode(address, channel = 'email') {
  const destination = { channel, address };
  return accounts.callFunction('signInWithCode', {
    destination,
    code: await accounts.requestCode(destination),
  });
}

const signInWithPassword = (email) => createTestDevice().auth.signInWithPassword(email, TEST_PASSWORD);

test('a verified address reaches one account by code and by password', async () => {
  const { userId, email } = await registerWithPassword({ emailVerified: true });
  const response = await signInWithCode(email);

  expect(getTokenUserId(response)).toBe(userId);
  expect(response.isPasswordRevoked).toBe(false);
  await expect(signInWithPassword(email)).resolves.toBeUndefined();
});

describe('when the owner of an address that someone else registered signs in by code', () => {
  let registrant;
  let response;

  beforeAll(async () => {
    const account = await registerWithPassword({ phoneNumber: createTestPhoneNumber() });
    registrant = { ...account, signedInAt: Date.now() };
    response = await signInWithCode(registrant.email);
  });

  test('the owner can use the account at once, and it has no phone number', async () => {
    const { auth, backend } = createTestDevice();
    await auth.signInWithCustomToken(response.customToken);

    expect(getTokenUserId(response)).toBe(registrant.userId);
    expect(await backend.callFunction(getSignInMethodsContract, {})).toMatchObject({
      email: registrant.email,
      phoneNumber: null,
    });
  });

  test("the registrant's password stops working", async () => {
    expect(response.isPasswordRevoked).toBe(true);
    await expect(signInWithPassword(registrant.email)).rejects.toMatchObject({ code: 'invalid_credentials' });
  });

  test("the registrant's ID token is refused", async () => {
    await expect(accounts.callFunction('getSignInMethods', {}, registrant)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test("the registrant's refresh token is revoked", async () => {
    const { tokensValidAfterTime } = await server.auth.getUser(registrant.userId);

    expect(Date.parse(tokensValidAfterTime)).toBeGreaterThan(registrant.signedInAt);
  });
});

test('an account with an unverified address cannot add a passkey', async () => {
  const user = await registerWithPassword();

  expect(await accounts.callFunction('startPasskeyRegistration', {}, user)).toEqual({
    status: 'unverified_email',
  });
});

test.each([
  ['a custom token', async () => getTokenUserId(await signInWithCode(createTestPhoneNumber(), 'phone'))],
  [
    'a passkey',
    async () => {
      const { userId } = await createVerifiedUser();
      await accounts.registerPasskey(userId, new FakePasskeys());
      return userId;
    },
  ],
])(
  "an account that got %s and then took another person's address loses that address",
  async (_name, createAccount) => {
    const otherUserId = await createAccount();
    const email = createTestEmail();
    await server.auth.updateUser(otherUserId, { email, emailVerified: false });

    const ownerId = getTokenUserId(await signInWithCode(email));

    expect(ownerId).not.toBe(otherUserId);
    expect((await server.auth.getUserByEmail(email)).uid).toBe(ownerId);
  },
);

describe('reauthentication by code', () => {
  async function reauthenticateUser(user, address) {
    const code = await accounts.requestCode({ channel: 'email', address });
    return accounts.callFunction('reauthenticateWithCode', { channel: 'email', code }, user);
  }

  test('verifies the address and keeps the password', async () => {
    const user = await registerWithPassword();

    expect(getTokenUserId(await reauthenticateUser(user, user.email))).toBe(user.userId);
    expect((await server.auth.getUser(user.userId)).emailVerified).toBe(true);
    await expect(signInWithPassword(user.email)).resolves.toBeUndefined();
  });

  test("refuses another account's code", async () => {
    const [user, otherUser] = await Promise.all([createVerifiedUser(), createVerifiedUser()]);

    expect(await reauthenticateUser(user, otherUser.email)).toEqual({ status: 'expired_code' });
  });
});

import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { defineCallable } from '@/functions/src/common/defineCallable';
import { callAsUser, server } from '@/tests/support/server';

const contract = { name: 'echo', requestSchema: z.object({ text: z.string() }), responseSchema: z.unknown() };
const echo = defineCallable(server, contract, async ({ text }, { userId }) => ({ text, userId }));
const REQUEST = { text: 'hola' };

test('passes the request and the caller to the handler', async () => {
  const userId = randomUUID();

  await expect(callAsUser(echo, userId, REQUEST)).resolves.toEqual({ text: 'hola', userId });
});

test.each([null, { threadId: null }])(
  'reads %j, which a client SDK sends for undefined, as empty',
  async (request) => {
    const requestSchema = z.object({ threadId: z.string().optional() });
    const echoRequest = defineCallable(server, { ...contract, requestSchema }, async (fields) => fields);

    await expect(callAsUser(echoRequest, randomUUID(), request)).resolves.toEqual({});
  },
);

test('rejects a signed-out caller', async () => {
  await expect(callAsUser(echo, null, REQUEST)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('rejects a malformed request', async () => {
  await expect(callAsUser(echo, randomUUID(), { text: 1 })).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});

test('rejects the token of a deleted account', async () => {
  const userId = randomUUID();
  await server.firestore.doc(`deletedUsers/${userId}`).set({});

  await expect(callAsUser(echo, userId, REQUEST)).rejects.toMatchObject({ code: 'unauthenticated' });
});

describe('after a revocation', () => {
  const userId = randomUUID();
  beforeAll(() => server.firestore.doc(`sessionRevocations/${userId}`).set({ revokedAt: 5000 }));

  test('rejects an earlier sign-in', async () => {
    await expect(callAsUser(echo, userId, REQUEST, { signedInAt: 4000 })).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('accepts a sign-in at the revocation time', async () => {
    await expect(callAsUser(echo, userId, REQUEST, { signedInAt: 5000 })).resolves.toMatchObject({ userId });
  });
});

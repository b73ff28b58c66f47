import { randomUUID } from 'node:crypto';

import { Command } from 'commander';

import { getAccessStatus } from '@/domain/billing/accessStatus';
import { DAY_MS, HOUR_MS } from '@/domain/localDate';
import { createAccessCodeFunctions } from '@/functions/src/accessCodes/createAccessCodeFunctions';
import { createAccessCodes } from '@/functions/src/accessCodes/manageAccessCodes';
import { registerAccessCodeCommands } from '@/scripts/admin/registerAccessCodeCommands';
import { importCourseOnSale } from '@/tests/support/billing/accessFixtures';
import { callAsUser, readCollection, server } from '@/tests/support/server';

jest.mock('firebase-functions/logger');

const START_TIME = Date.UTC(2027, 0, 1);

let serverTime;
let userId;

const dependencies = { ...server, getTime: () => serverTime };
const { redeemCode } = createAccessCodeFunctions(dependencies);

beforeEach(() => {
  serverTime = START_TIME;
  userId = randomUUID();
});

async function createCode(terms = {}) {
  const [code] = await createAccessCodes(server, { grantsKind: 'code', days: 30, maxUses: 10, ...terms }, 1);
  return code;
}

const redeemAsUser = (code, callerId = userId) => callAsUser(redeemCode, callerId, { code });
const listEntitlements = () => readCollection(`users/${userId}/entitlements`);
const readUseCount = async (code) => (await server.firestore.doc(`accessCodes/${code}`).get()).get('uses');

describe('redeemCode', () => {
  test('a code is trimmed, matched in any case, and counted', async () => {
    const code = await createCode();
    const { status, entitlement } = await redeemAsUser(`  ${code.toLowerCase()}\n`);

    expect(status).toBe('redeemed');
    expect(entitlement).toMatchObject({ kind: 'code', courseId: null, endsAt: START_TIME + 30 * DAY_MS });
    expect(await listEntitlements()).toEqual([entitlement]);
    expect(await readUseCount(code)).toBe(1);
  });

  test.each(['NOSUCHCODE', 'A/B/C', '..', '__NAME__', 'ÄÖÜ 😀'])('"%s" is unknown', async (code) => {
    expect(await redeemAsUser(code)).toEqual({ status: 'unknown' });
    expect(await listEntitlements()).toEqual([]);
  });

  test.each([' ', 'A'.repeat(65), 42])('a malformed request is refused (%#)', async (code) => {
    await expect(redeemAsUser(code)).rejects.toMatchObject({ code: 'invalid-argument' });
  });

  test('a code expires at expiresAt', async () => {
    const code = await createCode({ expiresAt: START_TIME + 1 });
    expect(await redeemAsUser(code, randomUUID())).toMatchObject({ status: 'redeemed' });

    serverTime++;
    expect(await redeemAsUser(code)).toEqual({ status: 'expired' });
    expect(await listEntitlements()).toEqual([]);
  });

  test('a user redeems a code once, even after its access has ended', async () => {
    const code = await createCode();
    await redeemAsUser(code);
    serverTime += 40 * DAY_MS;

    expect(await redeemAsUser(code)).toEqual({ status: 'already_redeemed' });
    expect(await readUseCount(code)).toBe(1);
  });

  test('concurrent redemptions never pass maxUses', async () => {
    const code = await createCode({ maxUses: 2 });
    const results = await Promise.all(Array.from({ length: 4 }, () => redeemAsUser(code, randomUUID())));

    expect(results.map(({ status }) => status).sort()).toEqual([
      'redeemed',
      'redeemed',
      'used_up',
      'used_up',
    ]);
    expect(await readUseCount(code)).toBe(2);
  });

  test('a second code extends the first', async () => {
    await redeemAsUser(await createCode());
    serverTime += 10 * DAY_MS;
    const { entitlement } = await redeemAsUser(await createCode());

    expect(entitlement.endsAt).toBe(START_TIME + 60 * DAY_MS);
  });

  test('after 10 guesses, even a valid code is refused until the hour is over', async () => {
    const code = await createCode();
    for (let guessIndex = 0; guessIndex < 10; guessIndex++) {
      expect(await redeemAsUser(`GUESS${guessIndex}`)).toEqual({ status: 'unknown' });
    }
    expect(await redeemAsUser(code)).toEqual({ status: 'rate_limited' });

    serverTime += HOUR_MS;
    expect(await redeemAsUser(code)).toMatchObject({ status: 'redeemed' });
  });
});

describe('a code that the operator wrote', () => {
  async function writeCode(fields = {}, prefix = 'GIFT') {
    const code = `${prefix}-${randomUUID()}`.toUpperCase();
    const document = { code, grantsKind: 'subscription', days: 30, maxUses: 1, uses: 0, ...fields };
    await server.firestore.doc(`accessCodes/${code}`).set(document);
    return code;
  }

  test.each(['SUMMER 2027', 'ŁÓDŹ', 'ПОДАРОК!'])('can contain "%s"', async (prefix) => {
    const code = await writeCode({}, prefix);

    expect(await redeemAsUser(code.toLowerCase())).toMatchObject({
      status: 'redeemed',
      entitlement: { kind: 'subscription', endsAt: START_TIME + 30 * DAY_MS },
    });
  });

  test('extends an earlier code of another kind', async () => {
    await redeemAsUser(await writeCode({ grantsKind: 'trial' }));
    const { entitlement } = await redeemAsUser(await writeCode());

    expect(entitlement.endsAt).toBe(START_TIME + 60 * DAY_MS);
  });

  test('is not presented as a subscription that renews', async () => {
    const { entitlement } = await redeemAsUser(await writeCode());

    expect(getAccessStatus({ entitlements: [entitlement], now: START_TIME }).state).toBe('code');
  });

  test.each([
    { days: '30' },
    { grantsKind: 'premium' },
    { grantsKind: 'purchase' },
    { expiresAt: '2020-01-01' },
  ])('is unknown and keeps its use with %j', async (fields) => {
    const code = await writeCode(fields);

    expect(await redeemAsUser(code)).toEqual({ status: 'unknown' });
    expect(await readUseCount(code)).toBe(0);
  });
});

describe('admin codes', () => {
  async function runCommand(commandLine) {
    const program = new Command().exitOverride().configureOutput({ writeErr: jest.fn() });
    registerAccessCodeCommands(program, dependencies);
    const logSpy = jest.spyOn(console, 'log').mockReturnValue();
    try {
      await program.parseAsync(['codes', ...commandLine.split(' ')], { from: 'user' });
      return logSpy.mock.calls.flatMap(([text]) => text.split('\n'));
    } finally {
      logSpy.mockRestore();
    }
  }

  test('create prints distinct random codes, and list shows their use', async () => {
    const codes = await runCommand('create --days 7 --count 3 --expires 2027-02-01');
    expect([...new Set(codes)]).toEqual(Array(3).fill(expect.stringMatching(/^[2-9A-HJKMNP-Z]{12}$/)));
    await redeemAsUser(codes[0]);

    expect(await runCommand('list')).toEqual(
      expect.arrayContaining([
        `${codes[0]}\tused_up\t1\t1\tall\t7\t2027-02-01T00:00:00.000Z`,
        `${codes[1]}\tavailable\t0\t1\tall\t7\t2027-02-01T00:00:00.000Z`,
      ]),
    );
  });

  test('a permanent code gives one course without an end', async () => {
    const course = await importCourseOnSale();
    const [code] = await runCommand(`create --permanent --course ${course.id}`);

    expect(await redeemAsUser(code)).toMatchObject({
      entitlement: { kind: 'purchase', courseId: course.id, endsAt: null },
    });
  });

  test('revoke stops further redemptions and keeps earlier ones', async () => {
    const code = await createCode();
    const { entitlement } = await redeemAsUser(code);
    await runCommand(`revoke ${code.toLowerCase()}`);

    expect(await redeemAsUser(code, randomUUID())).toEqual({ status: 'expired' });
    expect(await listEntitlements()).toEqual([entitlement]);
  });

  test.each([
    ['create', 'Expected either --days or --permanent'],
    ['create --days 1.5', 'Expected an integer from 1 to 3650'],
    ['create --days 1 --count 10001', 'Expected an integer from 1 to 10000'],
    ['create --days 1 --permanent', 'cannot be used with'],
    ['create --permanent', '--permanent requires --course'],
    ['create --days 1 --course missing', 'No published course has the id "missing"'],
    ['create --days 1 --expires 2027-02-30', 'Expected a date as YYYY-MM-DD'],
    ['create --days 1 --expires 2026-12-31', '--expires must be a future date'],
    ['revoke missing', 'No access code is "MISSING"'],
  ])('"%s" is refused with its cause', async (commandLine, expectedMessage) => {
    await expect(runCommand(commandLine)).rejects.toThrow(expectedMessage);
  });
});

import { HOUR_MS, MINUTE_MS } from '@/domain/localDate';
import { appendAttempt, getRetryDelayMs, SEND_LIMITS } from '@/functions/src/signIn/attemptLimits';
import { getClientNetwork } from '@/functions/src/signIn/getClientNetwork';

const listTimes = (count, intervalMs) => Array.from({ length: count }, (_, index) => index * intervalMs);

test.each([
  ['no send', [], 0, 0],
  ['one send', [0], 29_999, 1],
  ['one send', [0], 30_000, 0],
  ['four sends in an hour', listTimes(4, MINUTE_MS), 10 * MINUTE_MS, 0],
  ['five sends in an hour', listTimes(5, MINUTE_MS), 10 * MINUTE_MS, 50 * MINUTE_MS],
  ['nine sends in a day', listTimes(9, HOUR_MS), 10 * HOUR_MS, 0],
  ['ten sends in a day', listTimes(10, HOUR_MS), 10 * HOUR_MS, 14 * HOUR_MS],
])('the retry delay after %s', (_name, sendTimes, now, expectedDelayMs) => {
  expect(getRetryDelayMs(sendTimes, SEND_LIMITS, now)).toBe(expectedDelayMs);
});

test('attempts older than a day are not kept', () => {
  expect(appendAttempt([0, HOUR_MS], 24 * HOUR_MS)).toEqual([HOUR_MS, 24 * HOUR_MS]);
});

describe('the client network', () => {
  const getNetwork = (header) => getClientNetwork({ rawRequest: { headers: { 'x-forwarded-for': header } } });

  test('ignores the entries that the client supplied', () => {
    expect(getNetwork('198.51.100.1, 203.0.113.7')).toBe('203.0.113.7');
  });

  test('is the /64 prefix of an IPv6 address', () => {
    expect(getNetwork('2001:db8:0:1::1')).toBe(getNetwork('2001:db8:0:1:ffff::2'));
    expect(getNetwork('2001:db8:0:1::1')).not.toBe(getNetwork('2001:db8:0:2::1'));
  });
});

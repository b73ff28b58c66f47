import { getAccessStatus, needsAccessNotice } from '@/domain/billing/accessStatus';
import { DAY_MS } from '@/domain/localDate';

const NOW = 100 * DAY_MS;

function createEntitlement(kind, remainingDayCount, fields = {}) {
  const platform = kind === 'trial' || kind === 'subscription' ? 'ios' : undefined;
  const endsAt = NOW + remainingDayCount * DAY_MS;
  return { kind, courseId: null, startsAt: 0, endsAt, state: 'active', platform, ...fields };
}

test.each([
  ['intro', 2, [createEntitlement('intro', 2)]],
  ['free', 0, [createEntitlement('intro', 0)]],
  ['free', -5, [createEntitlement('intro', -5), createEntitlement('code', 30, { courseId: 'course' })]],
  ['trial', 30, [createEntitlement('intro', 2), createEntitlement('trial', 30)]],
  ['subscribed', 10, [createEntitlement('code', 300), createEntitlement('subscription', 10)]],
  ['cancelled', 10, [createEntitlement('trial', 10, { state: 'cancelled' })]],
  [
    'code',
    300,
    [createEntitlement('subscription', 10, { state: 'cancelled' }), createEntitlement('code', 300)],
  ],
  ['free', -1, [createEntitlement('subscription', -1, { state: 'cancelled' })]],
  ['grace_period', 5, [createEntitlement('subscription', 5, { hasBillingIssue: true })]],
  ['on_hold', -1, [createEntitlement('subscription', -1, { state: 'expired', hasBillingIssue: true })]],
  ['renewal_unconfirmed', 0, [createEntitlement('subscription', 0)]],
  [
    'free',
    -1,
    [createEntitlement('intro', -40), createEntitlement('subscription', -1, { state: 'expired' })],
  ],
])('the state is %s, ending in %i days (%#)', (state, remainingDayCount, entitlements) => {
  expect(getAccessStatus({ entitlements, now: NOW })).toMatchObject({
    state,
    endsAt: NOW + remainingDayCount * DAY_MS,
  });
});

test.each([
  ['intro', DAY_MS + 1, false, false],
  ['intro', DAY_MS, false, true],
  ['trial', 3 * DAY_MS + 1, false, false],
  ['trial', 3 * DAY_MS, false, true],
  ['cancelled', 3 * DAY_MS, false, true],
  ['subscribed', 1, false, false],
  ['grace_period', 16 * DAY_MS, false, true],
  ['free', -1, false, false],
  ['free', -7 * DAY_MS + 1, true, true],
  ['free', -7 * DAY_MS, true, false],
])(
  '%s with %i ms left and hasLockedCourses %s needs a notice: %s',
  (state, remainingMs, hasLockedCourses, expected) => {
    expect(needsAccessNotice({ state, endsAt: NOW + remainingMs }, NOW, hasLockedCourses)).toBe(expected);
  },
);

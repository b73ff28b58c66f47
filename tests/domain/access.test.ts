import { createAccessContext, hasCourseAccess } from '@/domain/access';
import { ENTITLEMENT_KINDS } from '@/domain/entitlement';

const COURSE = { id: 'course', premium: true, ownerId: null };
const STARTS_AT = 1000;
const ENDS_AT = 2000;
const BOUNDARY_TIMES = [STARTS_AT - 1, STARTS_AT, ENDS_AT - 1, ENDS_AT, ENDS_AT + 1];

function createEntitlement(fields) {
  const defaults = {
    kind: 'subscription',
    courseId: null,
    startsAt: STARTS_AT,
    endsAt: ENDS_AT,
    state: 'active',
  };
  return { id: 'entitlement', userId: 'user', ...defaults, ...fields };
}

function checkAccess(entitlementFields, now, course = COURSE) {
  return hasCourseAccess(course, {
    userId: 'user',
    entitlements: entitlementFields.map(createEntitlement),
    now,
  });
}

describe.each(ENTITLEMENT_KINDS)('an entitlement of kind %s', (kind) => {
  const courseId = kind === 'purchase' ? COURSE.id : null;

  // The columns of `expected` are BOUNDARY_TIMES.
  test.each([
    { state: 'active', endsAt: ENDS_AT, expected: [false, true, true, false, false] },
    { state: 'cancelled', endsAt: ENDS_AT, expected: [false, true, true, false, false] },
    { state: 'expired', endsAt: ENDS_AT, expected: [false, false, false, false, false] },
    { state: 'active', endsAt: null, expected: [false, true, true, true, true] },
    { state: 'cancelled', endsAt: null, expected: [false, false, false, false, false] },
    { state: 'expired', endsAt: null, expected: [false, false, false, false, false] },
  ])('in state $state with endsAt $endsAt', ({ state, endsAt, expected }) => {
    expect(BOUNDARY_TIMES.map((now) => checkAccess([{ kind, courseId, state, endsAt }], now))).toEqual(
      expected,
    );
  });

  test.each([
    { courseId: COURSE.id, expected: true },
    { courseId: 'other-course', expected: false },
    { courseId: null, expected: kind !== 'purchase' },
  ])('with courseId $courseId gives access: $expected', ({ expected, ...scope }) => {
    expect(checkAccess([{ kind, ...scope }], STARTS_AT)).toBe(expected);
  });
});

test.each([
  { premium: false, ownerId: null, expected: true },
  { premium: true, ownerId: 'user', expected: true },
  { premium: true, ownerId: 'other-user', expected: false },
  { premium: true, ownerId: null, expected: false },
])(
  'without entitlements, premium $premium and ownerId $ownerId give access: $expected',
  ({ expected, ...fields }) => {
    expect(checkAccess([], STARTS_AT, { ...COURSE, ...fields })).toBe(expected);
  },
);

test('one active entitlement is enough among ended ones', () => {
  expect(
    checkAccess([{ kind: 'intro' }, { state: 'expired' }, { kind: 'code', endsAt: 3000 }], ENDS_AT),
  ).toBe(true);
});

test("setting the device's clock back does not reopen what the server has seen expire", () => {
  const cachedAccess = { userId: 'user', entitlements: [createEntitlement({})], lastServerTime: ENDS_AT };
  expect(hasCourseAccess(COURSE, createAccessContext(cachedAccess, STARTS_AT))).toBe(false);
});

import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { MONTHLY_PRODUCT_ID } from '@/domain/billing/products';
import { toCourseMetadata } from '@/domain/catalog/catalogEntry';
import { DAY_MS, HOUR_MS } from '@/domain/localDate';
import { createAccessCodes } from '@/functions/src/accessCodes/manageAccessCodes';
import { enterText, pressButton, pressControl } from '@/tests/support/app/controls';
import {
  advanceTime,
  finishStepTransition,
  launchApp,
  launchSignedInApp,
  restartApp,
  runFirstSync,
  setOnline,
  terminateApp,
} from '@/tests/support/app/launchApp';
import { readServerDocuments } from '@/tests/support/app/serverData';
import { gradeCurrentCard } from '@/tests/support/app/study';
import { importCourseOnSale, prepareFreeUser, replaceIntro } from '@/tests/support/billing/accessFixtures';
import { server } from '@/tests/support/server';
import { createTestDevice, TEST_PASSWORD } from '@/tests/support/testDevice';

const COURSE_BUTTON = /Business English/;

let course;

beforeAll(async () => {
  course = await importCourseOnSale({ title: 'Business English', cardCount: 3 });
});

async function launchPaywall(lockedCourse = course) {
  const user = await launchSignedInApp({ platform: Platform.OS, prepare: prepareFreeUser(lockedCourse) });
  await pressButton(new RegExp(lockedCourse.title));
  return user;
}

async function listGainedEntitlements(userId) {
  return (await readServerDocuments(`users/${userId}/entitlements`)).filter(({ kind }) => kind !== 'intro');
}

function waitForPaywallToClose() {
  // Compares a count, because formatting an element for each failed poll takes seconds.
  return waitFor(() =>
    expect(screen.queryAllByTestId('paywall-screen', { includeHiddenElements: true }).length).toBe(0),
  );
}

async function expectCourseToOpen() {
  await screen.findByLabelText('New cards: 3');
  await pressButton(COURSE_BUTTON);
  expect(await screen.findByTestId('card-prompt')).toHaveTextContent('word 1');
}

async function launchAndRedeemCode(code) {
  const user = await launchPaywall();
  await pressButton('Enter an access code');
  await enterText('Code', code);
  await pressButton('Redeem code');
  return user;
}

async function createCode(terms = {}) {
  return (await createAccessCodes(server, { grantsKind: 'code', days: 30, maxUses: 1, ...terms }, 1))[0];
}

test('Home offers the paywall when every course is locked', async () => {
  await launchSignedInApp({ prepare: prepareFreeUser(course) });
  await pressButton('Unlock course');

  expect(await screen.findByRole('radio', { name: /This course only/ })).toBeOnTheScreen();
});

describe('purchases', () => {
  test('acceptance check 9: after the intro a premium course opens the paywall, and buying it is permanent', async () => {
    const { device, userId } = await launchPaywall();
    expect(await screen.findByText('Unlock this course')).toBeOnTheScreen();
    await pressControl('radio', /This course only.*\$14\.99/);
    await pressButton('Buy this course');
    await waitForPaywallToClose();
    await expectCourseToOpen();
    expect(await listGainedEntitlements(userId)).toMatchObject([
      { kind: 'purchase', courseId: course.id, endsAt: null },
    ]);

    await setOnline(device, false);
    device.clock.setTime(Date.now() + 3650 * DAY_MS);
    await restartApp(device);
    await expectCourseToOpen();
  });

  test('subscribing, clearing storage, signing in and restoring twice leaves one store entitlement', async () => {
    const { device: firstInstall, userId, email } = await launchPaywall();
    expect(await screen.findByText('1 month free, then $7.99 a month. Cancel any time.')).toBeOnTheScreen();
    await pressButton('Start free trial');
    await waitForPaywallToClose();
    await terminateApp();

    const device = { ...createTestDevice(), billing: firstInstall.billing };
    await device.auth.signInWithPassword(email, TEST_PASSWORD);
    await launchApp(device);
    await runFirstSync(device);
    await pressButton('Profile');
    const restoreSpy = jest.spyOn(device.billing, 'restore');
    await pressButton('Restore purchases');
    expect(await screen.findByText('Your purchases are restored')).toBeOnTheScreen();
    await pressButton('Restore purchases');
    await screen.findByRole('button', { name: 'Restore purchases', disabled: false });

    expect(restoreSpy).toHaveBeenCalledTimes(2);
    expect(await listGainedEntitlements(userId)).toMatchObject([{ kind: 'trial', platform: Platform.OS }]);
    expect(screen.getByText('Premium free trial')).toBeOnTheScreen();
    await pressButton('Back');
    await expectCourseToOpen();
  });

  async function attemptPurchase(behavior) {
    const user = await launchPaywall();
    await screen.findByTestId('purchase-button');
    user.device.billing.updateSettings({ behavior });
    await pressButton('Start free trial');
    return user;
  }

  test.each([
    ['cancel', 'Purchase cancelled. You haven’t been charged.'],
    ['fail', 'That didn’t go through'],
    ['unreachable', 'Can’t reach the store'],
  ])('the store outcome "%s" has its own message and gives no access', async (behavior, expectedMessage) => {
    const { userId } = await attemptPurchase(behavior);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await listGainedEntitlements(userId)).toEqual([]);
  });

  test('a pending purchase gives access only once it is approved', async () => {
    const { device, userId } = await attemptPurchase('stay_pending');
    await screen.findByText('Your payment is pending');
    await pressButton('OK');
    expect(await listGainedEntitlements(userId)).toEqual([]);

    await act(() => device.billing.updatePurchase(MONTHLY_PRODUCT_ID, { status: 'active' }));
    await waitForPaywallToClose();
    await expectCourseToOpen();
  });

  test('a purchase that is interrupted before verification completes at the next launch', async () => {
    const { device, userId } = await launchPaywall();
    const { billing } = device;
    const chargeUser = billing.purchase.bind(billing);
    billing.purchase = (...purchaseArguments) =>
      chargeUser(...purchaseArguments).then(() => new Promise(jest.fn()));
    await pressButton('Start free trial');
    await waitFor(() => expect(billing.store.getState().purchases).toHaveLength(1));
    expect(await listGainedEntitlements(userId)).toEqual([]);

    await restartApp(device);
    await expectCourseToOpen();
    expect(await billing.currentEntitlements()).toMatchObject([{ isFinished: true }]);
  });

  test('without a trial or a productId, only the paid subscription is offered, once the store answers', async () => {
    const premiumCourse = await importCourseOnSale({ title: 'Idioms', productId: null });
    const { device } = await launchSignedInApp({ prepare: prepareFreeUser(premiumCourse) });
    device.billing.updateSettings({ behavior: 'unreachable', isTrialOffered: false });
    await pressButton(/Idioms/);
    expect(await screen.findByText('Can’t reach the store')).toBeOnTheScreen();
    expect(screen.queryByTestId('purchase-button')).toBeNull();

    device.billing.updateSettings({ behavior: 'succeed' });
    await pressButton('Try again');
    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
    expect(screen.getAllByRole('radio')).toHaveLength(1);
    expect(screen.queryByText(/month free/)).toBeNull();
  });

  test("a children's course shows no offer or link until the parental gate is passed", async () => {
    await launchPaywall(await importCourseOnSale({ title: 'Animals', cardKind: 'kids', cardCount: 4 }));
    await enterText(/^What is/, '1');
    await pressButton('Continue');
    expect(screen.getByText('That’s not right. Here is another one.')).toBeOnTheScreen();
    expect(screen.queryByTestId('paywall-screen')).toBeNull();

    const [firstFactor, secondFactor] = screen
      .getByTestId('gate-answer')
      .props.accessibilityLabel.match(/\d+/g);
    await enterText(/^What is/, String(firstFactor * secondFactor));
    await pressButton('Continue');
    expect(await screen.findByTestId('purchase-button')).toBeOnTheScreen();
  });
});

describe('access codes', () => {
  test('acceptance check 10: a bad code is not recognised and creates no entitlement', async () => {
    const { userId } = await launchAndRedeemCode('NOT-A-CODE');

    expect(await screen.findByText('Code not recognised')).toBeOnTheScreen();
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('NOT-A-CODE');
    expect(await listGainedEntitlements(userId)).toEqual([]);
  });

  test.each([
    [{ maxUses: 0 }, 'This code has been used up'],
    [{ expiresAt: 0 }, 'This code has expired'],
  ])('a code with %j is refused with its own message', async (terms, expectedMessage) => {
    const { userId } = await launchAndRedeemCode(await createCode(terms));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await listGainedEntitlements(userId)).toEqual([]);
  });

  test('a valid code returns to where the paywall was opened', async () => {
    await launchAndRedeemCode(` ${(await createCode()).toLowerCase()} `);

    await waitForPaywallToClose();
    await expectCourseToOpen();
  });

  test('a setting hides the code entry', async () => {
    const { device } = await launchSignedInApp({ prepare: prepareFreeUser(course) });
    await restartApp({ ...device, settings: { ...device.settings, isAccessCodeEntryVisible: false } });
    await pressButton(COURSE_BUTTON);

    expect(await screen.findByText('Restore purchases')).toBeOnTheScreen();
    expect(screen.queryByText('Enter an access code')).toBeNull();
  });
});

describe('expiry', () => {
  test('offline, Home warns on the last day, the course locks at endsAt, and subscribing returns its progress', async () => {
    const time = Date.now() + HOUR_MS;
    const endsAt = time + 2 * DAY_MS;
    const { device } = await launchSignedInApp({
      time,
      prepare: async ({ database, userId }) => {
        await database.enrollInCourse(toCourseMetadata(course));
        await replaceIntro(userId, { endsAt });
      },
    });
    await expectCourseToOpen();
    await gradeCurrentCard(device, 4);
    await pressButton('Close');
    await setOnline(device, false);
    expect(screen.queryByTestId('access-notice')).toBeNull();

    await advanceTime(device, endsAt - 1 - device.clock.getTime());
    expect(screen.getByText('Your introductory access ends soon')).toBeOnTheScreen();
    expect(screen.getByLabelText('Due for review: 1')).toBeOnTheScreen();
    await advanceTime(device, 1);
    expect(screen.queryByLabelText('Due for review: 1')).toBeNull();

    await pressButton('See Premium');
    expect(await screen.findByText('Pick up where you left off')).toBeOnTheScreen();
    expect(screen.getByText('Connect to the internet to see prices and buy.')).toBeOnTheScreen();
    await setOnline(device, true);
    await pressButton('Start free trial');
    expect(await screen.findByLabelText('Due for review: 1')).toBeOnTheScreen();
  });

  test('Home says when the trial is about to end, and links to the store that sold it', async () => {
    await launchSignedInApp({
      prepare: ({ userId }) =>
        replaceIntro(userId, { kind: 'trial', platform: 'android', endsAt: Date.now() + DAY_MS }),
    });
    const openUrlSpy = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

    expect(screen.getByText('Your free trial ends soon')).toBeOnTheScreen();
    await pressButton('Manage subscription');
    expect(openUrlSpy).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
  });
});

test.each(['Terms of use', 'Privacy policy'])(
  '"%s" opens while signed out, with the support address',
  async (title) => {
    const { settings } = await launchApp();
    await pressButton('Create account');
    await finishStepTransition();
    await pressButton(title);

    const document = await screen.findByTestId('legal-document-screen');
    expect(document).toHaveTextContent(settings.supportEmail, { exact: false });
    expect(document).not.toHaveTextContent('%{', { exact: false });
  },
);

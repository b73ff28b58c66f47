import { expect, test } from '@playwright/test';

import { toCourseMetadata } from '@/domain/catalog/catalogEntry';
import { DAY_MS } from '@/domain/localDate';
import { importCourseOnSale, prepareFreeUser, replaceIntro } from '@/tests/support/billing/accessFixtures';
import { enableFakeStorePanel, pressFakeStoreControl } from '@/tests/support/browser/fakeStorePanel';
import { openSignedInApp } from '@/tests/support/browser/openApp';

import { captureScreen, t } from './captureScreen';
import { captureScrolledTo, captureWithText, pressButton } from './pageActions';

const SUBSCRIPTION = { kind: 'subscription', platform: 'ios' };
const ACCESS_STATES = {
  intro: { remainingDayCount: 0.5 },
  trial: { ...SUBSCRIPTION, kind: 'trial', remainingDayCount: 2 },
  subscribed: { ...SUBSCRIPTION, remainingDayCount: 20 },
  cancelled: { ...SUBSCRIPTION, state: 'cancelled', remainingDayCount: 2 },
  grace_period: { ...SUBSCRIPTION, hasBillingIssue: true, remainingDayCount: 6 },
  on_hold: { ...SUBSCRIPTION, state: 'expired', hasBillingIssue: true, remainingDayCount: -1 },
  renewal_unconfirmed: { ...SUBSCRIPTION, remainingDayCount: -1 },
  code: { kind: 'code', remainingDayCount: 30 },
  free: { remainingDayCount: -1 },
};

async function openPaywall(page, courseOptions = {}) {
  const course = await importCourseOnSale({
    title: 'Business English',
    level: 'B2',
    series: 'business',
    ...courseOptions,
  });
  await enableFakeStorePanel(page);
  await openSignedInApp(page, { prepare: prepareFreeUser(course) });
  await page.getByRole('button', { name: course.title }).click();
}

test('paywall and its outcomes', async ({ page }) => {
  await openPaywall(page);
  await captureWithText(page, 'paywall.trial.action', 'paywall-locked-course');
  await captureScrolledTo(page, 'paywall.comparison.title', 'paywall-comparison');
  await page.getByRole('button', { name: t('welcome.legal.privacy') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'paywall-terms');
  await pressButton(page, 'access.restore');
  await captureWithText(page, 'access.outcomes.nothing_to_restore.title', 'paywall-nothing-to-restore');
  await pressButton(page, 'common.ok');

  await page.getByText(t('paywall.productName')).scrollIntoViewIfNeeded();
  await page.getByRole('radio', { name: t('paywall.course.title') }).click();
  const outcomesByBehavior = { fail: 'failed', stay_pending: 'pending', unreachable: 'store_unreachable' };
  for (const [behavior, outcome] of Object.entries(outcomesByBehavior)) {
    await pressFakeStoreControl(page, behavior);
    await pressButton(page, 'paywall.course.action');
    await captureWithText(page, `access.outcomes.${outcome}.title`, `paywall-${outcome}`);
    await pressButton(page, 'common.ok');
  }

  await page.context().setOffline(true);
  await captureWithText(page, 'paywall.offline', 'paywall-offline');
  await page.context().setOffline(false);
  await captureWithText(page, 'common.retry', 'paywall-no-prices');

  await pressFakeStoreControl(page, 'cancel');
  await pressButton(page, 'common.retry');
  await pressButton(page, 'paywall.course.action');
  await captureWithText(page, 'access.outcomes.cancelled', 'paywall-cancelled');
  await pressFakeStoreControl(page, 'Approve');
  await captureWithText(page, 'paywall.unlocked.course', 'paywall-unlocked');
  await page.getByLabel('Open the fake store').click();
  await captureScreen(page, 'dev-fake-store');
});

test('parental gate', async ({ page }) => {
  await openPaywall(page, { title: 'Animals', level: 'A1', series: 'kids', cardKind: 'kids' });
  await captureWithText(page, 'paywall.gate.title', 'paywall-gate');
  await page.getByTestId('gate-answer').fill('1');
  await pressButton(page, 'common.continue');
  await captureWithText(page, 'paywall.gate.wrongAnswer', 'paywall-gate-wrong');
});

test('access code and legal documents', async ({ page }) => {
  await openPaywall(page);
  await pressButton(page, 'access.enterCode');
  await captureWithText(page, 'paywall.code.message', 'access-code');
  await page.getByTestId('access-code-input').fill('SPRING27');
  await pressButton(page, 'paywall.code.action');
  await captureWithText(page, 'paywall.code.errors.unknown', 'access-code-unknown');

  for (const document of ['terms', 'privacy']) {
    await pressButton(page, 'common.back');
    await pressButton(page, `welcome.legal.${document}`);
    await expect(page.getByTestId('legal-document-screen')).toBeVisible();
    await captureScreen(page, `legal-${document}`);
  }
});

test('each access state on Home and in Profile', async ({ page }) => {
  const course = await importCourseOnSale({ title: 'Business English', level: 'B2', series: 'business' });
  const { userId } = await openSignedInApp(page, {
    prepare: ({ database }) => database.enrollInCourse(toCourseMetadata(course)),
  });

  for (const [state, { remainingDayCount, ...fields }] of Object.entries(ACCESS_STATES)) {
    await replaceIntro(userId, { ...fields, endsAt: Date.now() + remainingDayCount * DAY_MS });
    await page.reload();
    await pressButton(page, 'home.profile');
    await page.getByTestId('subscription-card').scrollIntoViewIfNeeded();
    await captureWithText(page, `access.titles.${state}`, `subscription-${state}`);
    if (state === 'free') {
      await pressButton(page, 'access.seePlans');
      await captureWithText(page, 'paywall.trial.action', 'paywall-settings');
      await pressButton(page, 'common.close');
    }
    await pressButton(page, 'common.back');
    if (state === 'subscribed' || state === 'code') continue;
    await expect(page.getByTestId('access-notice')).toBeVisible();
    await captureScreen(page, `access-notice-${state}`);
  }
  await pressButton(page, 'access.seePlans');
  await captureWithText(page, 'paywall.trial.action', 'paywall-expired-access');
});

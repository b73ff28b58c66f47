import { expect } from '@playwright/test';

import { captureScreen, t } from './captureScreen';

/** Presses the last button with the text of `key`, which is the one in a sheet or dialog if one is open. */
export function pressButton(page, key, parameters = undefined) {
  return page
    .getByRole('button', { name: t(key, parameters), exact: true })
    .last()
    .click();
}

/** Presses the last list row whose name contains the text of `key`. A row's name includes its subtitle. */
export function pressRow(page, key) {
  return page
    .getByRole('button')
    .filter({ has: page.getByText(t(key), { exact: true }) })
    .last()
    .click();
}

export function openTab(page, tabName) {
  return page.getByRole('tab').nth(['home', 'catalog', 'myCourses', 'ai'].indexOf(tabName)).click();
}

export async function closeOverlay(page, buttonKey) {
  await pressButton(page, buttonKey);
  await expect(page.locator('[aria-modal]')).toHaveCount(0);
}

export async function captureWhenVisible(page, locator, name) {
  await expect(locator.filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

export function captureWithText(page, key, name) {
  return captureWhenVisible(page, page.getByText(t(key), { exact: true }), name);
}

export function captureWithTestId(page, testId, name = testId) {
  return captureWhenVisible(page, page.getByTestId(testId), name);
}

/** Scrolls the last element with the text of `key` to the top first. */
export async function captureScrolledTo(page, key, name) {
  const element = page.getByText(t(key), { exact: true }).last();
  await element.evaluate((node) => node.scrollIntoView());
  await captureScreen(page, name);
}

/**
 * Leaves the requests that match `urlPattern` pending. Resolves to a function that settles them with
 * 'continue' or 'abort' and ends the interception.
 */
export async function suspendRequests(page, urlPattern) {
  const routes = [];
  await page.route(urlPattern, (route) => void routes.push(route));

  return async (action) => {
    await expect.poll(() => routes.length).toBeGreaterThan(0);
    for (const route of routes) await route[action]();
    await page.unroute(urlPattern);
  };
}

export function stubNextCall(page, functionName, result) {
  return page.route(`**/${functionName}`, (route) => route.fulfill({ json: { result } }), { times: 1 });
}

export function failNextCall(page, functionName) {
  return page.route(`**/${functionName}`, (route) => route.abort(), { times: 1 });
}

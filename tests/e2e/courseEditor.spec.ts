import { expect, test } from '@playwright/test';

import { openSignedInApp } from '@/tests/support/browser/openApp';
import { createCourse } from '@/tests/support/createCourse';

// Jest has no keyboard focus, so only a browser shows that the next key moves it.
test('the keyboard alone adds ten cards, offline', async ({ page, context }) => {
  const fronts = Array.from({ length: 10 }, (_, index) => `palabra ${index}`);
  await openSignedInApp(page);
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Create a set' }).click();
  await page.getByTestId('course-title-input').fill('Kitchen');
  await page.getByRole('button', { name: 'Create set' }).click();

  for (const front of fronts) {
    for (const [side, text] of Object.entries({ front, back: 'word' })) {
      await expect(page.getByTestId(`card-${side}-input`)).toBeFocused();
      await page.keyboard.type(text);
      await page.keyboard.press('Enter');
    }
  }

  await expect(page.getByText('Added “palabra 9”')).toBeVisible();
  await expect(page.getByText('10 new').last()).toBeVisible();
});

test('a long card list stays virtualised while another screen covers it', async ({ page }) => {
  const rows = Array.from({ length: 150 }, (_, index) => [`palabra ${index}`, 'word']);
  await openSignedInApp(page, { prepare: ({ database }) => createCourse(database, rows) });
  await page.getByRole('tab', { name: 'My courses' }).click();
  await page.getByTestId('own-course').getByText('Kitchen').click();
  await expect(page.getByTestId('card-row').first()).toBeVisible();
  await page.getByRole('button', { name: 'Browse cards' }).click();
  await page.getByRole('button', { name: 'New · 150' }).click();

  expect(await page.getByTestId('course-editor').getByTestId('card-row').count()).toBeLessThan(40);
});

import { expect, test } from '@playwright/test';

import { button, openTab, startTrial, tap } from './support';

const entries = (page) => page.getByRole('button', { name: /^Use / });

test('reloading in the middle of writes keeps premium and what was saved', async ({ page }) => {
  test.slow();
  await startTrial(page);
  await page.keyboard.type('6*7=');
  await tap(page, 'History');
  await expect(entries(page)).toHaveCount(1);
  for (let round = 0; round < 6; round++) {
    await page.goto('/');
    await button(page, 'Equals').waitFor();
    await page.keyboard.type('1+1=2+2=');
    await page.goto('/tools/discount');
    await expect(page.getByRole('heading', { name: 'Discount' })).toBeVisible();
  }
  await page.goto('/history');
  await expect(button(page, 'Use 42, the result of 6×7')).toBeAttached();
});

test('a second tab has the settings and premium, and its data once the first closes', async ({ page, context }) => {
  await startTrial(page);
  await page.keyboard.type('6*7=');
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Radians' }).click();
  const second = await context.newPage();
  await second.goto('/tools/discount');
  await expect(second.getByRole('heading', { name: 'Discount' })).toBeVisible();
  await tap(second, 'Back');
  await button(second, 'Equals').waitFor();
  await second.keyboard.type('cos(pi)');
  await expect(second.getByTestId('preview')).toHaveText('−1');
  await tap(second, 'History');
  await expect(second.getByRole('alert')).toContainText('open twice');
  await page.close();
  await expect(async () => {
    await button(second, 'Retry').click({ timeout: 1000 });
    await expect(entries(second)).toHaveCount(1, { timeout: 2000 });
  }).toPass({ timeout: 20_000 });
});

test('the settings and premium come from SQLite when their launch copy is lost', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Radians' }).click();
  await page.getByRole('button', { name: /^Premium/ }).click();
  await tap(page, 'Lifetime');
  await expect(page.getByRole('button', { name: /yours for life/ })).toBeVisible();
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Radians' })).toBeChecked();
  await expect(page.getByRole('button', { name: /yours for life/ })).toBeVisible();
});

test('a link to no screen leads back to the calculator', async ({ page }) => {
  await page.goto('/nowhere');
  await tap(page, 'Open the calculator');
  await expect(button(page, 'Equals')).toBeVisible();
});

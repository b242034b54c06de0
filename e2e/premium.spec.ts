import { expect, test } from '@playwright/test';

import { goScientific, keyIn } from './keys';
import { button, deleteAllData, inspect, openTab, startTrial, tap } from './support';

const TRIAL = 'Start 3-day free trial';
const theme = (page, name) => page.getByRole('radio', { name, exact: true });

test('check 4: a free user who taps Loan is offered the trial', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Tools');
  await tap(page, 'Loan, locked');
  await expect(page.getByRole('heading', { name: 'Premium' })).toBeVisible();
  await tap(page, TRIAL);
  await expect(page.getByRole('heading', { name: 'Loan' })).toBeVisible();
});

for (const tool of ['currency', 'discount', 'loan', 'pay', 'pay/job', 'scan', 'scan/past']) {
  test(`a deep link to ${tool} stops at the Paywall`, async ({ page }) => {
    await page.goto(`/tools/${tool}`);
    await expect(button(page, TRIAL)).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveCount(0);
  });
}

test('a lapse takes the theme away, the trial is not offered again, and renewing brings it back', async ({ page }) => {
  await page.clock.install();
  await startTrial(page);
  await openTab(page, 'Settings');
  await theme(page, 'Teal').click();
  await expect(theme(page, 'Teal')).toBeChecked();
  await page.clock.fastForward(73 * 3_600_000);
  await expect(theme(page, 'Indigo')).toBeChecked();
  await theme(page, 'Teal, locked').click();
  await tap(page, 'Restore purchases');
  await expect(page.getByRole('alert')).toHaveText('That purchase has expired.');
  await expect(button(page, TRIAL)).toHaveCount(0);
  await tap(page, 'Yearly');
  await expect(theme(page, 'Teal')).toBeChecked();
});

test('an owner sees the end date, and a year is added only after a confirmation', async ({ page }) => {
  await page.clock.install({ time: new Date('2025-03-14T12:00:00') });
  await page.goto('/settings');
  await theme(page, 'Pink, locked').click();
  await tap(page, 'Yearly');
  await expect(theme(page, 'Pink')).toBeChecked();
  await page.getByRole('button', { name: /^Premium/ }).click();
  await tap(page, 'Add a year');
  await expect(page.getByRole('dialog')).toContainText(/runs until Mar 14, 2026.*will run until Mar 14, 2027/);
  await inspect(page, 'paywall-extend');
  await tap(page, 'Cancel');
  await tap(page, 'Add a year');
  await button(page, 'Buy a year').dblclick();
  await expect(page.getByRole('dialog')).toContainText(/Premium was extended.*runs until Mar 14, 2027/);
  await tap(page, 'OK');
  await expect(page.getByRole('button', { name: /runs until Mar 14, 2027/ })).toBeVisible();
});

for (const delay of [0, 60]) {
  test(`the second tap of two, ${delay} ms on, reaches nothing that the first uncovered`, async ({ page }) => {
    /** Held still, the clock cannot end the guard early on a slow machine. */
    async function doubleTap(name) {
      await button(page, name).hover();
      await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
      await page.evaluate(() => {
        window.hits = [];
        window.onpointerdown = ({ target }) => window.hits.push(target.dataset.testid ?? 'a control');
      });
      await button(page, name).dblclick({ delay });
      await page.clock.resume();
      expect(await page.evaluate(() => window.hits)).toEqual(['a control', 'tap-cover']);
    }
    await page.clock.install();
    await page.goto('/settings');
    await page.getByRole('button', { name: /^Premium/ }).click();
    for (const name of [TRIAL, 'Delete all data', 'Delete everything']) await doubleTap(name);
    await expect(page.getByText('All data was deleted.')).toBeVisible();
    await expect(page.getByRole('switch', { name: 'Thousands separator' })).toBeChecked();
  });
}

test('an owner is warned that Premium goes with the data, and the notice passes', async ({ page }) => {
  await page.clock.install();
  await page.goto('/paywall');
  await tap(page, 'Lifetime');
  await openTab(page, 'Settings');
  await tap(page, 'Delete all data');
  await expect(page.getByRole('alert')).toHaveText(
    'Premium goes too. Your Lifetime purchase is deleted and cannot be restored.',
  );
  await inspect(page, 'delete-all');
  await tap(page, 'Delete everything');
  await expect(page.getByText('All data was deleted.')).toBeVisible();
  await page.clock.fastForward(5000);
  await expect(page.getByText('All data was deleted.')).toBeHidden();
});

test('the display settings apply to the result and to History', async ({ page }) => {
  await page.goto('/');
  await keyIn(page, '20000÷3=');
  await openTab(page, 'Settings');
  for (let i = 0; i < 8; i++) await tap(page, 'Fewer decimal places');
  await page.getByRole('switch', { name: 'Thousands separator' }).click();
  await openTab(page, 'Calculator');
  await expect(page.getByTestId('result')).toHaveText('≈6666.67');
  await tap(page, 'History');
  await expect(page.getByRole('button', { name: 'Use ≈6666.67, the result of 20000÷3' })).toBeVisible();
});

test('after Delete all data the app is as freshly installed', async ({ page }) => {
  await startTrial(page);
  await goScientific(page);
  await keyIn(page, '1+1=5×');
  await openTab(page, 'Settings');
  await theme(page, 'Pink').click();
  await deleteAllData(page);
  await expect(theme(page, 'Indigo')).toBeChecked();
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
  await page.goto('/');
  await expect(page.getByTestId('expression')).toHaveText('');
  await page.goto('/paywall');
  await expect(button(page, TRIAL)).toBeVisible();
});

test('the Tools tab, Settings and the Paywall are readable', async ({ page }) => {
  await page.goto('/tools');
  await expect(page.getByRole('button', { name: /locked/ })).toHaveCount(5);
  await inspect(page, 'tools');
  await openTab(page, 'Settings');
  await expect(theme(page, 'Indigo')).toBeChecked();
  await inspect(page, 'settings');
  await theme(page, 'Teal, locked').click();
  await expect(page.getByText(/takes no money/)).toBeVisible();
  await expect(page.getByText(/^Reads printed/)).toBeVisible();
  await inspect(page, 'paywall');
});

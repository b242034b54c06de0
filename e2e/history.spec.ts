import { expect, test } from '@playwright/test';

import { goScientific, keyIn } from './keys';

const tap = (page, name) => page.getByRole('button', { name, exact: true }).last().click();
const entries = (page) => page.getByRole('button', { name: /^Use / });

test.beforeEach(({ page }) => page.goto('/'));

test('check 1: 2+3×4 is 14, and a repeated = adds nothing', async ({ page }) => {
  await keyIn(page, '2+3×4==');
  await expect(page.getByTestId('result')).toHaveText('14');
  await tap(page, 'History');
  await expect(entries(page)).toHaveText(['2+3×414']);
});

test('check 2: −2^2+50+10% is 50.6', async ({ page }) => {
  await goScientific(page);
  await keyIn(page, '−2^2+50+10%=');
  await expect(page.getByTestId('result')).toHaveText('50.6');
});

test('check 3: 5÷0 is an error and is not kept', async ({ page }) => {
  await keyIn(page, '5÷0=');
  await expect(page.getByTestId('result')).toHaveText('Error');
  await expect(page.getByRole('alert')).toHaveText('Division by zero');
  await tap(page, 'History');
  await expect(page.getByText('No calculations yet')).toBeVisible();
});

test('after a restart, a result is reused at its full value', async ({ page }) => {
  await keyIn(page, '100÷3=');
  await tap(page, 'History');
  await expect(entries(page)).toHaveCount(1);
  await page.goto('/');
  await keyIn(page, '3×');
  await tap(page, 'History');
  await entries(page).click();
  await keyIn(page, '=');
  await expect(page.getByTestId('result')).toHaveText('100');
});

test('an entry can be deleted, and Clear all asks first', async ({ page }, info) => {
  await keyIn(page, '1+1=5000÷3=4×4=');
  await tap(page, 'History');
  await tap(page, 'Delete 1+1');
  await expect(entries(page)).toHaveText(['4×416', '5,000÷3≈1,666.6666666667']);
  await page.screenshot({ path: info.outputPath('history.png') });
  await tap(page, 'Clear all');
  await tap(page, 'Cancel');
  await expect(entries(page)).toHaveCount(2);
  await page.setViewportSize({ width: 320, height: 568 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await tap(page, 'Clear all');
  await page.screenshot({ path: info.outputPath('confirm.png') });
  await tap(page, 'Clear all');
  await expect(page.getByText('No calculations yet')).toBeVisible();
});

test('without storage the calculator works, and says that history is not saved', async ({ page, context }) => {
  await tap(page, 'History');
  await expect(page.getByText('No calculations yet')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await keyIn(second, '6×7=');
  await expect(second.getByTestId('result')).toHaveText('42');
  await expect(second.getByRole('alert')).toHaveText('History is not being saved');
});

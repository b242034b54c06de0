import { expect, test } from '@playwright/test';

import { deleteAllData, inspect, openTab, tap } from './support';
import { choose, expectRefusal, field, figure, fill, line, openPremiumTool, sheetAtRest } from './tool-screen';

const row = (page, number) => page.getByRole('group', { name: `Payment ${number},` });

test.beforeEach(({ page }) => openPremiumTool(page, 'loan'));

test('check 8: 10,000 at 6% over 12 months pays 860.66', async ({ page }) => {
  await expect(page.getByText('Enter the principal, the rate and the term.')).toBeVisible();
  await inspect(page, 'loan-empty');
  await fill(page, { Principal: '10,000', 'Annual rate': '6', Term: '12' });
  await expect(figure(page)).toHaveText('860.66');
  await expect(line(page, 'Last payment')).toHaveText('860.70');
  await expect(line(page, 'Total paid')).toHaveText('10,327.96');
  await expect(line(page, 'Total interest')).toHaveText('327.96');
  await inspect(page, 'loan');
});

test('the loan is remembered until all data is deleted', async ({ page }) => {
  await fill(page, { Principal: '10,000', 'Annual rate': '6', Term: '1' });
  await choose(page, 'Years');
  await tap(page, 'Back');
  await openTab(page, 'Tools');
  await tap(page, 'Loan');
  await expect(figure(page)).toHaveText('860.66');
  await page.reload();
  await expect(figure(page)).toHaveText('860.66');
  await tap(page, 'Back');
  await deleteAllData(page);
  await openPremiumTool(page, 'loan');
  await expect(field(page, 'Principal')).toHaveValue('');
});

test('in text of twice the size, the term shows all of 360', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await fill(page, { Term: '360' });
  await page.locator('input, [dir=auto]').evaluateAll((texts) => {
    for (const text of texts) text.style.fontSize = `${2 * parseFloat(getComputedStyle(text).fontSize)}px`;
  });
  await page.screenshot({ path: 'test-results/shots/loan-large-text.png' });
  expect(await field(page, 'Term').evaluate((input) => input.scrollWidth - input.clientWidth)).toBe(0);
});

test('the table follows month ends', async ({ page }) => {
  await fill(page, { Principal: '150 000', 'Annual rate': '10', Term: '3', 'Start date': '2026-12-31' });
  await choose(page, 'Years');
  await expect(figure(page)).toHaveText('4,840.08');
  await tap(page, 'Amortisation table');
  await expect(row(page, 1)).toHaveAccessibleName(
    'Payment 1, Jan 31, 2027: 4,840.08. Interest 1,250.00, Principal 3,590.08, Balance 146,409.92',
  );
  await expect(row(page, 2)).toContainText('Feb 28, 2027');
  await expect(row(page, 3)).toContainText('Mar 31, 2027');
  await sheetAtRest(page);
  await inspect(page, 'loan-table');
});

test('600 rows scroll to the last payment, with only some of them drawn at a time', async ({ page }) => {
  test.slow();
  await fill(page, { Principal: '10000', 'Annual rate': '30', Term: '600' });
  await expect(figure(page)).toHaveText('250.00');
  await expect(line(page, 'Last payment')).toHaveText('10,250.00');
  await tap(page, 'Amortisation table');
  await sheetAtRest(page);
  await row(page, 2).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(row(page, 600)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await expect(row(page, 600)).toHaveAccessibleName(/10,250\.00.*Balance 0\.00$/);
  await expect(row(page, 100)).toHaveCount(0);
});

for (const principal of ['2,500,000,000', '9'.repeat(30)]) {
  test(`no digit of a loan of ${principal} is cut off on a small phone`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await fill(page, { Principal: principal, 'Annual rate': '7.25', Term: '600' });
    await tap(page, 'Amortisation table');
    await sheetAtRest(page);
    const edges = await page
      .getByText(/^[\d,]+\.\d\d$/)
      .evaluateAll((figures) => figures.map((each) => each.getBoundingClientRect().left + each.scrollWidth));
    expect(Math.max(...edges)).toBeCloseTo(320 - 16, -0.5);
    await inspect(page, `loan-table-${principal.length}`);
  });
}

test('the summary says when rounding pays the loan off early, and omits an equal last payment', async ({ page }) => {
  await fill(page, { Principal: '3', 'Annual rate': '0', Term: '600' });
  await expect(page.getByText(/^300 payments.*clears the loan early/)).toBeVisible();
  await expect(line(page, 'Last payment')).toHaveCount(0);
});

test('each bad value gets its own message', async ({ page }) => {
  await fill(page, { Principal: '0', 'Annual rate': '101', Term: '601' });
  for (const message of ['greater than 0', 'between 0 and 100', 'between 1 and 600 months'])
    await expectRefusal(page, message);
  await inspect(page, 'loan-error');
});

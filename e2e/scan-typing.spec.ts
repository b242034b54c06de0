import { expect } from '@playwright/test';

import { openScan, pick, printed, test } from './scan-support';
import { button, inspect, tap } from './support';

const field = (page) => page.getByRole('textbox', { name: 'Problem' });
const answer = (page) => page.getByTestId('figure');

async function solve(page, text) {
  await field(page).fill(text);
  await tap(page, 'Solve');
}

test.use({ permissions: ['camera'] });
test.beforeEach(({ page }) => openScan(page));

test('a doubtful reading is shown under its photo, also after a restart, and sent as corrected', async ({
  page,
  standIn,
}) => {
  standIn.reply = [200, { error: 'unsupported', reading: '2x + 8 = 11' }];
  await pick(page, printed('2x + 3 = 11'));
  await tap(page, 'Send');
  await expect(page.getByText('Is this the problem?')).toBeVisible();
  await expect(field(page)).toBeVisible();
  await page.reload();
  await expect(field(page)).toHaveValue('2x + 8 = 11');
  await expect(page.getByRole('img', { name: 'The photo that was sent' })).toBeVisible();
  await expect(page.getByText(/linear or quadratic equation/)).toBeVisible();
  await inspect(page, 'scan-doubt');

  await page.setViewportSize({ width: 320, height: 568 });
  await page.context().setOffline(true);
  await expect(button(page, 'Solve')).toBeDisabled();
  await expect(page.getByText('Needs a connection').last()).toBeInViewport();
  await page.context().setOffline(false);

  standIn.reply = 'sample';
  await solve(page, '2x + 3 = 11');
  await expect(answer(page)).toHaveText('x = 4');
  expect(standIn.uploads[1]).toEqual({ path: '/solve', installId: standIn.uploads[0].installId, text: '2x + 3 = 11' });
});

test('a problem is typed, mended and edited through the real server, as one scan', async ({ page }) => {
  await tap(page, 'Type a problem');
  await tap(page, 'Solve');
  await expect(page.getByRole('alert')).toHaveText(/Type a problem, such as/);
  await field(page).fill('1'.repeat(601));
  await expect(page.getByRole('alert')).toHaveText(/at most 600 characters/);
  await field(page).fill('3x+=12');
  await tap(page, 'Back');
  await tap(page, 'Type a problem');
  await expect(field(page)).toHaveValue('3x+=12');
  await inspect(page, 'scan-type');

  await button(page, 'Solve').dblclick();
  await expect(page.getByText('This problem could not be solved')).toBeVisible();
  await field(page).fill('3x+6=12');
  await field(page).press('Enter');
  await expect(answer(page)).toHaveText('x = 2');
  await tap(page, 'Edit');
  await field(page).fill('nonsense');
  await tap(page, 'Cancel');
  await tap(page, 'Edit');
  await expect(field(page)).toHaveValue(/^3x ?\+ ?6/);
  await solve(page, '3x-6=12');
  await expect(answer(page)).toHaveText('x = 6');

  await tap(page, 'New scan');
  await tap(page, 'Past scans');
  await expect(page.getByRole('button', { name: /^Delete/ })).toHaveCount(1);
});

test('a formula that fits on a line is not broken, and a longer one stays on the screen', async ({ page, standIn }) => {
  const formulas = ['b² − 4ac = 144 − 20', 'x = (12 + √(124))/10', 'x = (12 − √(124))/10'];
  const long = 'p³ − 6p² + 9p − 4p² + 24p − 36 = p³ − 10p² + 33p − 36';
  const steps = [
    `Find the discriminant ${formulas[0]}: ${formulas[1]} or ${formulas[2]}`,
    `Collect like terms: ${long}`,
  ];
  standIn.reply = [200, { problemText: 'Solve the equation 5x² − 12x + 1 = 0', steps, answer: '7' }];
  await page.setViewportSize({ width: 320, height: 568 });
  await tap(page, 'Type a problem');
  await solve(page, '5x^2-12x+1=0');
  const boxOf = (text) => page.getByText(text).first().boundingBox();
  const { height } = await boxOf('Collect');
  for (const formula of formulas) expect((await boxOf(formula)).height).toBe(height);
  const wrapped = await boxOf(long);
  expect(wrapped.x + wrapped.width).toBeLessThan(300);
  await inspect(page, 'scan-long-steps');
});

test('after Premium ends, a past scan can be read and deleted, and nothing can be sent', async ({ page }) => {
  await tap(page, 'Type a problem');
  await solve(page, '2x + 3 = 11');
  await expect(button(page, 'Edit')).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 4 * 24 * 3600_000);
  await page.goto('/tools/scan');
  await tap(page, 'Past scans');
  await page.getByText('2x + 3 = 11').click();
  await expect(answer(page)).toHaveText('x = 4');
  await expect(page.getByRole('button', { name: /^(Edit|Retry|New scan)$/ })).toHaveCount(0);
  await inspect(page, 'scan-lapsed');
  await tap(page, 'Delete scan');
  await tap(page, 'Delete');
  await expect(page.getByText('No scans yet')).toBeVisible();
  await tap(page, 'Back');
  await expect(button(page, 'Restore purchases')).toBeVisible();
  await expect(button(page, 'Past scans')).toBeHidden();
});

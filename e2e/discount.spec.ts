import { expect, test } from '@playwright/test';

import { inspect } from './support';
import { expectRefusal, figure, fill, line, openPremiumTool } from './tool-screen';

test.beforeEach(({ page }) => openPremiumTool(page, 'discount'));

test('check 11: 80 less 25% and 10% is 54.00, saving 26.00', async ({ page }) => {
  await expect(page.getByText('Enter a price and a discount.')).toBeVisible();
  await inspect(page, 'discount-empty');
  await fill(page, { 'Original price': '80', Discount: '25%', 'Second discount': '10' });
  await expect(figure(page)).toHaveText('54.00');
  await expect(line(page, 'You save')).toHaveText('26.00');
  await inspect(page, 'discount');
});

test('half a cent is paid or saved, not both', async ({ page }) => {
  await fill(page, { 'Original price': '19.99', Discount: '50' });
  await expect(figure(page)).toHaveText('10.00');
  await expect(line(page, 'You save')).toHaveText('9.99');
});

test('a bad second discount is refused, not left out', async ({ page }) => {
  await fill(page, { 'Original price': '80', Discount: '25', 'Second discount': '101' });
  await expectRefusal(page, 'Must be between 0 and 100');
  await inspect(page, 'discount-error');
});

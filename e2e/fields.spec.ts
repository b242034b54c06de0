import { expect, test } from '@playwright/test';

import { button, inspect, tap } from './support';
import { choose, expectRefusal, field, figure, fill, openPremiumTool } from './tool-screen';

test('a fraction is typed with the number pad and the keys above it', async ({ page }) => {
  await page.goto('/tools/units');
  await choose(page, 'Cooking');
  await field(page, 'Value').click();
  await page.keyboard.type('1');
  await tap(page, 'Type space');
  await page.keyboard.type('12');
  await page.keyboard.press('ArrowLeft');
  await tap(page, 'Type a fraction bar');
  await expect(field(page, 'Value')).toHaveValue('1 1/2');
  await expect(page.getByText('= 1.5', { exact: true })).toBeVisible();
  await expect(figure(page)).toHaveText('≈354.882');
  await inspect(page, 'field-keys');
  await field(page, 'Value').click();
  await tap(page, 'Done typing');
  await expect(button(page, 'Type space')).toHaveCount(0);
});

test('√2 is converted with every digit right, and is refused as money', async ({ page }) => {
  await page.goto('/tools/units');
  await fill(page, { Value: 'sqrt(2)*10^9' });
  await expect(page.getByText('≈1,414,213,562.3730950488 km ≈ 878,751,567.3299773378 mi')).toBeVisible();
  await openPremiumTool(page, 'discount');
  await fill(page, { 'Original price': 'sqrt(2)', Discount: '10' });
  await expectRefusal(page, 'cannot be worked out exactly');
});

test('what is half typed is no error until its field is left, and gives no result', async ({ page }) => {
  const expectWaiting = async () => {
    await expect(page.getByText('Finish typing to see a result.')).toBeVisible();
    await expect(page.getByRole('alert')).toHaveCount(0);
  };
  await openPremiumTool(page, 'discount');
  await fill(page, { 'Original price': '12*10', Discount: '25', 'Second discount': '33 1/' });
  await expectWaiting();
  await page.keyboard.type('3');
  await expect(figure(page)).toHaveText('60.00');

  await page.goto('/tools/loan');
  await fill(page, { Principal: '0' });
  await expectWaiting();
  await fill(page, { Term: '12' });
  await expectRefusal(page, 'Must be greater than 0');

  await page.goto('/tools/percentage');
  await tap(page, 'Change sign: Number (Y)');
  await expectWaiting();
  await page.goto('/tools/time');
  await fill(page, { 'Duration 1': '8:' });
  await expectWaiting();
  await fill(page, { 'Duration 2': '1:00' });
  await expectRefusal(page, 'Enter a duration');
});

for (const locale of ['ar-EG', 'fa-IR']) {
  test.describe(locale, () => {
    test.use({ locale });
    test('figures have its own marks', async ({ page }) => {
      await page.goto('/tools/percentage');
      await fill(page, { 'Percentage (X)': '١٠', 'Number (Y)': '12٬667٫1' });
      await expect(figure(page)).toHaveText('1٬266٫71');
    });
  });
}

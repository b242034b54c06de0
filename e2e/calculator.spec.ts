import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { goScientific, keyIn } from './keys';

test.beforeEach(({ page }) => page.goto('/'));

for (const [keys, result] of [
  ['2+3×4=', '14'],
  ['46+10%=', '50.6'],
  ['100÷3=×3=', '100'],
  ['5÷0=', 'Error'],
]) {
  test(`${keys} shows ${result}`, async ({ page }) => {
    await keyIn(page, keys);
    await expect(page.getByTestId('result')).toHaveText(result);
  });
}

test('the preview is live, and changing mode keeps the expression', async ({ page }) => {
  await keyIn(page, '−2');
  await goScientific(page);
  await keyIn(page, '^2+50+10%×');
  await expect(page.getByTestId('expression')).toHaveText('−2^2+50+10%×');
  await expect(page.getByTestId('preview')).toHaveText('50.6');
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });
  test('numbers take the local marks', async ({ page }) => {
    await keyIn(page, '1234.5×3=');
    await expect(page.getByTestId('result')).toHaveText('3.703,5');
  });
});

for (const [width, height] of [
  [320, 568],
  [390, 844],
]) {
  for (const colorScheme of ['light', 'dark']) {
    test(`at ${width}x${height}, ${colorScheme}, every key fits and axe finds nothing serious`, async ({
      page,
    }, info) => {
      await page.setViewportSize({ width, height });
      await page.emulateMedia({ colorScheme });
      await goScientific(page);
      await keyIn(page, '98765×√2=');
      for (const button of await page.getByRole('button').all()) {
        const box = await button.boundingBox();
        expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(44);
        expect(box.y + box.height).toBeLessThanOrEqual(height);
      }
      await page.screenshot({ path: info.outputPath(`${width}-${colorScheme}.png`) });
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
    });
  }
}

test('a hardware keyboard and pasted text reach the expression', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await keyIn(page, '2');
  await page.keyboard.type('*');
  await page.evaluate(() => navigator.clipboard.writeText('$1,299.99'));
  await page.keyboard.press('ControlOrMeta+V');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('result')).toHaveText('2,599.98');
});

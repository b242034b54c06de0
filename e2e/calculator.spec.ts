import { expect, test } from '@playwright/test';

import { goScientific, keyIn } from './keys';
import { inspect, openTab, tap } from './support';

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

const keyBoxes = (page) =>
  page
    .getByTestId('keypad')
    .getByRole('button')
    .evaluateAll((keys) => keys.map((key) => key.getBoundingClientRect().toJSON()));

for (const [width, height] of [
  [320, 568],
  [390, 844],
  [820, 1180],
  [1180, 820],
]) {
  test(`at ${width}x${height} the keys fit and stay put, whatever the display shows`, async ({ page }) => {
    await page.setViewportSize({ width, height });
    await goScientific(page);
    const boxes = await keyBoxes(page);
    const tabBar = await page.getByRole('tablist').boundingBox();
    expect(boxes).toHaveLength(31);
    expect(Math.max(...boxes.map((box) => box.bottom))).toBeLessThanOrEqual(tabBar.y);
    await page.keyboard.type('-98765432109876543210/7-12.5%+123456789*0=');
    await expect(page.getByTestId('note')).toHaveText(
      width < 400 ? '12.5% of the total' : /^12.5% of ≈−14,109.* ≈ −1,763/,
    );
    expect(await keyBoxes(page)).toEqual(boxes);
    await page.keyboard.type('a word that cannot be read=');
    await expect(page.getByTestId('result')).toHaveText('Error');
    expect(await keyBoxes(page)).toEqual(boxes);
  });
}

test('both keypads, an error and the details are readable', async ({ page }) => {
  await keyIn(page, '46+10%');
  await expect(page.getByTestId('note')).toHaveText('10% of 46 = 4.6');
  await inspect(page, 'standard');
  await goScientific(page);
  await keyIn(page, '−98765×√2=');
  await inspect(page, 'scientific');
  await page.getByTestId('result').click();
  await inspect(page, 'details');
  await tap(page, 'Close');
  await page.keyboard.type('12 apples=');
  await inspect(page, 'error');
});

test('a tap on the result gives 50 digits and the fraction, and copies', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await keyIn(page, '10000÷3=');
  await expect(page.getByTestId('result')).toHaveText('≈3,333.3333333333');
  await page.getByTestId('result').click();
  await expect(page.getByTestId('digits')).toHaveText(`≈3,333.${'3'.repeat(46)}`);
  await expect(page.getByTestId('fraction')).toHaveText('10,000/3');
  await tap(page, 'Copy');
  await tap(page, 'Close');
  await keyIn(page, '1+');
  await tap(page, 'Paste');
  await expect(page.getByTestId('expression')).toHaveText('1+3,333.3333333333');
  await page.keyboard.press('ControlOrMeta+C');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('3334.3333333333');
});

test('a tap on the expression places the cursor', async ({ page }) => {
  await keyIn(page, '12+34=');
  const expression = page.getByTestId('expression');
  await expression.getByText('+').click({ position: { x: 2, y: 10 } });
  await keyIn(page, '0');
  await expect(expression).toHaveText('120+34');
  await expression.getByText('4').click({ position: { x: 2, y: 10 } });
  await tap(page, 'Backspace');
  await keyIn(page, '=');
  await expect(page.getByTestId('result')).toHaveText('124');
});

test('the expression, the mode and the angle unit survive a restart', async ({ page }) => {
  await goScientific(page);
  await tap(page, 'deg, switch angle unit');
  await keyIn(page, '100÷3=×');
  await page.reload();
  await keyIn(page, '3=');
  await expect(page.getByTestId('result')).toHaveText('100');
  await openTab(page, 'Settings');
  await expect(page.getByRole('radio', { name: 'Radians' })).toBeChecked();
});

test('words, grouping and exponents can be typed', async ({ page }) => {
  await keyIn(page, '7');
  await page.keyboard.type(' + sqrt(9) * 1,234 + 2e3\n');
  await expect(page.getByTestId('result')).toHaveText('5,709');
});

test('a hardware keyboard and pasted text reach the expression', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await keyIn(page, '2');
  await page.keyboard.type('*');
  await page.evaluate(() => navigator.clipboard.writeText('$1,299.99'));
  await page.keyboard.press('ControlOrMeta+V');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('result')).toHaveText('2,599.98');
});

test('a key press does not render the keypad again', async ({ page }) => {
  // React gives an element new props each time it is rendered.
  const propsOf = (locator) =>
    locator.evaluateHandle((element) => element[Object.keys(element).find((name) => name.startsWith('__reactProps'))]);
  const isSame = async (locator, before) => page.evaluate(([a, b]) => a === b, [before, await propsOf(locator)]);
  const [keypad, expression] = [page.getByTestId('keypad'), page.getByTestId('expression')];
  const before = [await propsOf(keypad), await propsOf(expression)];
  await keyIn(page, '12+3=');
  expect([await isSame(keypad, before[0]), await isSame(expression, before[1])]).toEqual([true, false]);
});

import { expect, test } from '@playwright/test';

import { goScientific, keyIn } from './keys';
import { button, inspect, openTab, tap } from './support';

test.beforeEach(({ page }) => page.goto('/'));

for (const [keys, result] of [
  ['2+3×4=', '14'],
  ['46+10%=', '50.6'],
  ['100÷3=×3=', '100'],
  ['5÷0=', 'Error'],
  ['5÷0=2+2=', '4'],
  ['2+3)×4=', '20'],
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
    expect(boxes).toHaveLength(33);
    expect(Math.max(...boxes.map((box) => box.bottom))).toBeLessThanOrEqual(tabBar.y);
    await page.keyboard.type('-98765432109876543210/7-12.5%+123456789*0=');
    await expect(page.getByTestId('note')).toHaveText(
      width < 400 ? '12.5% of the total' : /^12.5% of ≈−14,109.* ≈ −1,763/,
    );
    expect(await keyBoxes(page)).toEqual(boxes);
    await page.keyboard.type('a word that cannot be read=');
    await expect(page.getByRole('alert')).toBeVisible();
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
  await page.keyboard.type('12+5/(4-4)+1=');
  await expect(page.getByTestId('fault')).toHaveText([...'÷(4−4)']);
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

test('a tap beside the text puts the cursor at the end', async ({ page }) => {
  await keyIn(page, '12+34=');
  await page.getByTestId('expression').click({ position: { x: 20, y: 10 } });
  await keyIn(page, '×2=');
  await expect(page.getByTestId('expression')).toHaveText('12+34×2 =');
});

test('a result follows the angle unit, after a restart too', async ({ page }) => {
  await goScientific(page);
  await page.keyboard.type('sin(30)=');
  await tap(page, 'deg, switch angle unit');
  await expect(page.getByTestId('result')).toHaveText('≈−0.9880316241');
  await page.getByRole('radio', { name: 'Standard' }).click();
  // History is read after the setting is written.
  await tap(page, 'History');
  await expect(page.getByText('Today')).toBeVisible();
  await page.goto('/');
  await expect(page.getByTestId('result')).toHaveText('≈−0.9880316241');
  await expect(button(page, 'rad, switch angle unit')).toBeVisible();
});

test('text that cannot be pasted leaves the sum and its preview, with a note', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await keyIn(page, '6×7+');
  await page.evaluate(() => navigator.clipboard.writeText('12 apples'));
  await tap(page, 'Paste');
  await expect(page.getByRole('alert')).toContainText('apples');
  await expect(page.getByTestId('preview')).toHaveText('42');
  await keyIn(page, '1');
  await expect(page.getByTestId('preview')).toHaveText('43');
});

test('a stored sum of another shape is dropped', async ({ page }) => {
  await page.addInitScript(() =>
    localStorage.setItem('calculator', '{"pieces":[{"kind":"number"}],"scientific":true}'),
  );
  await page.reload();
  await keyIn(page, '3²=');
  await expect(page.getByTestId('result')).toHaveText('9');
});

test('the exact form stands by the digits, a long result is one short piece, and Undo follows AC', async ({ page }) => {
  await goScientific(page);
  await keyIn(page, '√8=');
  await expect(page.getByTestId('form')).toHaveText('= 2√2');
  await keyIn(page, '÷3C');
  await tap(page, 'Undo');
  await expect(page.getByTestId('reused')).toHaveText('≈2.82843');
  await expect(page.getByTestId('form')).toHaveText('= 2√2/3');
  await expect(button(page, 'Undo')).toBeHidden();
  await inspect(page, 'reused');
});

test('holding backspace repeats, and Undo brings it all back', async ({ page }) => {
  await keyIn(page, '123+456');
  await button(page, 'Backspace').hover();
  await page.mouse.down();
  await expect(page.getByTestId('expression')).toHaveText('');
  await page.mouse.up();
  await inspect(page, 'undo');
  await tap(page, 'Undo');
  await keyIn(page, '=');
  await expect(page.getByTestId('result')).toHaveText('579');
});

test('a long sum wraps between terms, and scrolls with the cursor once the card is full', async ({ page }) => {
  const prices = (count) => Array.from({ length: count }, (_, index) => `+${index + 10}.99`).join('');
  const expression = page.getByTestId('expression');
  await keyIn(page, '1');
  await page.keyboard.type(prices(20));
  await expect(expression).toBeInViewport({ ratio: 0.99 });
  const heights = await expression.locator('> *').evaluateAll((words) => words.map((word) => word.offsetHeight));
  expect([heights.length, new Set(heights).size]).toEqual([21, 1]);
  await inspect(page, 'long');

  await page.keyboard.type(prices(40));
  for (const key of ['End', 'Home', 'ArrowRight', 'End']) {
    await expect(page.getByTestId('cursor')).toBeInViewport({ ratio: 0.9 });
    await page.keyboard.press(key);
  }
  await expect(page.getByTestId('cursor')).toBeInViewport({ ratio: 0.9 });
  await expect(expression).not.toBeInViewport({ ratio: 0.9 });
});

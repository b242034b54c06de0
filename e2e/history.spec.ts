import { expect, test } from '@playwright/test';

import { goScientific, keyIn } from './keys';
import { button, inspect, tap } from './support';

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

test('an entry can be deleted, and Clear all asks first', async ({ page }) => {
  await keyIn(page, '1+1=5000÷3=4×4=');
  await tap(page, 'History');
  await tap(page, 'Delete 1+1');
  await expect(entries(page)).toHaveText(['4×416', '5,000÷3≈1,666.6666666667= 5,000/3']);
  await tap(page, 'Clear all');
  await tap(page, 'Cancel');
  await expect(entries(page)).toHaveCount(2);
  await tap(page, 'Clear all');
  await inspect(page, 'confirm');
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

async function drag(page, from, dx, dy) {
  const { x, y, width, height } = await from.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + dx, y + height / 2 + dy, { steps: 12 });
  await page.mouse.up();
}

test('a swipe up opens History and presses no key, and a swipe deletes an entry', async ({ page }) => {
  await keyIn(page, '1+1=2+2=3+');
  await drag(page, button(page, '2'), 0, -200);
  await expect(entries(page)).toHaveCount(2);
  await drag(page, entries(page).first(), -150, 0);
  await expect(entries(page)).toHaveText(['1+12']);
  await entries(page).click();
  await expect(page.getByTestId('expression')).toHaveText('3+2');
});

test('an entry takes the place of the number at the cursor, and Undo brings that back', async ({ page }) => {
  await keyIn(page, '100÷3=12+30');
  await tap(page, 'History');
  await entries(page).click();
  await keyIn(page, '×3');
  await expect(page.getByTestId('preview')).toHaveText('112');
  await tap(page, 'Undo');
  await expect(page.getByTestId('expression')).toHaveText('12+30');
});

test('an entry shows its day, unit and exact form, and its sum comes back to edit', async ({ page }) => {
  await goScientific(page);
  await page.keyboard.type(`${'19.99+'.repeat(30)}1=/7=*2=sin(45)=1+1=`);
  await tap(page, 'deg, switch angle unit');
  await tap(page, 'History');
  await tap(page, 'Delete 1+1');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expect(entries(page).first()).toHaveText('sin(45)≈0.7071067812= √2/2DEG');
  await inspect(page, 'history');
  await tap(page, 'Edit sin(45)');
  await keyIn(page, '⌫⌫⌫30=');
  await expect(page.getByTestId('result')).toHaveText('0.5');
});

async function doubleTap(page, name) {
  await button(page, name).hover();
  const { x, y, width, height } = await button(page, name).boundingBox();
  await page.mouse.dblclick(x + width / 2, y + height / 2, { delay: 60 });
}

test('a double tap opens History and no more, and deletes one entry, with Undo', async ({ page }) => {
  await keyIn(page, '1+1=2+2=3+3=');
  await doubleTap(page, 'History');
  await expect(entries(page)).toHaveCount(3);
  await expect(page.getByText('Clear all history?')).toBeHidden();
  await doubleTap(page, 'Delete 3+3');
  await expect(entries(page)).toHaveText(['2+24', '1+12']);
  await tap(page, 'Undo');
  await expect(entries(page)).toHaveText(['3+36', '2+24', '1+12']);
});

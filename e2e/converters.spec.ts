import { expect, test } from '@playwright/test';

import { button, deleteAllData, inspect, openTab, tap } from './support';
import { choose, expectRefusal, field, figure, fill, line, pick } from './tool-screen';

test('units: exact definitions, a swap, and ≈ on what is rounded', async ({ page }) => {
  await page.goto('/tools/units');
  await expect(page.getByText('Enter a value to convert.')).toBeVisible();
  await inspect(page, 'units-empty');
  await pick(page, 'From', 'miles');
  await pick(page, 'To', 'FEET');
  await fill(page, { Value: '1' });
  await expect(figure(page)).toHaveText('5,280');
  await tap(page, 'Swap');
  await fill(page, { Value: '1,200' });
  await expect(figure(page)).toHaveText('≈0.227273');
  await expect(page.getByText('1,200 ft ≈ 0.2272727273 mi')).toBeVisible();
  await inspect(page, 'units');
  await page.setViewportSize({ width: 320, height: 568 });
  await field(page, 'Value').blur();
  await expect(figure(page)).toBeInViewport({ ratio: 1 });
});

test('units: −40 °C is −40 °F, and below absolute zero is refused', async ({ page }) => {
  await page.goto('/tools/units');
  await choose(page, 'Temperature');
  await fill(page, { Value: '40' });
  await tap(page, 'Change sign: Value');
  await expect(figure(page)).toHaveText('−40');
  await fill(page, { Value: '-273,16' });
  await expectRefusal(page, 'Below absolute zero');
  await inspect(page, 'units-error');
});

test('units: the pair is remembered until all data is deleted', async ({ page }) => {
  await page.goto('/tools');
  await tap(page, 'Units');
  await choose(page, 'Volume');
  await pick(page, 'From', 'cups');
  await choose(page, 'Temperature');
  await pick(page, 'From', 'f');
  await pick(page, 'To', 'centigrade');
  await tap(page, 'Back');
  await tap(page, 'Units');
  await fill(page, { Value: '350' });
  await expect(figure(page)).toHaveText('≈176.667');
  await expect(page.getByText('350 °F ≈ 176.6666666667 °C')).toBeVisible();
  await page.reload();
  await expect(button(page, 'From: Fahrenheit')).toBeVisible();
  await choose(page, 'Volume');
  await expect(button(page, 'From: US cup')).toBeVisible();
  await tap(page, 'Back');
  await deleteAllData(page);
  await openTab(page, 'Tools');
  await tap(page, 'Units');
  await expect(button(page, 'From: Kilometre')).toBeVisible();
});

test('time: any number of rows are added or subtracted, each saying how it was read', async ({ page }) => {
  await page.goto('/tools/time');
  await expect(page.getByText('Enter the durations.')).toBeVisible();
  await inspect(page, 'time-empty');
  await fill(page, { 'Duration 1': '8:45', 'Duration 2': '17h 30m' });
  await expect(figure(page)).toHaveText('26:15');
  await tap(page, 'Duration 2 is added. Subtract it');
  await expect(figure(page)).toHaveText('−8:45');
  await expect(line(page, 'In decimal hours')).toHaveText('−8.75');
  for (const text of ['7.30', '45']) {
    await tap(page, 'Add a row');
    await page.keyboard.type(text);
  }
  await expect(page.getByText('Read as 7 h 18 min. For 7 h 30 min, type 7:30.')).toBeVisible();
  await expect(page.getByText('Read as 45 h. For minutes, type 45m.')).toBeVisible();
  await expect(figure(page)).toHaveText('43:33');
  await tap(page, 'Type minutes');
  await tap(page, 'Remove duration 1');
  await expect(figure(page)).toHaveText('−9:27');
  await inspect(page, 'time');
  await fill(page, { 'Duration 2': '1:75' });
  await expectRefusal(page, 'Minutes must be below 60');
  await inspect(page, 'time-error');
});

test('time: a difference may cross midnight', async ({ page }) => {
  await page.goto('/tools/time');
  await choose(page, 'Difference');
  await fill(page, { 'Start time': '22:00', 'End time': '06:15' });
  await expect(figure(page)).toHaveText('8:15');
  await expect(page.getByText('ending on the next day')).toBeVisible();
  await inspect(page, 'time-difference');
});

test('time: 1.999 h is not 1:60, and changing mode keeps what was typed', async ({ page }) => {
  await page.goto('/tools/time');
  await choose(page, 'Hours to hh:mm');
  await fill(page, { 'Decimal hours': '1.999' });
  await expect(figure(page)).toHaveText('≈2:00');
  await choose(page, 'hh:mm to hours');
  await fill(page, { Duration: '7:45' });
  await expect(figure(page)).toHaveText('7.75');
  await choose(page, 'Hours to hh:mm');
  await expect(field(page, 'Decimal hours')).toHaveValue('1.999');
});

test('percentage: the three questions, a zero base and a negative base', async ({ page }) => {
  await page.goto('/tools/percentage');
  await expect(page.getByText('Enter both numbers.')).toBeVisible();
  await inspect(page, 'percentage-empty');
  await fill(page, { 'Percentage (X)': '12,5', 'Number (Y)': '1,200' });
  await expect(figure(page)).toHaveText('150');
  await fill(page, { 'Number (Y)': 'ten' });
  await expectRefusal(page, 'is not a word');

  await choose(page, 'X is what % of Y');
  await fill(page, { 'Part (X)': '1', 'Whole (Y)': '3' });
  await expect(figure(page)).toHaveText('≈33.3333333333%');
  await inspect(page, 'percentage');
  await fill(page, { 'Whole (Y)': '0' });
  await tap(page, 'Done typing');
  await expectRefusal(page, 'Cannot be 0');

  await choose(page, '% change from X to Y');
  await expect(figure(page)).toHaveText('−100%');
  await fill(page, { 'From (X)': '-50', 'To (Y)': '-25' });
  await expect(figure(page)).toHaveText('50%');
  await fill(page, { 'From (X)': '0' });
  await tap(page, 'Done typing');
  await expectRefusal(page, 'Cannot be 0');
  await inspect(page, 'percentage-error');
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });
  test('numbers are read and written with its marks', async ({ page }) => {
    await page.goto('/tools/percentage');
    await fill(page, { 'Percentage (X)': '12,5 %', 'Number (Y)': '10.001' });
    await expect(figure(page)).toHaveText('1.250,125');
  });
});

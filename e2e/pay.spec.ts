import { expect, test } from '@playwright/test';

import { keyIn } from './keys';
import {
  addJob,
  addShift,
  choose,
  enterShift,
  field,
  figure,
  fill,
  openPayTracker,
  payslips,
  setClock,
  shifts,
  shown,
} from './pay';
import { button, deleteAllData, inspect, openTab, startTrial, tap } from './support';

test.use({ timezoneId: 'Europe/Berlin', locale: 'en-GB' });

test('without premium or jobs, every pay route is the Paywall', async ({ page }) => {
  for (const route of ['', '/job', '/live', '/shifts', '/shift']) {
    await page.goto(`/tools/pay${route}`);
    await expect(button(page, 'Start 3-day free trial')).toBeVisible();
  }
});

test.describe('with premium', () => {
  test.beforeEach(async ({ page }) => {
    await setClock(page, '12 20:00:00');
    await startTrial(page);
    await openPayTracker(page);
  });

  test('check 5: Tuesday from 20:00 to 00:00, with a night rate from 22:00, earns 50.00', async ({ page }) => {
    await addJob(page, { 'Night starts': '22:00', 'Night ends': '06:00' });
    await tap(page, 'Shifts');
    await enterShift(page, '11', '20:00', '00:00');
    await expect(shown(page, 'Next day, Wed 12 Mar')).toBeVisible();
    await expect(figure(page)).toHaveText('50.00 USD');
    await expect(shown(page, /^Night ×1.5 · 2\sh$/).locator('..')).toContainText('30.00 USD');
    await button(page, 'Save').dblclick();
    await expect(shifts(page)).toHaveText([/^Tue 11 Mar, 20:00 – 00:00 next dayWard · 4\sh50.00 USD$/]);
    await page.goto('/tools/pay');
    await expect(page.getByRole('group', { name: 'Ward' })).toContainText('50.00 USD');
  });

  test('check 6: a shift from 23:00 to 01:00 on that Tuesday is refused as an overlap', async ({ page }) => {
    await addJob(page);
    await tap(page, 'Shifts');
    await addShift(page, '11', '20:00', '00:00');
    await enterShift(page, '11', '23:00', '01:00');
    await fill(page, { Note: 'Cover' });
    await tap(page, 'Save');
    await expect(page.getByRole('alert')).toHaveText(/overlaps the one on Tue 11 Mar, 20:00 – 00:00/);
    await expect(field(page, 'Note')).toHaveValue('Cover');
    await tap(page, 'Back');
    await tap(page, 'Discard');
    await expect(shifts(page)).toHaveCount(1);
  });

  test('check 12: Delete all data empties the jobs, the shifts and the history', async ({ page }) => {
    await addJob(page);
    await tap(page, 'Shifts');
    await addShift(page, '11', '20:00', '00:00');
    await page.goto('/');
    await keyIn(page, '2+3=');
    await deleteAllData(page);

    await openTab(page, 'Calculator');
    await tap(page, 'History');
    await expect(shown(page, 'No calculations yet')).toBeVisible();
    await tap(page, 'Back');
    await openPayTracker(page);
    await tap(page, 'Start 3-day free trial');
    await expect(shown(page, 'Add your first job')).toBeVisible();
    await addJob(page);
    await tap(page, 'Shifts');
    await expect(shown(page, 'No shifts in this week')).toBeVisible();
  });

  test('a shift survives a reload during a break, and its pay does not jump at clock-out', async ({ page }) => {
    await addJob(page);
    await tap(page, 'Live Shift');
    await button(page, 'Clock in').dblclick({ delay: 80 });
    await expect(page.getByTestId('Rate now')).toHaveText('Base');
    await setClock(page, '12 22:30:00');
    await expect(figure(page)).toHaveText('27.50 USD');
    await expect(page.getByTestId('Rate now')).toHaveText('Night ×1.5');
    await tap(page, 'Start break');
    await expect(button(page, 'End break')).toBeVisible();

    await setClock(page, '12 23:00:00');
    await page.reload();
    await expect(page.getByTestId('Rate now')).toHaveText('Unpaid break');
    await expect(page.getByTestId('Elapsed')).toHaveText('03:00:00');
    await expect(figure(page)).toHaveText('27.50 USD');
    await tap(page, 'End break');
    await expect(button(page, 'Start break')).toBeVisible();
    await setClock(page, '12 23:10:12');
    await expect(figure(page)).toHaveText('30.05 USD');
    await button(page, 'Clock out').dblclick({ delay: 80 });
    await expect(shown(page, 'Last shift')).toBeVisible();
    await expect(figure(page)).toHaveText('30.05 USD');
    await page.goto('/tools/pay/shifts');
    await expect(shifts(page)).toHaveCount(1);
  });

  test('a running shift counts in the week, and can be given its real start and end', async ({ page }) => {
    await addJob(page);
    await tap(page, 'Live Shift');
    await tap(page, 'Clock in');
    await tap(page, 'Correct times');
    await fill(page, { Start: '18:00' });
    await tap(page, 'Save');
    await expect(page.getByTestId('Elapsed')).toHaveText('02:00:00');
    await tap(page, 'Back');
    await expect(page.getByRole('group', { name: 'Ward' })).toContainText('20.00 USD');

    await setClock(page, '14 09:00:00');
    await tap(page, 'Live Shift');
    await tap(page, 'Correct times');
    await tap(page, 'Set end time');
    await expect(field(page, 'End date')).toHaveValue('2025-03-14');
    await fill(page, { End: '10:00' });
    await expect(page.getByRole('alert')).toHaveText(/cannot end in the future/);
    await fill(page, { End: '02:00', 'End date': '2025-03-13' });
    await tap(page, 'Save');
    await expect(button(page, 'Clock in')).toBeVisible();
    await expect(figure(page)).toHaveText('100.00 USD');
  });

  test('a raise has a date, a change that reaches back says what it does, and currencies stay apart', async ({
    page,
  }) => {
    const card = page.getByRole('group', { name: 'Ward' });
    await addJob(page);
    await tap(page, 'Shifts');
    await addShift(page, '10', '05:00', '06:00');
    await tap(page, 'Back');
    await tap(page, 'Edit Ward');
    await fill(page, { 'Base hourly rate': '12' });
    await page.getByRole('button', { name: /^Currency:/ }).click();
    await fill(page, { Search: 'euro' });
    await page.getByRole('radio', { name: /^EUR/ }).click();
    await tap(page, 'Save');
    await expect(field(page, 'First day')).toHaveValue('2025-03-12');
    await expect(shown(page, 'Touches no shifts so far')).toBeVisible();
    await tap(page, 'Apply');
    await tap(page, 'Shifts');
    await addShift(page, '12', '05:00', '06:00');
    await addShift(page, '11', '05:00', '06:00');
    await expect(shifts(page)).toHaveText([/18.00 EUR/, /15.00 USD/, /15.00 USD/]);
    await tap(page, 'Back');

    await tap(page, 'Edit Ward');
    await fill(page, { 'Night multiplier': '2' });
    await tap(page, 'Save');
    await fill(page, { 'First day': '2025-03-11' });
    await expect(shown(page, 'Touches 2 shifts')).toBeVisible();
    await inspect(page, 'pay-from-when');
    await choose(page, 'The beginning');
    await expect(page.getByTestId('Before')).toHaveText('30.00 USD + 18.00 EUR');
    await expect(page.getByTestId('After')).toHaveText('40.00 USD + 24.00 EUR');
    await tap(page, 'Apply');
    await expect(card).toContainText(/h40.00 USD.*h24.00 EUR/);

    await tap(page, 'Edit Ward');
    await button(page, 'Delete job').scrollIntoViewIfNeeded();
    await inspect(page, 'pay-changes');
    await tap(page, 'Remove the change from 12 Mar 2025');
    await expect(field(page, 'Base hourly rate')).toHaveValue('10');
    await tap(page, 'Save');
    await expect(shown(page, 'Touches 1 shift')).toBeVisible();
    await tap(page, 'Apply');
    await expect(card).toContainText('60.00 USD');

    await tap(page, 'Edit Ward');
    await tap(page, 'Delete job');
    await expect(shown(page, 'Its 3 shifts will be deleted too.')).toBeVisible();
    await tap(page, 'Delete');
    await expect(shown(page, 'Add your first job')).toBeVisible();
  });

  test('a raise entered out of order keeps the later one, unless it is to replace it', async ({ page }) => {
    await addJob(page);
    await tap(page, 'Shifts');
    for (const day of ['10', '12']) await addShift(page, day, '09:00', '10:00');
    await tap(page, 'Back');
    await tap(page, 'Edit Ward');
    await fill(page, { 'Base hourly rate': '14' });
    await tap(page, 'Save');
    await tap(page, 'Apply');
    await tap(page, 'Edit Ward');
    await fill(page, { 'Base hourly rate': '12' });
    await tap(page, 'Save');
    await fill(page, { 'First day': '2025-03-01' });
    await expect(page.getByTestId('After')).toHaveText('12.00 USD');
    await inspect(page, 'pay-later-change');
    await choose(page, 'Replace it');
    await expect(page.getByTestId('After')).toHaveText('24.00 USD');
    await choose(page, 'Keep that');
    await tap(page, 'Apply');
    await expect(page.getByRole('group', { name: 'Ward' })).toContainText(/14.00 USD an hour.*26.00 USD/);
  });

  test('shifts are edited and deleted, and the list turns to the week of a saved one', async ({ page }) => {
    await addJob(page, { 'Overtime after': '8', 'Overtime multiplier': '1.75' });
    await tap(page, 'Shifts');
    await addShift(page, '04', '14:00', '20:00');
    await expect(page.getByTestId('period')).toHaveText('3 Mar – 9 Mar 2025');
    await addShift(page, '04', '08:00', '12:00');
    await expect(shifts(page)).toHaveText([/75.00/, /40.00/]);

    await shifts(page).last().click();
    await tap(page, 'Add break');
    await fill(page, { 'Break 1 end': '12:30' });
    await expect(page.getByRole('alert')).toHaveText(/must lie inside the shift/);
    await fill(page, { 'Break 1 end': '11:00' });
    await tap(page, 'Save');
    await expect(shifts(page)).toHaveText([/67.50/, /30.00/]);

    await shifts(page).last().click();
    await tap(page, 'Delete shift');
    await tap(page, 'Delete');
    await expect(shifts(page)).toHaveText([/60.00/]);
    await tap(page, 'Today');
    await expect(shifts(page)).toHaveCount(0);
    await page.getByRole('radio', { name: 'Month' }).click();
    await expect(shifts(page)).toHaveCount(1);
  });

  test('ten like shifts take 13 taps, and their pay period reads as a payslip', async ({ page }) => {
    await tap(page, 'Add job');
    await fill(page, { Name: 'Ward', 'Base hourly rate': '10', 'Weekend multiplier': '2', 'Overtime after': '7:00' });
    await choose(page, 'Every 2 weeks');
    await fill(page, { 'A period starts on': '2025-02-20' });
    await expect(shown(page, 'The present period is 6 Mar – 19 Mar 2025.')).toBeVisible();
    await tap(page, 'Save');
    await expect(page.getByRole('alert')).toHaveText([/what overtime pays/, /Check “Overtime multiplier”/]);
    await fill(page, { 'Overtime multiplier': '1.5' });
    await expect(page.getByRole('alert')).toHaveCount(0);
    await tap(page, 'Save');
    await tap(page, 'Period');

    await page.evaluate(() => addEventListener('click', () => (window.taps = (window.taps ?? 0) + 1), true));
    await tap(page, 'Add shift');
    await tap(page, 'Add break');
    await tap(page, 'Copy to other days');
    for (const day of [6, 7, 8, 10, 11, 13, 14, 17, 18])
      await page.getByRole('checkbox', { name: new RegExp(` ${day} Mar`) }).click();
    await expect(button(page, 'Save 10 shifts')).toBeInViewport({ ratio: 1 });
    await inspect(page, 'pay-copy');
    await tap(page, 'Save 10 shifts');
    expect(await page.evaluate(() => window.taps)).toBe(13);

    await expect(payslips(page)).toHaveText([
      /^Ward · 45\sh537.50 USDBase · 35\sh350.00 USDWeekend ×2 · 7\sh 30\smin150.00 USDOvertime ×1.5 · 2\sh 30\smin37.50 USD$/,
      /^Ward · 30\sh310.00 USD/,
    ]);
    await expect(shifts(page).filter({ hasText: 'Planned' })).toHaveCount(4);
    await inspect(page, 'pay-period');
    await tap(page, 'Add shift');
    await expect(field(page, 'Break 1 start')).toHaveValue('13:00');
    await tap(page, 'Back');
    await tap(page, 'Back');
    await expect(payslips(page)).toHaveText([/^This week.*232.50 USD$/, /^So far · 45\sh537.50/, /^Planned · 30/]);
    await inspect(page, 'pay-card');
  });

  test('a clocked shift takes the place of its plan, and a clock-out can be undone', async ({ page }) => {
    await addJob(page);
    await tap(page, 'Shifts');
    await addShift(page, '13', '09:00', '17:00');
    await setClock(page, '13 08:55:00');
    await tap(page, 'Back');
    await tap(page, 'Live Shift');
    await tap(page, 'Clock in');
    await expect(shown(page, /gives way/)).toBeVisible();
    await setClock(page, '13 11:55:00');
    await tap(page, 'Clock out');
    await expect(button(page, 'Undo clock out')).toBeVisible();
    await inspect(page, 'pay-clocked-out');
    await tap(page, 'Undo clock out');
    await expect(button(page, 'Clock out')).toBeVisible();
    await setClock(page, '13 17:25:00');
    await tap(page, 'Clock out');
    await expect(shown(page, 'Last shift')).toBeVisible();
    await page.goto('/tools/pay/shifts');
    await expect(shifts(page)).toHaveText([/^Thu 13 Mar, 08:55 – 17:25.*85.00 USD$/]);
  });

  test('a refusal goes once the shift has been corrected', async ({ page }) => {
    await addJob(page);
    await tap(page, 'Live Shift');
    await tap(page, 'Clock in');
    await expect(button(page, 'Clock out')).toBeVisible();
    await setClock(page, '12 19:00:00');
    await tap(page, 'Clock out');
    await expect(page.getByRole('alert')).toHaveText(/clock is behind/);
    await tap(page, 'Correct times');
    await fill(page, { Start: '18:00' });
    await tap(page, 'Save');
    await expect(page.getByTestId('Elapsed')).toHaveText('01:00:00');
    await expect(page.getByRole('alert')).toHaveCount(0);
  });

  test('a 24-hour shift moves with its date, and one from Sunday is listed on Monday', async ({ page }) => {
    await addJob(page, { 'Night multiplier': '' });
    await tap(page, 'Shifts');
    await enterShift(page, '16', '08:00', '08:00');
    await tap(page, 'Lasts 24 hours or more');
    await fill(page, { Date: '2025-03-09' });
    await expect(figure(page)).toHaveText('240.00 USD');
    await tap(page, 'Save');
    await tap(page, 'Today');
    await expect(shifts(page)).toHaveText([/^Counted in the week beforeSun 9 Mar/]);
    await expect(payslips(page)).toHaveCount(0);
  });

  test('the editor asks about an end in the hour that the clocks repeat', async ({ page }) => {
    await addJob(page, { 'Night multiplier': '' });
    await page.goto('/tools/pay/shift?date=2025-10-25');
    await fill(page, { Start: '22:00', End: '02:30' });
    await expect(page.getByRole('alert')).toHaveText(/show this time twice/);
    await inspect(page, 'pay-repeated-hour');
    await choose(page, 'After the change');
    await expect(figure(page)).toHaveText('55.00 USD');
    await fill(page, { End: '06:00' });
    await tap(page, 'Add break');
    await fill(page, { 'Break 1 start': '02:30', 'Break 1 end': '03:00' });
    await expect(figure(page)).toHaveText('85.00 USD');
  });

  test('a long name stays inside its card', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await addJob(page);
    await addJob(page, { Name: 'W'.repeat(40) });
    const rightEdges = () =>
      shown(page, /WWWW/).evaluateAll((all) => all.map((one) => one.getBoundingClientRect().left + one.scrollWidth));
    expect(Math.max(...(await rightEdges()))).toBeLessThan(304);
    await tap(page, 'Period');
    await addShift(page, '11', '09:00', '17:00');
    await expect(shown(page, /WWWW/)).toHaveCount(3);
    await inspect(page, 'pay-long-name');
    await page.setViewportSize({ width: 320, height: 568 });
    expect(Math.max(...(await rightEdges()))).toBeLessThan(304);
  });

  test('leaving an editor with changes asks first, also through the browser', async ({ page }) => {
    await tap(page, 'Add job');
    await fill(page, { Name: 'Bar' });
    await page.evaluate(() => history.back());
    await tap(page, 'Cancel');
    await expect(field(page, 'Name')).toHaveValue('Bar');
    await tap(page, 'Back');
    await tap(page, 'Discard');
    await expect(shown(page, 'Add your first job')).toBeVisible();
  });

  test('after a lapse jobs are read-only, and a running shift can be ended', async ({ page }) => {
    await addJob(page, { 'Night multiplier': '' });
    await tap(page, 'Live Shift');
    await setClock(page, '15 19:00:00');
    await tap(page, 'Clock in');
    await expect(button(page, 'Clock out')).toBeVisible();
    await setClock(page, '15 21:00:00');
    await page.goto('/');
    await openPayTracker(page);
    await expect(shown(page, /read-only/)).toBeVisible();
    await expect(button(page, 'Add job')).toBeHidden();
    await inspect(page, 'pay-lapsed');
    await tap(page, 'View Ward');
    await expect(field(page, 'Name')).not.toBeEditable();
    await expect(button(page, 'Save')).toBeHidden();
    await tap(page, 'Back');
    await tap(page, 'Live Shift');
    await tap(page, 'Clock out');
    await expect(shown(page, 'Last shift')).toBeVisible();
    await expect(figure(page)).toHaveText('20.00 USD');
    await expect(button(page, 'Clock in')).toBeHidden();
  });

  test('the job screens are accessible at every size', async ({ page }) => {
    await expect(shown(page, 'Add your first job')).toBeVisible();
    await inspect(page, 'pay-empty');
    await tap(page, 'Add job');
    await fill(page, { 'Base hourly rate': '10001', 'Weekend multiplier': '6' });
    await tap(page, 'Save');
    await expect(page.getByRole('alert')).toHaveText([/name/, /from 0 to/, /from 1 to 5/, /Not saved/]);
    await inspect(page, 'pay-job-errors');
    await fill(page, { Name: `St Mary's <b>"ICU"</b> 🌙 nights and days`, 'Base hourly rate': '18.375' });
    await fill(page, { 'Weekend multiplier': '2', 'Night multiplier': '1.25' });
    await inspect(page, 'pay-job');
    await tap(page, 'Save');
    await tap(page, 'Live Shift');
    await tap(page, 'Clock in');
    await expect(button(page, 'Clock out')).toBeEnabled();
    await setClock(page, '12 23:12:34');
    await expect(page.getByTestId('Elapsed')).toHaveText('03:12:34');
    await inspect(page, 'pay-live');
    await tap(page, 'Back');
    await addJob(page);
    await inspect(page, 'pay-jobs');
  });

  test('the shift screens are accessible at every size', async ({ page }) => {
    await addJob(page, { 'Weekend multiplier': '2' });
    await tap(page, 'Shifts');
    await expect(shown(page, 'No shifts in this week')).toBeVisible();
    await inspect(page, 'pay-no-shifts');
    await addShift(page, '03', '22:00', '06:00');
    await enterShift(page, '07', '20:00', '06:00');
    await fill(page, { Note: `Covered "B" wing <again> 🌙` });
    await tap(page, 'Add break');
    await inspect(page, 'pay-shift');
    await tap(page, 'Save');
    await expect(shifts(page)).toHaveText([/160.00 USDCovered "B" wing <again> 🌙$/, /120.00/]);
    await inspect(page, 'pay-shifts');
  });
});

for (const [locale, typed, earned, firstDay] of [
  ['de-DE', '1.234,5', '9.876,00 USD', /^10\. März/],
  ['en-US', '1,234.5', '9,876.00 USD', /^Mar 9/],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test('numbers and weeks follow the locale', async ({ page }) => {
      await setClock(page, '12 20:00:00');
      await startTrial(page);
      await openPayTracker(page);
      await addJob(page, { 'Base hourly rate': typed });
      await tap(page, 'Shifts');
      await addShift(page, '11', '09:00', '17:00');
      await expect(shifts(page)).toContainText(earned);
      await expect(page.getByTestId('period')).toHaveText(firstDay);
    });
  });
}

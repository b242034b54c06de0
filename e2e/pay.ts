import { expect } from '@playwright/test';

import { button, openTab, tap } from './support';

export const field = (page, label) => page.getByLabel(label, { exact: true }).last();
export const shown = (page, text) => page.getByText(text).filter({ visible: true });
export const figure = (page) => page.getByTestId('figure').filter({ visible: true });
export const shifts = (page) => page.getByTestId('shift').filter({ visible: true });
export const payslips = (page) => page.getByTestId('payslip').filter({ visible: true });
export const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

/** Berlin time in March 2025. The clock stands still, and timers still run. */
export const setClock = (page, time) => page.clock.setFixedTime(`2025-03-${time.replace(' ', 'T')}+01:00`);

export async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

export async function openPayTracker(page) {
  await openTab(page, 'Tools');
  await page.getByRole('button', { name: /^Pay Tracker/ }).click();
}

/** Starts and ends on Jobs. */
export async function addJob(page, values = {}) {
  await tap(page, 'Add job');
  await fill(page, { Name: 'Ward', 'Base hourly rate': '10', 'Night multiplier': '1.5', ...values });
  await tap(page, 'Save');
  await expect(page.getByRole('group', { name: values.Name ?? 'Ward' })).toBeVisible();
}

/** Starts on Shifts, and ends in the editor. */
export async function enterShift(page, day, Start, End) {
  await tap(page, 'Add shift');
  await fill(page, { Date: `2025-03-${day}`, Start, End });
}

export async function addShift(page, ...times) {
  await enterShift(page, ...times);
  await tap(page, 'Save');
  await expect(button(page, 'Add shift')).toBeVisible();
}

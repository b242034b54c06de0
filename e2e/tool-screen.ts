import { expect } from '@playwright/test';

import { startTrial } from './support';

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const figure = (page) => page.getByTestId('figure').filter({ visible: true });
export const line = (page, label) => page.getByTestId(label).filter({ visible: true });
export const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

export async function fill(page, values) {
  for (const [name, text] of Object.entries(values)) await field(page, name).fill(text);
}

/** Finds `search` in the picker called `label`, and takes the first match. */
export async function pick(page, label, search) {
  await page.getByRole('button', { name: `${label}: ` }).click();
  await field(page, 'Search').fill(search);
  await page.getByRole('dialog').getByRole('radio').first().click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function expectRefusal(page, message) {
  await expect(page.getByRole('alert').filter({ hasText: message })).toBeVisible();
  await expect(figure(page)).toHaveCount(0);
}

export async function openPremiumTool(page, route) {
  await startTrial(page);
  await page.goto(`/tools/${route}`);
}

/** Waits for a bottom sheet to finish rising. */
export const sheetAtRest = (page) => page.getByRole('button', { name: 'Close', exact: true }).click({ trial: true });

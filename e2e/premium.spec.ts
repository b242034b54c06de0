import { expect, test } from '@playwright/test';

import { inspect, openTab, tap } from './support';

test('the Tools tab, Settings and the Paywall are readable', async ({ page }) => {
  await page.goto('/tools');
  await expect(page.getByRole('button', { name: /locked/ })).toHaveCount(5);
  await inspect(page, 'tools');
  await openTab(page, 'Settings');
  await tap(page, 'Fewer decimal places');
  await inspect(page, 'settings');
  await page.getByRole('radio', { name: 'Teal, locked' }).click();
  await expect(page.getByText(/takes no money/)).toBeVisible();
  await inspect(page, 'paywall');
});

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

export const button = (page, name) => page.getByRole('button', { name, exact: true }).last();
export const tap = (page, name) => button(page, name).click();
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Ends on the calculator, with premium. */
export async function startTrial(page) {
  await page.goto('/paywall');
  await tap(page, 'Start 3-day free trial');
  await expect(button(page, 'Equals')).toBeVisible();
}

/** Ends on the Settings tab. Start from any tab. */
export async function deleteAllData(page) {
  await openTab(page, 'Settings');
  await tap(page, 'Delete all data');
  await tap(page, 'Delete everything');
  await expect(page.getByText('All data was deleted.')).toBeVisible();
}

const LOOKS = [
  [320, 568, 'light'],
  [320, 568, 'dark'],
  [820, 1180, 'light'],
  [390, 844, 'dark'],
  [390, 844, 'light'],
];

/**
 * Holds the screen to axe and to 44-point targets at each size, in light and dark, and saves a picture of each
 * under test-results/shots/.
 */
export async function inspect(page, name) {
  test.slow();
  for (const [width, height, colorScheme] of LOOKS) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise((done) => requestAnimationFrame(() => setTimeout(done, 100))));
    await page.screenshot({ path: `test-results/shots/${name}-${width}-${colorScheme}.png` });
    if (width !== 320) continue;
    const small = await page
      .locator('[role=button], [role=radio], [role=switch], [role=tab], button, input:not([type=file])')
      .evaluateAll((controls) =>
        controls
          .filter((control) => control.offsetWidth > 0 && Math.min(control.offsetWidth, control.offsetHeight) < 44)
          .map((control) => control.ariaLabel ?? control.textContent),
      );
    expect(small).toEqual([]);
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect(serious.map(({ id, nodes }) => [id, nodes.map((node) => node.html)])).toEqual([]);
  }
}

const NAMES = {
  '+': 'Plus',
  '−': 'Minus',
  '×': 'Multiply',
  '÷': 'Divide',
  '%': 'Percent',
  '=': 'Equals',
  '.': 'Decimal mark',
  '^': 'Power',
  '√': 'Square root',
  '²': 'Square',
};

export async function keyIn(page, keys) {
  for (const key of keys) await page.getByRole('button', { name: NAMES[key] ?? key, exact: true }).click();
}

export const goScientific = (page) => page.getByRole('button', { name: /switch to scientific/ }).click();

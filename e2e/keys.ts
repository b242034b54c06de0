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
  '(': 'Open bracket',
  ')': 'Close bracket',
  '⌫': 'Backspace',
  C: 'Clear',
};

export async function keyIn(page, keys) {
  for (const key of keys) await page.getByRole('button', { name: NAMES[key] ?? key, exact: true }).click();
}

export const goScientific = (page) => page.getByRole('radio', { name: 'Scientific' }).click();

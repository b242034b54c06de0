import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { calculateText } from '@/lib/calculator';
import { styleOfLocale } from '@/lib/decimal';

import { DEFAULTS } from './helpers';

const rows = (name) =>
  readFileSync(join(__dirname, 'cases', `${name}.tsv`), 'utf8')
    .trimEnd()
    .split('\n')
    .slice(1)
    .map((line) => line.split('\t'));

function shown(text, options) {
  const outcome = calculateText(text, { ...DEFAULTS, ...options });
  if (outcome.ok) return outcome.value.text;
  // Running out of budget is never the reason for an expected error.
  return outcome.error.cause === 'too-complex' ? 'Too complex' : 'Error';
}

describe.each(['rules', 'everyday', 'grammar', 'scientific', 'hard'])('%s.tsv', (name) => {
  test.each(rows(name))('%s (%s, %s places) is %s', (text, angle, decimals, expected) => {
    expect(shown(text, { angle, decimals: Number(decimals) })).toBe(expected);
  });
});

test.each(rows('typed'))('typed.tsv: %s in %s is %s', (text, locale, expected) => {
  expect(shown(text, { decimalMark: styleOfLocale(locale).decimalMark })).toBe(expected);
});

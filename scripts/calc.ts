/** The evaluator in a terminal: one expression a line in, one result a line out. */
import { text as readAll } from 'node:stream/consumers';
import { parseArgs } from 'node:util';

import { calculateText, describeError, type CalcSettings, type ReadOptions } from '@/lib/calculator';
import { styleOfLocale } from '@/lib/decimal';

const USAGE = 'Usage: npm run -s calc -- [--angle deg|rad] [--decimals 0-10] [--locale TAG]';

function readOptions(): CalcSettings & ReadOptions {
  const { values } = parseArgs({
    options: {
      angle: { type: 'string', default: 'deg' },
      decimals: { type: 'string', default: '10' },
      locale: { type: 'string', default: 'en-US' },
    },
  });
  const angle = values.angle.toLowerCase();
  if (angle !== 'deg' && angle !== 'rad') throw new Error(`--angle is deg or rad, not “${values.angle}”`);
  if (!/^(\d|10)$/.test(values.decimals))
    throw new Error(`--decimals is a whole number from 0 to 10, not “${values.decimals}”`);
  try {
    return { angle, decimals: Number(values.decimals), decimalMark: styleOfLocale(values.locale).decimalMark };
  } catch {
    throw new Error(`--locale is a language tag such as de-DE, not “${values.locale}”`);
  }
}

async function main(): Promise<void> {
  const options = readOptions();
  const lines = (await readAll(process.stdin)).split(/\r\n|\r|\n/);
  if (lines[lines.length - 1] === '') lines.pop();

  let results = '';
  let causes = '';
  lines.forEach((line, index) => {
    const outcome = calculateText(line, options);
    results += `${outcome.ok ? outcome.value.text : 'Error'}\n`;
    if (!outcome.ok) causes += `Line ${index + 1}: ${describeError(outcome.error)}\n`;
  });
  process.stdout.write(results);
  if (causes) process.stderr.write(causes);
}

main().catch((error: Error) => {
  process.stderr.write(`${error.message}\n${USAGE}\n`);
  process.exitCode = 2;
});

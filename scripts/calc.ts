/** The evaluator in a terminal: one expression a line in, one result a line out. */
import { text as readAll } from 'node:stream/consumers';
import { parseArgs } from 'node:util';

import {
  calculate,
  describeError,
  exactForm,
  hasPlace,
  parseText,
  type CalcError,
  type CalcSettings,
  type ReadOptions,
} from '@/lib/calculator';
import { styleOfLocale } from '@/lib/decimal';

const USAGE = 'Usage: npm run -s calc -- [--angle deg|rad] [--decimals 0-10] [--locale TAG] [--exact]';
/** Characters quoted on each side of a fault. */
const CONTEXT = 30;

type Options = CalcSettings & ReadOptions & { exact: boolean };

function readOptions(): Options {
  const { values } = parseArgs({
    options: {
      angle: { type: 'string', default: 'deg' },
      decimals: { type: 'string', default: '10' },
      locale: { type: 'string', default: 'en-US' },
      exact: { type: 'boolean', default: false },
    },
  });
  const angle = values.angle.toLowerCase();
  if (angle !== 'deg' && angle !== 'rad') throw new Error(`--angle is deg or rad, not “${values.angle}”`);
  if (!/^(\d|10)$/.test(values.decimals))
    throw new Error(`--decimals is a whole number from 0 to 10, not “${values.decimals}”`);
  try {
    const { groupMark } = styleOfLocale(values.locale);
    return { angle, decimals: Number(values.decimals), groupMark, exact: values.exact };
  } catch {
    throw new Error(`--locale is a language tag such as de-DE, not “${values.locale}”`);
  }
}

function answer(line: string, options: Options): string | CalcError {
  const tree = parseText(line, options);
  if (!tree.ok) return tree.error;
  const shown = calculate(tree.value, options);
  if (!shown.ok) return shown.error;
  const { text, rounded } = shown.value;
  if (!options.exact) return text;
  return exactForm(tree.value, options.angle) ?? (rounded ? `≈${text}` : text);
}

/** The part of the line around a fault, with the fault underlined. */
function markPlace(line: string, { position, end }: CalcError): string {
  const start = Math.max(0, position - CONTEXT);
  const marked = Math.min(end - position, CONTEXT);
  return `  ${line.slice(start, position + marked + CONTEXT)}\n  ${' '.repeat(position - start)}${'^'.repeat(marked)}\n`;
}

async function main(): Promise<void> {
  const options = readOptions();
  const lines = (await readAll(process.stdin)).split(/\r\n|\r|\n/);
  if (lines[lines.length - 1] === '') lines.pop();

  let results = '';
  let causes = '';
  lines.forEach((line, index) => {
    const result = answer(line, options);
    results += `${typeof result === 'string' ? result : 'Error'}\n`;
    if (typeof result === 'string') return;
    causes += `Line ${index + 1}: ${describeError(result)}\n`;
    if (line && hasPlace(result)) causes += markPlace(line, result);
  });
  process.stdout.write(results);
  if (causes) process.stderr.write(causes);
}

main().catch((error: Error) => {
  process.stderr.write(`${error.message}\n${USAGE}\n`);
  process.exitCode = 2;
});

/** Pictures through the real server, its worker and the recognisers. */
import type { FastifyInstance } from 'fastify';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';

import { startServer } from '@/server/src/server';

import { blank, onPaper, post, printed, settingsWith } from './support';

let app: FastifyInstance;
beforeAll(async () => {
  app = await startServer(settingsWith({ ADDRESS_LIMIT: '1000', INSTALL_LIMIT: '1000' }));
});
afterAll(() => app.close());

async function send(image: Buffer) {
  const { status, body } = await post(app, { image, installId: 'test' });
  expect(status).toBe(200);
  return body;
}

/** The problem that was solved, or the error. */
async function read(image: Buffer): Promise<string> {
  const { problemText, error } = await send(image);
  return problemText ?? error;
}

const picture = (name: string) => readFileSync(join(__dirname, 'pictures', `${name}.jpg`));

test('a picture of 2x + 3 = 11 gets the whole solution', async () => {
  expect((await post(app, { image: await onPaper('2x + 3 = 11'), installId: 'test' })).body).toEqual({
    problemText: '2x + 3 = 11',
    steps: ['Subtract 3 from both sides: 2x = 8', 'Divide by 2: x = 4'],
    answer: 'x = 4',
  });
});

test.each([
  ['skewed-in-shadow', '7x − 8 = 4x + 96'],
  ['superscript', 'x² − 2x + 5 = 0'],
  ['divided-fractions', '(5/6) ÷ (1/6)'],
  ['stacked-equation', '(7x − 1)/6 = x/6'],
  ['numbered', '0.4x + 1 = 5'],
  ['power-touching-root', 'unsupported'],
  ['phone-number', 'no_math'],
])('%s.jpg reads as %s', async (name, expected) => {
  expect(await read(picture(name))).toBe(expected);
});

test.each([
  ['raised-fraction', '16^(1/2)', '4'],
  ['small-fractions', '1/2 + 1/4', '3/4'],
  ['degrees', 'x + 40° = 180°', 'x = 140°'],
  ['percentages', '100% − 35%', '65%'],
  ['as-percentage', 'Write as a percentage: 3/4', '75%'],
  ['round', 'Round to 1 decimal place: 2.46 + 1.32', '3.8'],
  ['bold-number', '(x + 1)(x − 3) = 5', 'x = 4 or x = −2'],
  ['answer-dots', '8 + 7', '15'],
  ['answer-line', '3x + 4 = 19', 'x = 5'],
])('%s.jpg reads as %s and gives %s', async (name, problemText, answer) => {
  expect(await send(picture(name))).toMatchObject({ problemText, answer });
});

test('an instruction on a line of its own is kept', async () => {
  const { problemText, reading } = await send(picture('instruction'));
  expect(problemText ?? reading).toBe('Solve for x: 80 × 87 ÷ 4');
});

test('an instruction that cannot be obeyed goes back with the problem', async () => {
  const reply = await send(await onPaper('Find the sum of the digits of\n25 × 3'));
  expect(reply).toEqual({ error: 'unsupported', reading: 'Find the sum of the digits of: 25 × 3' });
});

test.each([
  ['4<sup>2</sup> + 9<sup>2</sup>', '4² + 9²'],
  ['3. 12 + 4', '12 + 4'],
  ['3.12 + 4', '3.12 + 4'],
  ['(b) 3 x 4 = ?', '3 × 4'],
  ['Solve 5x − 1 = 9 for x.', 'Solve 5x − 1 = 9 for x'],
  ['3 ⋅ 4 + 1', '3 × 4 + 1'],
  ['3 12 + 4', 'unsupported'],
  ['12     4 + 3', 'unsupported'],
  ['4y ⋅ + 9 = 5', 'unsupported'],
  ['10<sub>2</sub> + 3', 'unsupported'],
  ['9 ± 2', 'unsupported'],
  ['2x + 3 = 11\nx − 4 = 2', 'unsupported'],
  ['Subtract 4 from 2 + 9', 'unsupported'],
  ['Tom has 3 cats and buys 5.\nHow many has he now?', 'unsupported'],
  ['12/05/2027', 'no_math'],
  ['2023-2024', 'no_math'],
  ['Meeting in room 12', 'no_math'],
])('%j reads as %s', async (markup, expected) => {
  expect(await read(await onPaper(markup))).toBe(expected);
});

test.each([
  ['275 ⋅ 6', '275 × 6'],
  ['348(705)', '348(705)'],
  ['2[1 + 3(10 − 2)]', '2[1 + 3(10 − 2)]'],
  ['|3 − 11| + 1', '|3 − 11| + 1'],
  ['15% of $240', '15% of $240'],
  ['3 × £4.99', '3 × £4.99'],
  ['12 sin 40°', '12 sin 40°'],
  ['7<sup>0</sup> + 2<sup>−3</sup>', '7^0 + 2^(−3)'],
  ['Factorise 3m<sup>3</sup> − 21m<sup>2</sup>', 'Factorise 3m³ − 21m²'],
  ['9q + 5 = 23', '9q + 5 = 23'],
  ['1,375 × 0,2', '1,375 × 0,2'],
  ['7 × 8 = ______', '7 × 8'],
  ['Question 3\nWork out 15 × 4  (2 marks)', 'Work out 15 × 4'],
  ['15 × 4   [2]', '15 × 4'],
])('the printed form %j reads as %s', async (markup, expected) => {
  expect(await read(await onPaper(markup))).toBe(expected);
});

test.each([
  ['2  (x + 1)(x − 3) = 5', '(x + 1)(x − 3) = 5'],
  ['3⋅5 + 2⋅1', '3 × 5 + 2 × 1'],
  ['3 + 4    −5 + 6', '3 + 4 − 5 + 6'],
  ['3 + 4 × 5 +\n12', '3 + 4 × 5 + 12'],
])('%j could mean two things, so %s is only offered', async (markup, reading) => {
  expect(await send(await onPaper(markup))).toEqual({ error: 'unsupported', reading });
});

test('the bar of a recurring decimal is not dropped', async () => {
  const input = { create: { width: 60, height: 3, channels: 3, background: 'black' } } as const;
  const barred = sharp(await onPaper('0.36 + 1')).composite([{ input, left: 130, top: 70 }]);
  expect(await send(await barred.toBuffer())).toEqual({ error: 'unsupported', reading: '0.36 + 1' });
});

test.each([3, 3.5, 4, 5])('a ÷ blurred by %d pixels is never solved as a +', async (sigma) => {
  const blurred = sharp(await onPaper('<b>84 ÷ 7</b>')).blur(sigma);
  expect(['12', undefined]).toContain((await send(await blurred.toBuffer())).answer);
});

describe('what phones send', () => {
  const PROBLEM = '18 + 25 × 3';
  const paper = async () => sharp(await onPaper(PROBLEM));
  const table = { top: 200, bottom: 200, left: 200, right: 200, background: '#302418' };

  test.each<[string, () => Promise<sharp.Sharp>]>([
    ['stored on its side, with an EXIF turn', async () => (await paper()).rotate(270).withMetadata({ orientation: 6 })],
    ['dark on transparent', async () => printed(PROBLEM)],
    ['white on transparent', async () => printed(`<span color="white">${PROBLEM}</span>`)],
    ['light on dark', async () => (await paper()).negate()],
    ['a sheet on a dark table', async () => (await paper()).extend(table)],
    ['a small WebP', async () => (await paper()).resize(240).webp()],
    ['in CMYK', async () => (await paper()).toColourspace('cmyk')],
  ])('%s', async (_, make) => {
    expect(await read(await (await make()).toBuffer())).toBe(PROBLEM);
  });

  test('one line of a page, with slivers of its neighbours', async () => {
    const page = sharp(await onPaper('6.  (4y − 7) × 25 = 90\n7.  18 + 25 × 3\n8.  846 − 19 × 27'));
    const { width, height } = await page.metadata();
    const line = page.extract({ left: 0, top: Math.round(height / 2 - 70), width, height: 140 });
    expect(await read(await line.toBuffer())).toBe(PROBLEM);
  });

  test('writing that a ruled line runs through is offered, since the line could hide a sign', async () => {
    const { width, height } = await (await paper()).metadata();
    const input = { create: { width, height: 2, channels: 3, background: '#667' } } as const;
    const rules = [-70, 14, 98].map((offset) => ({
      input,
      left: 0,
      top: Math.round(height / 2 + offset),
      blend: 'darken' as const,
    }));
    expect(await send(await (await paper()).composite(rules).toBuffer())).toEqual({
      error: 'unsupported',
      reading: PROBLEM,
    });
  });

  test('a problem that the edge cuts through is refused', async () => {
    const { width, height } = await (await paper()).metadata();
    const cut = (await paper()).extract({ left: 95, top: 0, width: width - 95, height });
    expect(await read(await cut.toBuffer())).toBe('unsupported');
  });

  test.each([
    [1, 1],
    [4000, 1],
    [3, 3000],
  ])('a blank of %i by %i pixels has no maths', async (width, height) => {
    expect(await read(await blank(width, height).png().toBuffer())).toBe('no_math');
  });
});

test('the server does not start on weights with another hash', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'weights-'));
  writeFileSync(join(folder, 'en_PP-OCRv4_rec.onnx'), 'other weights');
  await expect(startServer(settingsWith({ MODEL_DIR: folder }))).rejects.toThrow('SHA-256');
  rmSync(folder, { recursive: true });
});

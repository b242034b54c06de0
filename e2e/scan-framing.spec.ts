import { expect } from '@playwright/test';

import { drag, dragFrom, drawn, middleOf, openScan, pick, test } from './scan-support';
import { button, inspect, tap } from './support';

/** A4 at 300 dpi, in 11-point type at single spacing. Line n has the answer n + 1. */
const PAGE = { width: 2480, height: 3508, margin: 250, type: 46, leading: 55 };
const problemOn = (line) => `${2 + (line % 7)}x + ${line + 3} = ${(2 + (line % 7)) * (line + 1) + line + 3}`;
const baseline = (line) => PAGE.margin + line * PAGE.leading;
const LINES = Array.from({ length: 54 }, (_, index) => index + 1).map(
  (line) =>
    `<text x="${PAGE.margin}" y="${baseline(line)}" font-family="DejaVu Sans" font-size="${PAGE.type}" fill="#222">${line}.<tspan x="${PAGE.margin + 130}">${problemOn(line)}</tspan></text>`,
);
const WORKSHEET = drawn(PAGE.width, PAGE.height, LINES.join('')).flatten({ background: '#E9E5DA' }).blur(0.8).jpeg();

const boxOf = (page, testId) => page.getByTestId(testId).boundingBox();
const photoOf = (page) => page.getByLabel('Your photo').first();

/** Where a line of the worksheet is on the screen now. */
async function locate(page, line) {
  const { x, y, width } = await photoOf(page).boundingBox();
  const scale = width / PAGE.width;
  const top = baseline(line) - 0.8 * PAGE.leading;
  return { x: x + scale * (PAGE.margin - 20), y: y + scale * top, width: scale * 540, height: scale * PAGE.leading };
}

/** Drags the photo, a thumb's length at a time, until a line is in the middle of the frame. */
async function bringUnderFrame(page, line) {
  const stage = await boxOf(page, 'crop-stage');
  const thumb = (distance) => Math.max(-60, Math.min(60, distance));
  await expect(async () => {
    const [from, to] = [middleOf(await locate(page, line)), middleOf(await boxOf(page, 'crop-frame'))];
    await dragFrom(page, { x: middleOf(stage).x, y: stage.y + 70 }, thumb(to.x - from.x), thumb(to.y - from.y));
    expect(Math.hypot(to.x - from.x, to.y - from.y)).toBeLessThan(2);
  }).toPass({ intervals: [0] });
}

test.use({ permissions: ['camera'] });
test.beforeEach(async ({ page }) => {
  test.setTimeout(180_000);
  await openScan(page);
  await pick(page, WORKSHEET);
});

test('three problems are framed in turn on one photo of a full page, and solved by the real server', async ({
  page,
}) => {
  for (let times = 0; times < 3; times++) await tap(page, 'Zoom in');
  await bringUnderFrame(page, 20);
  const [line, frame] = [await locate(page, 20), await boxOf(page, 'crop-frame')];
  await drag(page, 'crop-top-left', line.x - frame.x, line.y - frame.y);
  await drag(
    page,
    'crop-bottom-right',
    line.x + line.width - frame.x - frame.width,
    line.y + line.height - frame.y - frame.height,
  );

  const closed = await boxOf(page, 'crop-frame');
  expect(Math.abs(closed.height - line.height)).toBeLessThan(2);
  const [above, below] = [await boxOf(page, 'crop-top-right'), await boxOf(page, 'crop-bottom-left')];
  expect(above.y + above.height).toBeLessThan(closed.y + 0.5);
  expect(below.y).toBeGreaterThan(closed.y + closed.height - 0.5);
  await inspect(page, 'scan-one-line');

  for (const number of [20, 21, 54]) {
    await bringUnderFrame(page, number);
    await tap(page, 'Send');
    await expect(page.getByTestId('figure')).toHaveText(`x = ${number + 1}`, { timeout: 30_000 });
    await expect(page.getByTestId('problem')).toHaveText(problemOn(number));
    await tap(page, 'Back to the photo');
  }

  await tap(page, 'Past scans');
  await expect(page.getByRole('button', { name: /^Delete/ })).toHaveCount(3);
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await expect(button(page, 'Take photo')).toBeVisible();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('two fingers zoom in on the spot between them', async ({ page, context }) => {
    await expect(page.getByTestId('tap-cover')).toHaveCount(0);
    const before = await photoOf(page).boundingBox();
    const spot = { x: before.x + 0.4 * before.width, y: before.y + 0.3 * before.height };
    const screen = await context.newCDPSession(page);
    const touch = (type, gap) =>
      screen.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: gap ? [-1, 1].map((side, id) => ({ id, x: spot.x + (side * gap) / 2, y: spot.y })) : [],
      });
    await touch('touchStart', 40);
    for (let gap = 45; gap <= 220; gap += 5) await touch('touchMove', gap);
    await touch('touchEnd');

    const after = await photoOf(page).boundingBox();
    expect(after.width / before.width).toBeGreaterThan(2);
    expect(Math.hypot(after.x + 0.4 * after.width - spot.x, after.y + 0.3 * after.height - spot.y)).toBeLessThan(12);
  });
});

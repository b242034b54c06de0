import { expect } from '@playwright/test';

import { chooseFile, drag, drawn, look, openScan, pick, printed, test } from './scan-support';
import { button, deleteAllData, inspect, tap } from './support';

const PROBLEM = printed('2x + 3 = 11');
/** Red and green above blue and black. */
const quarters = (width, height) =>
  drawn(
    width,
    height,
    ['#f00', '#0f0', '#00f', '#000']
      .map((fill, i) => `<rect x="${50 * (i % 2)}%" y="${i < 2 ? 0 : 50}%" width="50%" height="50%" fill="${fill}"/>`)
      .join(''),
  );
// prettier-ignore
const CORNERS = [[0.02, 0.02], [0.98, 0.02], [0.02, 0.98], [0.98, 0.98]];

async function send(page, standIn) {
  await tap(page, 'Send');
  await expect(page.getByTestId('figure')).toHaveText('x = 4');
  return standIn.uploads.at(-1);
}

test('without premium, every scan route shows the Paywall', async ({ page }) => {
  for (const route of ['', '/past', '/type', '/some-id']) {
    await page.goto(`/tools/scan${route}`);
    await expect(button(page, 'Start 3-day free trial')).toBeVisible();
  }
});

test.describe('with the camera denied', () => {
  test.use({ permissions: [] });

  test('check 9: Scan explains a denied camera, and offers Settings and the library', async ({ page, context }) => {
    await openScan(page);
    await expect(page.getByText(/Scan needs the camera/)).toBeVisible();
    await tap(page, 'Open Settings');
    await expect(page.getByText(/allow the camera, and reload/)).toBeVisible();
    await tap(page, 'OK');
    await context.setOffline(true);
    await expect(page.getByText('Needs a connection')).toBeVisible();
    await expect(page.getByText('Camera access is off')).toBeVisible();
    await inspect(page, 'scan-denied-offline');
    await pick(page, PROBLEM);
    await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();
  });
});

test.describe('with a camera', () => {
  test.use({ permissions: ['camera'] });
  test.beforeEach(({ page }) => openScan(page));

  test('check 10: offline, Scan needs a connection and Send is disabled', async ({ page, context }) => {
    await page.goto('/tools');
    await expect(button(page, 'Scan')).toBeVisible();
    await context.setOffline(true);
    await tap(page, 'Scan');
    await expect(page.getByText('Needs a connection')).toBeVisible();
    await expect(button(page, 'Send')).toBeDisabled();
    await pick(page, PROBLEM);
    await expect(button(page, 'Send')).toBeDisabled();
    await context.setOffline(false);
    await expect(button(page, 'Send')).toBeEnabled();
    await expect(page.getByText('Needs a connection')).toBeHidden();
  });

  test('a picture of 2x + 3 = 11 goes through the real server and shows x = 4 with steps', async ({ page }) => {
    test.slow();
    await pick(page, PROBLEM);
    await tap(page, 'Send');
    await expect(page.getByTestId('figure')).toHaveText('x = 4', { timeout: 30_000 });
    await expect(page.getByTestId('problem')).toHaveText('2x + 3 = 11');
    await expect(page.getByRole('listitem')).toContainText(['2x = 8', 'x = 4']);
  });

  test('the camera sends what lay under its frame, and no other host is called', async ({ page, standIn }) => {
    const hosts = new Set();
    page.on('request', (request) => request.url().startsWith('http') && hosts.add(new URL(request.url()).hostname));
    await page.reload();
    await expect(page.getByText(/goes to our server/)).toBeVisible();
    await expect(button(page, 'Take photo')).toBeEnabled();
    await inspect(page, 'scan-camera');
    const frame = await page.getByTestId('crop-frame').boundingBox();
    const pixelsPerPoint = await page
      .locator('video')
      .evaluate((video) => Math.min(video.videoWidth / video.clientWidth, video.videoHeight / video.clientHeight));
    await tap(page, 'Take photo');
    await expect(button(page, 'Rotate')).toBeEnabled();
    await inspect(page, 'scan-crop');
    const { width, height } = await look(await send(page, standIn));
    expect(Math.abs(width - frame.width * pixelsPerPoint)).toBeLessThan(2);
    expect(Math.abs(height - frame.height * pixelsPerPoint)).toBeLessThan(2);
    await expect(page.locator('video')).toHaveCount(0);
    expect([...hosts]).toEqual(['127.0.0.1']);
  });

  test('only what is inside the frame is sent, after a resize, a move and a turn', async ({ page, standIn }) => {
    await pick(page, quarters(1000, 600));
    const { width, height } = await page.getByTestId('crop-frame').boundingBox();
    await drag(page, 'crop-bottom-right', -0.6 * width, -0.2 * height);
    await drag(page, 'crop-frame', width, 0);
    await tap(page, 'Rotate');
    const sent = await look(await send(page, standIn), CORNERS);
    expect(sent.colours).toEqual(['#000', '#0f0', '#000', '#0f0']);
    expect(Math.abs(sent.width - 480) + Math.abs(sent.height - 400)).toBeLessThan(8);
  });

  const AS_DRAWN = ['#f00', '#0f0', '#00f', '#000'];
  for (const [name, picture, width, height, colours] of [
    ['a large picture shrinks to 1,600 px', quarters(4000, 3000), 1600, 1200, AS_DRAWN],
    ['a small picture is not enlarged', quarters(300, 200), 300, 200, AS_DRAWN],
    [
      'EXIF orientation is applied',
      quarters(600, 400).jpeg().withMetadata({ orientation: 6 }),
      400,
      600,
      ['#00f', '#f00', '#000', '#0f0'],
    ],
    [
      'a clear background becomes white',
      drawn(300, 200, '<rect width="99" height="99"/>'),
      300,
      200,
      ['#000', '#fff', '#fff', '#fff'],
    ],
  ]) {
    test(name, async ({ page, standIn }) => {
      test.slow();
      await pick(page, picture);
      expect(await look(await send(page, standIn), CORNERS)).toEqual({ format: 'jpeg', width, height, colours });
    });
  }

  test('a file that is no picture is refused with a reason', async ({ page }) => {
    await chooseFile(page, Buffer.from('not a picture'));
    await expect(page.getByText(/could not be opened as a picture/)).toBeVisible();
    await expect(button(page, 'Send')).toBeDisabled();
  });

  test('each failure is explained, and Retry sends the same photo after a restart', async ({ page, standIn }) => {
    standIn.reply = 'delayed';
    await pick(page, PROBLEM);
    await tap(page, 'Send');
    await expect(page.getByText(/Sending the photo|Solving…/)).toBeVisible();
    await expect.poll(() => standIn.uploads.length).toBe(1);
    await page.screenshot({ path: 'test-results/shots/scan-pending.png' });
    await page.goto('/tools/scan/past');
    await page.getByText('The scan was interrupted').click();
    for (const [reply, words] of [
      ['failing', 'The server had a fault'],
      ['no_math', 'No maths problem found'],
      [[415, { error: 'not_an_image', message: 'The file is not a picture.' }], 'The file is not a picture.'],
      [[200, '<html>'], 'reply could not be read'],
      [[200, { error: 'unsupported' }], 'This problem could not be read'],
    ]) {
      standIn.reply = reply;
      await tap(page, 'Retry');
      await expect(page.getByRole('alert').filter({ hasText: words })).toBeVisible();
    }
    await inspect(page, 'scan-failed');
    standIn.reply = 'sample';
    await tap(page, 'Retry');
    await expect(page.getByRole('listitem')).toHaveText([
      '1.Subtract 3 from both sides: 2x = 8',
      '2.Divide by 2: x = 4',
    ]);
    await inspect(page, 'scan-solution');
    const [first, last] = [standIn.uploads[0], standIn.uploads.at(-1)];
    expect(Buffer.from(await last.image.arrayBuffer())).toEqual(Buffer.from(await first.image.arrayBuffer()));
    expect(last.installId).toBe(first.installId);
  });

  test('each root of an answer has its own line', async ({ page, standIn }) => {
    standIn.reply = [
      200,
      {
        problemText: 'x² − 2x = 1',
        steps: ['Complete the square: (x − 1)² = 2'],
        answer: 'x = 1 + √(2) or x = 1 − √(2)',
      },
    ];
    await pick(page, PROBLEM);
    await tap(page, 'Send');
    await expect(page.getByTestId('figure')).toHaveText(/^x = 1 \+ √\(2\)\nor x = 1 − √\(2\)$/);
    await page.screenshot({ path: 'test-results/shots/scan-roots.png' });
  });

  test('past scans can be deleted, one by one or with all data', async ({ page, standIn }) => {
    await pick(page, PROBLEM);
    await send(page, standIn);
    await tap(page, 'New photo');
    standIn.reply = 'no_math';
    await pick(page, printed('Lunch menu'));
    await tap(page, 'Send');
    await expect(page.getByText('No maths problem found')).toBeVisible();
    await page.goto('/tools/scan/past');
    await expect(page.getByRole('button', { name: /^Delete/ })).toHaveCount(2);
    await inspect(page, 'scan-past');
    await tap(page, 'Delete No maths problem found');
    await tap(page, 'Delete');
    await expect(page.getByRole('button', { name: /^Delete/ })).toHaveCount(1);
    await expect(page.getByText('2x + 3 = 11')).toBeVisible();
    await page.goto('/');
    await deleteAllData(page);
    expect(await page.evaluate(() => localStorage.getItem('installId'))).toBeNull();
    await openScan(page);
    await tap(page, 'Past scans');
    await expect(page.getByText('No scans yet')).toBeVisible();
    await inspect(page, 'scan-past-empty');
  });
});

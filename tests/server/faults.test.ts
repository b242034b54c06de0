/** The real routes and thread pool, with workers that stall or die, and callers that stall or leave. */
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text as readAll } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { buildApp } from '@/server/src/http/app';
import { startBuiltInSolver } from '@/server/src/solvers/built-in';

import { post, settingsWith } from './support';

const NO_MATH = { error: 'no_math' };

let app, notes, log;
beforeEach(() => {
  notes = mkdtempSync(join(tmpdir(), 'worker-notes-'));
  log = jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(async () => {
  await app.close();
  rmSync(notes, { recursive: true });
  log.mockRestore();
});

/** With `solve`, that function stands in for the pool. */
async function serve(environment = {}, solve = undefined) {
  const settings = settingsWith({ MODEL_DIR: notes, ...environment });
  const solver = solve
    ? { solve, isReady: () => true, close: async () => {} }
    : await startBuiltInSolver(settings, join(__dirname, 'faulty-worker.cjs'));
  app = await buildApp(settings, solver);
  await app.listen({ host: '127.0.0.1', port: 0 });
}

const ask = (text, init = {}) => post(app, { text, installId: 'a' }, init);
const health = async () => (await fetch(`${app.listeningOrigin}/health`)).status;
const never = () => new Promise(() => {});

async function until(condition) {
  while (!(await condition())) await sleep(10);
}

/** Resolves to all that the server says, once it has closed the connection. */
function sendOnly(start) {
  const socket = connect(app.server.address().port, '127.0.0.1');
  socket.write(start);
  return readAll(socket);
}

const HALF_AN_UPLOAD = [
  'POST /solve HTTP/1.1',
  'Host: localhost',
  'Content-Type: multipart/form-data; boundary=b',
  'Content-Length: 9000',
  '',
  '--b',
  'Content-Disposition: form-data; name="image"; filename="photo.jpg"',
  '',
  'the first bytes',
].join('\r\n');

test('a stalled worker is replaced, and the health route says so until the new one is ready', async () => {
  await serve({ TIMEOUT_MS: '4000' });
  writeFileSync(join(notes, 'load slowly'), '');
  expect(await health()).toBe(200);
  expect(await ask('stall')).toMatchObject({ status: 504, body: { error: 'timeout' } });
  expect(await health()).toBe(503);
  expect(log).toHaveBeenCalledWith(expect.stringContaining('stalled'));

  rmSync(join(notes, 'load slowly'));
  await until(async () => (await health()) === 200);
  expect((await ask('1 + 2')).status).toBe(200);
});

test('a worker that dies idle is replaced before the next caller comes, and is logged without its message', async () => {
  await serve();
  const first = await ask('die when idle');
  await until(() => log.mock.calls.length > 0);
  const next = await ask('1 + 2');
  expect(next.status).toBe(200);
  expect(next.body.answer).not.toBe(first.body.answer);
  expect(log.mock.calls).toEqual([[expect.stringMatching(/^RangeError in an idle worker(?![^]*secret)/)]]);
});

test('a problem outlives one worker, and one that kills two does not harm the next', async () => {
  await serve();
  writeFileSync(join(notes, 'die once'), '');
  expect((await ask('1 + 2')).status).toBe(200);
  expect(await ask('die')).toMatchObject({ status: 500, body: { error: 'server_error' } });
  expect((await ask('1 + 2')).status).toBe(200);
});

test('those who wait behind a solver that never answers get their own timeout', async () => {
  const solve = jest.fn(never);
  await serve({ TIMEOUT_MS: '2000' }, solve);
  const replies = await Promise.all([1, 2, 3].map(() => ask('1 + 2')));
  expect(replies.map(({ status }) => status)).toEqual([504, 504, 504]);
  expect(solve).toHaveBeenCalledTimes(1);
});

test('the time of the upload counts, and the solver learns when its caller has gone', async () => {
  let deadline;
  await serve({}, (_, given) => ((deadline = given), never()));
  const form = new FormData();
  form.append('text', '1 + 2');
  form.append('installId', 'a');
  const encoded = new Response(form);
  const arrived = once(app.server, 'request');
  async function* slowly() {
    const bytes = Buffer.from(await encoded.arrayBuffer());
    yield bytes.subarray(0, 9);
    await arrived;
    await sleep(300);
    yield bytes.subarray(9);
  }
  const caller = new AbortController();
  const reply = ask('', { body: slowly(), duplex: 'half', headers: encoded.headers, signal: caller.signal });

  await until(() => deadline);
  expect(deadline.msLeft()).toBeLessThan(27_000 - 250);
  expect(deadline.signal.aborted).toBe(false);
  caller.abort();
  await expect(reply).rejects.toThrow();
  await until(() => deadline.signal.aborted);
});

test.each([
  ['an upload', HALF_AN_UPLOAD, /^HTTP\/1.1 408 [^]*"slow_upload"/],
  ['a header', 'POST /solve HTTP/1.1\r\nHost: loc', /^HTTP\/1.1 408 /],
])('%s that stalls gets a 408, and loses its connection', async (_, start, reply) => {
  await serve({ TIMEOUT_MS: '500' }, never);
  expect(await sendOnly(start)).toMatch(reply);
});

test('closing answers the request under way, and does not keep its connection alive', async () => {
  let finish;
  await serve({}, () => new Promise((resolve) => (finish = resolve)));
  const reply = ask('1 + 2');
  await until(() => finish);
  const closed = app.close();
  await until(() => !app.server.listening);
  finish(NO_MATH);
  const { body, headers } = await reply;
  expect([body, headers.get('connection')]).toEqual([NO_MATH, 'close']);
  await closed;
});

test('closing does not wait for a stalled upload to time out', async () => {
  await serve({ TIMEOUT_MS: '4000' }, never);
  const reply = sendOnly(HALF_AN_UPLOAD);
  await once(app.server, 'request');
  await app.close();
  expect(await reply).toBe('');
});

/** The routes and their limits, in front of a stand-in solver. */
import type { FastifyInstance } from 'fastify';
import { request } from 'node:http';

import { buildApp } from '@/server/src/http/app';
import { readSettings } from '@/server/src/settings';
import type { Solver } from '@/server/src/solvers/solver';

import { blank, onPaper, post, settingsWith } from './support';

const NO_MATH = { error: 'no_math' } as const;
const MEGABYTE = 1024 * 1024;

let app: FastifyInstance | undefined;
let image: Buffer;
beforeAll(async () => {
  image = await blank().png().toBuffer();
});
afterEach(async () => {
  app?.server.closeAllConnections();
  await app?.close();
  jest.restoreAllMocks();
});

async function serve(environment = {}, solve: Solver['solve'] = async () => NO_MATH) {
  app = await buildApp(settingsWith(environment), { solve, isReady: () => true, close: async () => {} });
  await app.listen({ host: '127.0.0.1', port: 0 });
  return app;
}

test.each<[string, () => Promise<Record<string, Buffer | string>>, number, string]>([
  ['no image and no text', async () => ({ installId: 'a' }), 400, 'missing_field'],
  ['text as the image', async () => ({ image: 'text', installId: 'a' }), 400, 'missing_field'],
  ['no install ID', async () => ({ image }), 400, 'missing_field'],
  ['a long install ID', async () => ({ image, installId: 'a'.repeat(129) }), 400, 'missing_field'],
  ['two files', async () => ({ image, other: image, installId: 'a' }), 400, 'bad_form'],
  ['an image with a text', async () => ({ image, text: '1 + 2', installId: 'a' }), 400, 'bad_form'],
  ['a text with no install ID', async () => ({ text: '1 + 2' }), 400, 'missing_field'],
  ['a blank text', async () => ({ text: ' \n', installId: 'a' }), 400, 'bad_text'],
  ['a file as the text', async () => ({ text: image, installId: 'a' }), 400, 'bad_text'],
  ['a text of 601 characters', async () => ({ text: '1'.repeat(601), installId: 'a' }), 400, 'bad_text'],
  [
    'a text that would be cut to a sum',
    async () => ({ text: `1 + 2${'\u2003'.repeat(9000)}+ 3`, installId: 'a' }),
    400,
    'bad_text',
  ],
  ['an empty file', async () => ({ image: Buffer.alloc(0), installId: 'a' }), 415, 'not_an_image'],
  ['a text file', async () => ({ image: Buffer.from('2 + 2'), installId: 'a' }), 415, 'not_an_image'],
  ['an SVG', async () => ({ image: Buffer.from('<svg width="9" height="9"/>'), installId: 'a' }), 415, 'not_an_image'],
  [
    'half a JPEG',
    async () => ({ image: (await onPaper('1 + 2')).subarray(0, 1000), installId: 'a' }),
    400,
    'damaged_image',
  ],
  ['one byte over 5 MB', async () => ({ image: Buffer.alloc(5 * MEGABYTE + 1), installId: 'a' }), 413, 'too_large'],
  [
    'over 25 megapixels',
    async () => ({ image: await blank(5001, 5000).jpeg().toBuffer(), installId: 'a' }),
    413,
    'too_many_pixels',
  ],
])('%s is refused before the solver', async (_, fields, status, error) => {
  const solve = jest.fn();
  const reply = await post(await serve({}, solve), await fields());
  expect(reply).toMatchObject({ status, body: { error, message: expect.stringMatching(/\.$/) } });
  expect(solve).not.toHaveBeenCalled();
});

test.each([
  [' Solve\r\n2x + 3\u00a0=  11 ', 'Solve 2x + 3 = 11'],
  ['√'.repeat(600), '√'.repeat(600)],
])('a text reaches the solver whole, on one line', async (text, reading) => {
  const server = await serve({}, async (problem) => ({ error: 'unsupported', reading: problem as string }));
  expect((await post(server, { text, installId: 'a' })).body).toEqual({ error: 'unsupported', reading });
});

test('texts and images count towards one limit', async () => {
  const server = await serve({ INSTALL_LIMIT: '1' });
  await post(server, { image, installId: 'a' });
  expect((await post(server, { text: '1 + 2', installId: 'a' })).status).toBe(429);
});

test('a file of exactly 5 MB is taken', async () => {
  const padded = Buffer.concat([image], 5 * MEGABYTE);
  expect((await post(await serve(), { image: padded, installId: 'a' })).body).toEqual(NO_MATH);
});

test('an upload that declares too many bytes is refused before any is sent', async () => {
  const headers = { 'content-type': 'multipart/form-data; boundary=b', 'content-length': 6 * MEGABYTE };
  const upload = request(`${(await serve()).listeningOrigin}/solve`, { method: 'POST', headers });
  upload.flushHeaders();
  const status = await new Promise((resolve) => upload.on('response', (response) => resolve(response.statusCode)));
  upload.destroy();
  expect(status).toBe(413);
});

test.each([
  ['application/json', 415, 'not_multipart'],
  ['multipart/form-data', 400, 'bad_form'],
  ['multipart/form-data; boundary=b', 400, 'bad_form'],
])('a body of {} as %s is refused', async (type, status, error) => {
  const reply = await post(await serve(), {}, { body: '{}', headers: { 'content-type': type } });
  expect(reply).toMatchObject({ status, body: { error } });
});

test('each install and each address has its own limit, and a browser may read the refusal', async () => {
  const server = await serve({ INSTALL_LIMIT: '2', ADDRESS_LIMIT: '4' });
  const replies = [];
  for (const installId of ['a', 'a', 'a', 'b', 'c'])
    replies.push(await post(server, { image, installId }, { headers: { origin: 'http://localhost:8081' } }));
  expect(replies.map((reply) => reply.status)).toEqual([200, 200, 429, 200, 429]);
  expect(Number(replies[4].headers.get('retry-after'))).toBeGreaterThan(0);
  expect(replies[4].headers.get('access-control-allow-origin')).toBe('*');
});

test.each([
  [{}, 429],
  [{ TRUST_PROXY: '127.0.0.1' }, 200],
])('with %j, a second forwarded address gets %i', async (environment, status) => {
  const server = await serve({ ADDRESS_LIMIT: '1', ...environment });
  const from = (address: string) =>
    post(server, { image, installId: 'a' }, { headers: { 'x-forwarded-for': address } });
  await from('192.0.2.1');
  expect((await from('192.0.2.2')).status).toBe(status);
});

test('a full queue answers 503, while the health route answers and the queued are served', async () => {
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  const server = await serve({ QUEUE_LENGTH: '2' }, () => held.then(() => NO_MATH));
  const replies = [1, 2, 3, 4].map(() => post(server, { image, installId: 'a' }));

  expect(await Promise.race(replies)).toMatchObject({ status: 503, body: { error: 'busy' } });
  expect(await (await fetch(`${server.listeningOrigin}/health`)).json()).toEqual({ status: 'ok' });
  release();
  expect((await Promise.all(replies)).map((reply) => reply.status).sort()).toEqual([200, 200, 200, 503]);
});

test('a fault is reported without its message, which could quote the problem', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  const reply = await post(await serve({}, () => Promise.reject(new RangeError('secret'))), {
    image,
    installId: 'secret',
  });
  expect(reply).toMatchObject({ status: 500, body: { error: 'server_error' } });
  expect(JSON.stringify(log.mock.calls)).toContain('RangeError');
  expect(JSON.stringify([log.mock.calls, reply.body])).not.toContain('secret');
});

test('settings default to loopback, and a bad one is named', () => {
  expect(readSettings({ HOST: '' })).toMatchObject({ HOST: '127.0.0.1', PORT: 8787 });
  expect(() => readSettings({ PORT: 'eighty' })).toThrow('PORT');
  expect(() => readSettings({ LLAMA_URL: 'localhost:8080' })).toThrow('LLAMA_URL');
});

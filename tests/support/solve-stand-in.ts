/** A stand-in for the solve server on loopback, for Jest and the browser tests. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

export const SAMPLE = {
  problemText: '2x + 3 = 11',
  steps: ['Subtract 3 from both sides: 2x = 8', 'Divide by 2: x = 4'],
  answer: 'x = 4',
};

const REPLIES = {
  sample: [200, SAMPLE],
  delayed: [200, SAMPLE],
  failing: [500, 'Internal Server Error'],
  no_math: [200, { error: 'no_math' }],
};

/** Set `reply` to a name above, to `[status, body]`, or to 'dropped'. A delayed reply waits for `release()`. */
export async function startStandIn() {
  const held = [];
  const server = createServer(async (request, response) => {
    const { reply } = standIn;
    const headers = { 'access-control-allow-origin': '*' };
    if (request.method === 'OPTIONS') return response.writeHead(204, headers).end();
    const form = await new Response(await buffer(request), {
      headers: { 'content-type': request.headers['content-type'] },
    }).formData();
    standIn.uploads.push({ path: request.url, ...Object.fromEntries(form) });
    server.emit('upload');
    if (reply === 'dropped') return response.destroy();
    if (reply === 'delayed') await new Promise((resolve) => held.push(resolve));
    const [status, body] = REPLIES[reply] ?? reply;
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const standIn = {
    url: `http://127.0.0.1:${server.address().port}`,
    reply: 'sample',
    uploads: [],
    nextUpload: () => once(server, 'upload'),
    release: () => held.splice(0).forEach((resolve) => resolve()),
    stop: () => server.close().closeAllConnections(),
  };
  return standIn;
}

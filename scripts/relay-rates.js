/** A browser may not read the ECB's feed from another origin, so the dev server passes it on. */
const feed = require('../constants/rates-feed.json');

async function relay(url, response) {
  try {
    const reply = await fetch(url, { signal: AbortSignal.timeout(feed.timeoutMs) });
    const body = await reply.text();
    response.writeHead(reply.status, { 'Content-Type': 'text/plain; charset=utf-8', 'Cache-Control': 'no-store' });
    response.end(body);
  } catch {
    response.writeHead(502).end();
  }
}

/** Wraps Metro's middleware. */
module.exports = (url) => (metro) => (request, response, next) =>
  request.url === feed.relayPath ? relay(url, response) : metro(request, response, next);

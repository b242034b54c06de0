/** A browser may not read the ECB's feed from another origin, so the dev server passes it on. */
const feed = require('../constants/rates-feed.json');

async function relay(response) {
  try {
    const reply = await fetch(process.env.EXPO_PUBLIC_RATES_URL || feed.url, {
      signal: AbortSignal.timeout(feed.timeoutMs),
    });
    const body = await reply.text();
    response.writeHead(reply.status, { 'Content-Type': 'text/plain; charset=utf-8', 'Cache-Control': 'no-store' });
    response.end(body);
  } catch {
    response.writeHead(502).end();
  }
}

/** Wraps Metro's middleware. */
module.exports = (metro) => (request, response, next) =>
  request.url === feed.relayPath ? relay(response) : metro(request, response, next);

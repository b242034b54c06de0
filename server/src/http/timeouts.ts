/** How every request, and the server itself, comes to an end in time. */
import type { FastifyHttpOptions, FastifyInstance, FastifyReply } from 'fastify';
import type { Server } from 'node:http';

import type { Deadline } from '../solvers/solver';

/** These bound a request until its body has been read. */
export const timeoutOptions = (timeoutMs: number): FastifyHttpOptions<Server> => ({
  http: { headersTimeout: Math.ceil(timeoutMs / 2), connectionsCheckingInterval: 250 },
  handlerTimeout: timeoutMs,
  // For a body that trickles on after it was refused.
  requestTimeout: timeoutMs + 500,
});

/** The rest of a request's time. Fastify stops its own timer, and aborts `request.signal`, once the body is read. */
export function deadlineFor(reply: FastifyReply, timeoutMs: number): Deadline {
  const waiting = new AbortController();
  const msLeft = () => Math.max(0, timeoutMs - reply.elapsedTime);
  const timer = setTimeout(() => waiting.abort(), msLeft());
  reply.raw.once('close', () => {
    clearTimeout(timer);
    waiting.abort();
  });
  return { signal: waiting.signal, msLeft };
}

/** At `app.close()`, requests under way get `graceMs` to finish, and no connection is kept alive after its reply. */
export function closePromptly(app: FastifyInstance, graceMs: number): void {
  app.addHook('onSend', async (_request, reply) => {
    if (!app.server.listening) reply.header('connection', 'close');
  });
  app.addHook('preClose', async () => {
    setTimeout(() => app.server.closeAllConnections(), graceMs).unref();
  });
}

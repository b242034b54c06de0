/** The routes. No request is logged, and no error's message, since either could hold what a user sent. */
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyError, type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';

import { logFault } from '../log';
import { checkImage } from '../picture';
import { Refusal } from '../refusal';
import type { Settings } from '../settings';
import type { Solver } from '../solvers/solver';
import { queueFor } from './queue';
import { closePromptly, deadlineFor, timeoutOptions } from './timeouts';
import { badForm, checkHeaders, MULTIPART_OPTIONS, readUpload, tooLarge } from './upload';

export async function buildApp(settings: Settings, solver: Solver): Promise<FastifyInstance> {
  const app = Fastify({ trustProxy: settings.TRUST_PROXY, ...timeoutOptions(settings.TIMEOUT_MS) });
  await app.register(cors, { methods: ['GET', 'POST'] });
  await app.register(multipart, MULTIPART_OPTIONS);
  await app.register(rateLimit, { global: false, timeWindow: '1 minute' });
  closePromptly(app, settings.TIMEOUT_MS / 4);
  app.addHook('onClose', () => solver.close());

  app.setErrorHandler((error: FastifyError, _request, reply) => {
    const { statusCode, code, message } = toRefusal(error);
    if (statusCode === 408) reply.header('connection', 'close');
    return reply.code(statusCode).send({ error: code, message });
  });
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'not_found', 'This server has POST /solve and GET /health.');
  });

  const limit = (options: Parameters<typeof app.createRateLimit>[0]) => {
    const count = app.createRateLimit(options);
    return async (request: FastifyRequest, reply: FastifyReply) => {
      const use = await count(request);
      if (use.isAllowed || !use.isExceeded) return;
      reply.header('retry-after', use.ttlInSeconds);
      throw new Refusal(429, 'rate_limited', 'Too many scans in a short time. Try again in a minute.');
    };
  };
  const byAddress = limit({ max: settings.ADDRESS_LIMIT });
  const byInstall = limit({ max: settings.INSTALL_LIMIT, keyGenerator: (request) => readUpload(request).installId });
  const enqueue = queueFor(solver, settings.WORKERS, settings.QUEUE_LENGTH);

  app.get('/health', async () => {
    if (!solver.isReady()) throw new Refusal(503, 'not_ready', 'No worker is ready to solve.');
    return { status: 'ok' };
  });

  app.post('/solve', { onRequest: [byAddress, checkHeaders], preHandler: byInstall }, async (request, reply) => {
    const deadline = deadlineFor(reply, settings.TIMEOUT_MS);
    const { problem } = readUpload(request);
    if (typeof problem !== 'string') await checkImage(problem);
    return enqueue({ problem, deadline }).catch(reportFault);
  });

  return app;
}

/** The handler throws only Refusals, so any other error comes from reading the form. */
function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') return tooLarge();
  if (error.code === 'FST_ERR_HANDLER_TIMEOUT')
    return new Refusal(408, 'slow_upload', 'The upload took too long. Check your connection and try again.');
  return badForm();
}

function reportFault(error: Error): never {
  if (error instanceof Refusal) throw error;
  logFault('while solving', error);
  throw new Refusal(500, 'server_error', 'Something went wrong on the server.');
}

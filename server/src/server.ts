import type { FastifyInstance } from 'fastify';

import { buildApp } from './http/app';
import type { Settings } from './settings';
import { startBuiltInSolver } from './solvers/built-in';
import { visionSolver } from './solvers/vision';

/** Resolves once the server can solve. */
export async function startServer(settings: Settings): Promise<FastifyInstance> {
  const builtIn = await startBuiltInSolver(settings.MODEL_DIR, settings.WORKERS);
  const app = await buildApp(settings, settings.LLAMA_URL ? visionSolver(settings.LLAMA_URL, builtIn) : builtIn);
  try {
    await app.listen({ host: settings.HOST, port: settings.PORT });
  } catch (error) {
    await app.close();
    throw error;
  }
  return app;
}

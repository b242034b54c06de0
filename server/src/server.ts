import type { FastifyInstance } from 'fastify';

import { buildApp } from './http/app';
import type { Settings } from './settings';
import { startBuiltInSolver } from './solvers/built-in';
import { llamaClient } from './solvers/llama';
import { visionSolver } from './solvers/vision';

/** Resolves once the server can solve. */
export async function startServer(settings: Settings): Promise<FastifyInstance> {
  const { LLAMA_URL, LLAMA_MODEL } = settings;
  const builtIn = await startBuiltInSolver(settings);
  const solver = LLAMA_URL ? visionSolver(llamaClient(LLAMA_URL, LLAMA_MODEL), builtIn) : builtIn;
  const app = await buildApp(settings, solver);
  try {
    await app.listen({ host: settings.HOST, port: settings.PORT });
  } catch (error) {
    await app.close();
    throw error;
  }
  return app;
}

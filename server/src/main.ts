/** `npm run server` */
import { startServer } from './server';
import { readSettings } from './settings';

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const app = await startServer(settings);
  console.log(
    `Scan and Solve (${settings.LLAMA_URL ? 'vision model' : 'built-in solver'}) is on ${app.listeningOrigin}`,
  );
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());
}

main().catch((error: Error) => {
  console.error(`Scan and Solve did not start. ${error.message}`);
  process.exitCode = 1;
});

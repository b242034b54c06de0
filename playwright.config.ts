import { defineConfig } from '@playwright/test';

import { executablePath } from './scripts/chromium';

const PORT = process.env.WEB_PORT ?? '8391';
const baseURL = `http://127.0.0.1:${PORT}`;
const SOLVE_PORT = String(Number(PORT) + 1);
const solveURL = `http://127.0.0.1:${SOLVE_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath, args: ['--use-fake-device-for-media-stream'] },
  },
  webServer: [
    {
      command: 'npx expo export --platform web && npx tsx scripts/serve-web.ts',
      url: baseURL,
      timeout: 600_000,
      env: {
        PORT,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_RATES_URL: `${baseURL}/rates.xml`,
        EXPO_PUBLIC_SOLVE_URL: solveURL,
      },
    },
    {
      command: 'npm run server',
      url: `${solveURL}/health`,
      timeout: 120_000,
      env: { HOST: '127.0.0.1', PORT: SOLVE_PORT, LLAMA_URL: '' },
    },
  ],
});

import { execSync } from 'node:child_process';

/** The system's Chromium, for the browser tests and the browser benchmark. */
export const executablePath = execSync('command -v chromium || command -v chromium-browser', {
  encoding: 'utf8',
}).trim();

/** `npm start [-- Expo's options]`: Expo's dev server, with the solve server beside it. */
import { concurrently } from 'concurrently';

const { commands, result } = concurrently(['npm run --silent server', 'expo start {@}'], {
  // Expo reads its keys from the terminal, so both commands get the terminal itself.
  raw: true,
  additionalArguments: process.argv.slice(2),
  successCondition: 'command-1',
});

// Expo goes on if the server stops, but the server never outlives Expo.
const [server, expo] = commands;
expo?.close.subscribe(() => server?.kill());
result.catch(() => (process.exitCode = 1));

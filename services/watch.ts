/** WatchConnectivity. A message travels as JSON text under one key, since the library writes its own `id` beside it. */
import { updateApplicationContext, watchEvents } from 'react-native-watch-connectivity';

const seal = (content: unknown) => ({ json: JSON.stringify(content) });

function open(message: Record<string, unknown>): unknown {
  try {
    return JSON.parse(String(message.json));
  } catch {
    return undefined;
  }
}

/** Call it first: the library hands what it has been holding to the first listener of any kind. */
export function onWatchMessage(answer: (received: unknown) => Promise<unknown>): void {
  watchEvents.addListener('message', async (message, reply) => {
    const content = await answer(open(message));
    reply?.(seal(content));
  });
}

export function onWatchChange(listener: () => void): void {
  watchEvents.addListener('installed', listener);
  watchEvents.addListener('reachability', listener);
}

/** The system delivers the latest one when it can. It is lost if no watch has the app yet. */
export const leaveForWatch = (content: unknown) => updateApplicationContext(seal(content));

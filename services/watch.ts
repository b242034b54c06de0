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

/** Call it before `onWatchChange`. The library sends out the messages that came early as soon as it has any listener. */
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

import { AppState } from 'react-native';

/** Calls `listener` whenever the app comes back to the front. Returns the way to stop. */
export function onFront(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}

/** Calls `tick` every `everyMs`, and whenever the app comes back to the front. Returns the way to stop. */
export function startTicker(everyMs: number, tick: () => void): () => void {
  const timer = setInterval(tick, everyMs);
  const stopListening = onFront(tick);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}

import { create } from 'zustand';

const resets: (() => void)[] = [];
let resetCount = 0;

/** A zustand store that "Delete all data" puts back to `initial`. */
export function createStore<State extends object>(initial: State) {
  const useStore = create<State>(() => initial);
  resets.push(() => useStore.setState(initial, true));
  return useStore;
}

export function resetStores(): void {
  for (const reset of resets) reset();
}

export function abandonWork(): void {
  resetCount++;
}

/**
 * Call it before slow work, such as a request. The function it returns is true once "Delete all data"
 * has been used since, and then the work's outcome must not be stored.
 */
export function watchForWipe(): () => boolean {
  const start = resetCount;
  return () => resetCount !== start;
}

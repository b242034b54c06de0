import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { keptStorage } from './kept-storage';

const resets: (() => void)[] = [];
let resetCount = 0;

/** A zustand store that "Delete all data" puts back to `initial`. */
export function createStore<State extends object>(initial: State) {
  const useStore = create<State>(() => initial);
  resets.push(() => useStore.setState(initial, true));
  return useStore;
}

interface Keeping<State> {
  /** The AsyncStorage key. */
  name: string;
  version: number;
  keep: (state: State) => unknown;
  /** Takes what `keep` gave in this or any earlier version. If it throws, the stored state is dropped. */
  restore: (stored: unknown) => Partial<State>;
}

/** A store that also outlasts a restart. `persist.rehydrate()` reads it back. */
export function createKeptStore<State extends object>(
  initial: State,
  { name, version, keep, restore }: Keeping<State>,
) {
  const useStore = create<State>()(
    persist(() => initial, {
      name,
      version,
      storage: keptStorage(keep(initial)),
      partialize: keep,
      migrate: (stored) => stored,
      merge: (stored, current) => (stored ? { ...current, ...restore(stored) } : current),
      skipHydration: true,
    }),
  );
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

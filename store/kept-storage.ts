/** AsyncStorage for zustand's `persist`. It opens sooner than SQLite, and works when that does not. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PersistStorage } from 'zustand/middleware';

/** A state that equals `fresh` is not stored, so a new or wiped install holds nothing. */
export function keptStorage(fresh: unknown): PersistStorage<unknown> {
  const freshText = JSON.stringify(fresh);
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    async getItem(name) {
      const stored = JSON.parse((await AsyncStorage.getItem(name)) ?? 'null');
      // Version 0 is the bare state.
      return stored === null || stored.version ? stored : { state: stored, version: 0 };
    },
    setItem(name, value) {
      // After the change has been drawn. It is still on screen if this fails.
      clearTimeout(timer);
      timer = setTimeout(() => {
        const isFresh = JSON.stringify(value.state) === freshText;
        (isFresh ? AsyncStorage.removeItem(name) : AsyncStorage.setItem(name, JSON.stringify(value))).catch(() => {});
      });
    },
    removeItem: (name) => AsyncStorage.removeItem(name),
  };
}

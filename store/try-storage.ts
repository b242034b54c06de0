/** Runs jobs on storage for a store whose `problem` says what the latest of them failed to do. */
export function storageReporter(store: { setState: (change: { problem: string | undefined }) => void }) {
  return async function tryStorage(problem: string, job: () => Promise<unknown>): Promise<boolean> {
    try {
      await job();
      store.setState({ problem: undefined });
      return true;
    } catch {
      store.setState({ problem });
      return false;
    }
  };
}

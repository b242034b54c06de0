import { useCallback, useState } from 'react';

/** Resolves to what went wrong, if anything did. */
export type ShopJob = () => Promise<string | undefined>;

/** A way to run a job, and the failure of the latest one, with the way to try it again. */
export function useAttempt() {
  const [failure, setFailure] = useState<{ text: string; retry: () => void }>();
  const attempt = useCallback((job: ShopJob, onSuccess?: () => void) => {
    async function retry() {
      setFailure(undefined);
      const text = await job();
      if (text) setFailure({ text, retry });
      else onSuccess?.();
    }
    void retry();
  }, []);
  return [attempt, failure] as const;
}

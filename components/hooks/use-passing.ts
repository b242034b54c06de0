import { useEffect, useState } from 'react';

/** A message that is taken away `afterMs` after it was set. */
export function usePassing(afterMs: number) {
  const [message, setMessage] = useState<string>();
  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => setMessage(undefined), afterMs);
    return () => clearTimeout(timer);
  }, [message, afterMs]);
  return [message, setMessage] as const;
}

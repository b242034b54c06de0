import { useEffect, useState } from 'react';

import { startTicker } from '@/services/ticker';

/** The time, read again every `everyMs` and whenever the app comes back to the front. */
export function useNow(everyMs: number): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => startTicker(everyMs, () => setNow(new Date())), [everyMs]);
  return now;
}

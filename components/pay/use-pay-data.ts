import { useEffect, useState } from 'react';

import { payChanged, usePay } from '@/store/pay';
import { loadPreferences } from '@/store/startup';

/** If storage would not open, the entitlement was not read either. */
const retry = () => void loadPreferences().then(payChanged);

export interface PayData<T> {
  /** Undefined until it has been read. */
  data?: T;
  /** Until `data` has been read, this is what the read before gave, so that a list need not blink. */
  latest?: T;
  /** Set if the read failed. */
  retry?: () => void;
}

/** Reads again whenever pay data changes. With `once`, what an editor opened with stays as it is. Memoise `read`. */
export function usePayData<T>(read: () => Promise<T>, { once = false } = {}): PayData<T> {
  const [last, setLast] = useState<PayData<T> & { read: typeof read }>();
  const current = last?.read === read ? last : {};
  const isSettled = once && 'data' in current;
  const version = usePay((pay) => pay.version);

  useEffect(() => {
    if (isSettled) return;
    let isWanted = true;
    read().then(
      (data) => isWanted && setLast({ read, data }),
      () => isWanted && setLast({ read, retry }),
    );
    return () => {
      isWanted = false;
    };
  }, [read, version, isSettled]);

  return { ...current, latest: last?.data };
}

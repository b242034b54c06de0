import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';

import { feelSuccess } from '@/services/haptics';

/** A way to copy a figure, and for a moment afterwards what came of it. */
export function useCopy(): [copy: (figure: string) => void, outcome: string | undefined] {
  const [outcome, setOutcome] = useState<string>();
  useEffect(() => {
    const timer = outcome && setTimeout(() => setOutcome(undefined), 2000);
    return () => void (timer && clearTimeout(timer));
  }, [outcome]);

  const copy = async (figure: string) => {
    // Other apps read neither ≈ nor a real minus sign.
    const isCopied = await setStringAsync(figure.replace(/^≈\s*/, '').replace(/−/g, '-')).catch(() => false);
    if (isCopied) feelSuccess();
    setOutcome(isCopied ? 'Copied' : 'Could not copy');
  };
  return [copy, outcome];
}

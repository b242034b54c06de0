import { useEffect, useState } from 'react';

import { copyFigure } from '@/services/clipboard';
import { feelSuccess } from '@/services/haptics';

/** A way to copy a figure, and for a moment afterwards what came of it. */
export function useCopy(): [copy: (figure: string) => void, outcome: string | undefined] {
  const [outcome, setOutcome] = useState<string>();
  useEffect(() => {
    const timer = outcome && setTimeout(() => setOutcome(undefined), 2000);
    return () => void (timer && clearTimeout(timer));
  }, [outcome]);

  const copy = async (figure: string) => {
    const isCopied = await copyFigure(figure);
    if (isCopied) feelSuccess();
    setOutcome(isCopied ? 'Copied' : 'Could not copy');
  };
  return [copy, outcome];
}

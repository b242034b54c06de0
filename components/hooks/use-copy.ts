import { copyFigure } from '@/services/clipboard';
import { feelSuccess } from '@/services/haptics';

import { usePassing } from './use-passing';

/** A way to copy a figure, and for a moment afterwards what came of it. */
export function useCopy(): [copy: (figure: string) => void, outcome: string | undefined] {
  const [outcome, setOutcome] = usePassing(2000);
  const copy = async (figure: string) => {
    const isCopied = await copyFigure(figure);
    if (isCopied) feelSuccess();
    setOutcome(isCopied ? 'Copied' : 'Could not copy');
  };
  return [copy, outcome];
}

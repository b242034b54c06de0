/** What Units and Loan were left showing. */
import type { TermUnit } from '@/lib/tools/loan';

import { createKeptStore } from './create-store';

export interface LoanInputs {
  principal: string;
  rate: string;
  term: string;
  termUnit: TermUnit;
  /** Today, until one is chosen. */
  startDay?: string;
}

interface UnitInputs {
  category?: string;
  /** The symbols chosen under each category's name. */
  pairs: Record<string, [from: string, to: string]>;
}

function remembered<State extends object>(name: string, initial: State) {
  const store = createKeptStore(initial, { name, version: 1, keep: (all) => all, restore: (all) => all as State });
  void store.persist.rehydrate();
  return store;
}

export const useUnitInputs = remembered<UnitInputs>('units', { pairs: {} });
export const useLoanInputs = remembered<LoanInputs>('loan', { principal: '', rate: '', term: '', termUnit: 'months' });

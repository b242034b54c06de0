import type { CalcSettings } from '@/lib/calculator';
import type { NumberStyle } from '@/lib/decimal';
import type { Entitlement } from '@/lib/premium';

/** All that the widgets and the watch need of the app. It is plain JSON. */
export interface Setup {
  /** When the phone's data began: at the first launch, or at the last "Delete all data". */
  epoch: number;
  settings: CalcSettings;
  style: NumberStyle;
  /** The chosen theme. A widget checks `entitlement` itself, since Premium can end while the app is closed. */
  themeId: number;
  entitlement: Pick<Entitlement, 'kind' | 'expiresAt'>;
  /** The running or last-used job. */
  job?: { id: string; name: string; isRunning: boolean };
  /** Whether a refused clock event is waiting in the app. */
  hasRefusals: boolean;
}

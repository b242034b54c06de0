import { FREE_THEME_ID } from '@/constants/themes';
import { readRecord, updateRecord } from '@/db/records';
import type { CalcSettings } from '@/lib/calculator';
import type { NumberStyle } from '@/lib/decimal';
import { deviceNumberStyle } from '@/services/locale';

import { createStore } from './create-store';

export interface Settings extends CalcSettings {
  /** The chosen theme. `useThemeId` gives the one in force. */
  themeId: number;
  separator: boolean;
  lastFromCurrency: string;
  lastToCurrency: string;
}

export const MAX_DECIMALS = 10;
const RECORD = 'settings';

export const useSettings = createStore<Settings & { isUnsaved: boolean }>({
  themeId: FREE_THEME_ID,
  decimals: MAX_DECIMALS,
  angle: 'deg',
  separator: true,
  lastFromCurrency: 'EUR',
  lastToCurrency: 'USD',
  isUnsaved: false,
});

export async function loadSettings(): Promise<void> {
  const before = useSettings.getState();
  const stored = await readRecord<Partial<Settings>>(RECORD);
  // What was changed meanwhile is newer.
  const changed = Object.entries(useSettings.getState()).filter(
    ([name, value]) => value !== before[name as keyof Settings],
  );
  useSettings.setState({ ...stored, ...Object.fromEntries(changed) });
}

/** Takes effect at once. Only the change is written, so settings that could not be read are not overwritten. */
export async function changeSettings(change: Partial<Settings>): Promise<void> {
  useSettings.setState(change);
  try {
    await updateRecord<Partial<Settings>>(RECORD, (stored) => ({ ...stored, ...change }));
    useSettings.setState({ isUnsaved: false });
  } catch {
    useSettings.setState({ isUnsaved: true });
  }
}

export const UNGROUPED: NumberStyle = { ...deviceNumberStyle, groupMark: '' };

export const numberStyleOf = ({ separator }: Settings) => (separator ? deviceNumberStyle : UNGROUPED);
export const useNumberStyle = () => useSettings(numberStyleOf);

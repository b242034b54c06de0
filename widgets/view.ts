/** What a widget shows. The two layouts only draw it. */
import { paintKeys, paletteFor, WIDGET_KEYS } from '@/constants/companions';
import type { Scheme } from '@/constants/tokens';
import { clockButton } from '@/lib/companion/clock-button';
import { readOut } from '@/lib/companion/keypad';
import type { WidgetState } from '@/lib/companion/outbox';

export const SIZE = { edge: 8, gap: 4, display: 68, clock: 44, line: 14, figure: 32, key: 20, button: 15 } as const;

export function viewWidget({ setup, editor }: WidgetState, scheme: Scheme, now: Date) {
  const palette = paletteFor(setup, scheme, now);
  const readout = readOut(editor, setup);
  return {
    palette,
    line: setup.hasRefusals ? 'Clock press not saved. Open the app.' : readout.line,
    figure: readout.figure,
    figureInk: readout.isFinal ? palette.onDisplay : palette.onDisplaySoft,
    rows: paintKeys(WIDGET_KEYS, palette, setup.style.decimalMark),
    clock: clockButton(setup, now),
  };
}

import { FREE_THEME_ID } from '@/constants/themes';
import { emptyState } from '@/lib/companion/outbox';
import { PLAIN_STYLE } from '@/lib/decimal';

/** An empty keypad in the free theme. */
export const PLACEHOLDER = emptyState(
  {
    epoch: 0,
    settings: { angle: 'deg', decimals: 0 },
    style: PLAIN_STYLE,
    themeId: FREE_THEME_ID,
    entitlement: { kind: 'none', expiresAt: null },
    hasRefusals: false,
  },
  'placeholder',
);

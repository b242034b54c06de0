import type { PeriodUnit } from '@/lib/pay/period';
import type { Instant } from '@/lib/pay/types';

import { createStore } from './create-store';

/** What the Shifts screen shows: the week or month around `around`, or else the present one. */
export const useShiftsView = createStore<{ unit: PeriodUnit; around: Instant | null }>({ unit: 'week', around: null });

export const showShiftsAround = (around: Instant | null) => useShiftsView.setState({ around });
export const showShiftsBy = (unit: PeriodUnit) => useShiftsView.setState({ unit });

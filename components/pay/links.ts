import { router } from 'expo-router';

import { showShifts, type ShiftsView } from '@/store/shifts-view';

export const openShift = (id: string) => router.navigate({ pathname: '/tools/pay/shift', params: { id } });

/** Opens Shifts at today. */
export function openShifts(view: Partial<ShiftsView> = {}) {
  showShifts({ ...view, around: null });
  router.navigate('/tools/pay/shifts');
}

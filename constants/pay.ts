import type { Band } from '@/lib/pay/types';

/** Each stands out on a light and on a dark card. */
export const JOB_COLOURS = [
  { name: 'Indigo', colour: '#6366F1' },
  { name: 'Green', colour: '#059669' },
  { name: 'Orange', colour: '#EA580C' },
  { name: 'Pink', colour: '#EC4899' },
  { name: 'Cyan', colour: '#0891B2' },
  { name: 'Amber', colour: '#D97706' },
  { name: 'Purple', colour: '#A855F7' },
  { name: 'Red', colour: '#EF4444' },
] as const;

export const BAND_NAMES: Record<Band, string> = {
  base: 'Base',
  night: 'Night',
  weekend: 'Weekend',
  overtime: 'Overtime',
};

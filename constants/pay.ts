import type { PayCycle } from '@/lib/pay/types';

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

export const PAY_CYCLES: { value: PayCycle['length']; label: string }[] = [
  { value: 'week', label: 'Weekly' },
  { value: 'twoWeeks', label: 'Every 2 weeks' },
  { value: 'fourWeeks', label: 'Every 4 weeks' },
  { value: 'halfMonth', label: 'Twice a month' },
  { value: 'month', label: 'Monthly' },
];

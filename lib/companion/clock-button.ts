import { isPremium } from '@/lib/premium';

import type { ClockPress } from './messages';
import type { Setup } from './setup';

export interface ClockButton {
  label: string;
  /** Without it the button opens the app. */
  press?: ClockPress;
}

/** A running shift can be ended without premium, as in the app. */
export function clockButton({ job, entitlement }: Setup, now: Date): ClockButton {
  if (!job || !(job.isRunning || isPremium(entitlement, now))) return { label: 'Open Pay Tracker' };
  const direction = job.isRunning ? 'out' : 'in';
  return { label: `Clock ${direction} · ${job.name}`, press: { kind: 'clock', direction, jobId: job.id } };
}

/** What the widgets and the watch hand to the inbox. A widget imports only the types, which keeps zod out of it. */
import { z } from 'zod';

import type { KeptResult } from '@/lib/calculator';
import type { Pieces } from '@/lib/calculator/pieces';
import { isKeptResult, isSum } from '@/lib/calculator/sum/stored';

const LAST_MOMENT = Date.UTC(9999, 11, 31);

const idSchema = z.string().min(1).max(100);
/** Milliseconds since 1970 UTC. */
export const momentSchema = z.int().min(0).max(LAST_MOMENT);

const stampSchema = z.object({
  id: idSchema,
  /** When the key or the button was pressed. */
  at: momentSchema,
  /** The epoch that the sender knew. */
  epoch: momentSchema,
});

const resultSchema = stampSchema.extend({
  kind: z.literal('result'),
  expression: z.string().min(1),
  // A message that an earlier version queued has no pieces.
  pieces: z.custom<Pieces>(isSum).optional(),
  result: z.custom<KeptResult>(isKeptResult),
});

export const clockPressSchema = z.object({
  kind: z.literal('clock'),
  direction: z.enum(['in', 'out']),
  jobId: idSchema,
});

const messageSchema = z.discriminatedUnion('kind', [resultSchema, stampSchema.extend(clockPressSchema.shape)]);

export type Stamp = z.infer<typeof stampSchema>;
export type ClockPress = z.infer<typeof clockPressSchema>;
export type Message = z.infer<typeof messageSchema>;
export type ClockMessage = Extract<Message, { kind: 'clock' }>;

/** A clock event that cannot be read. The user is told of it, since a shift may be missing. */
export interface BrokenClock {
  kind: 'broken-clock';
  id: string;
}

const clockLikeSchema = z.looseObject({ kind: z.literal('clock') });

/**
 * An epoch is the moment at which the phone's data began: the first launch, or "Delete all data". A sender out of
 * reach still names an earlier epoch, and then the time decides. Otherwise it does not, so a clock may be set back.
 */
export const isWiped = (stamp: Omit<Stamp, 'id'>, epoch: number) => stamp.epoch !== epoch && stamp.at <= epoch;

/** The messages of this epoch in time order, then the clock events that cannot be read. */
export function readMessages(received: readonly unknown[], epoch: number): (Message | BrokenClock)[] {
  const messages: Message[] = [];
  const broken: BrokenClock[] = [];
  for (const raw of received) {
    const stamp = stampSchema.omit({ id: true }).safeParse(raw).data;
    if (stamp && isWiped(stamp, epoch)) continue;
    const message = messageSchema.safeParse(raw).data;
    if (message) messages.push(message);
    else if (clockLikeSchema.safeParse(raw).success) broken.push({ kind: 'broken-clock', id: JSON.stringify(raw) });
  }
  // Hermes' sort need not be stable, so equal times fall back on the order of arrival.
  const ordered = messages
    .map((message, index) => ({ message, index }))
    .sort((a, b) => a.message.at - b.message.at || a.index - b.index);
  return [...ordered.map(({ message }) => message), ...broken];
}

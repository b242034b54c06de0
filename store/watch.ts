/** Answers the watch's messages. `targets/watch/Messages.swift` declares the same messages for the watch. */
import { z } from 'zod';

import { paintKeys, paletteFor, WATCH_KEYS } from '@/constants/companions';
import { takePress } from '@/db/inbox';
import { readOut } from '@/lib/companion/keypad';
import { isWiped, momentSchema } from '@/lib/companion/messages';
import type { Setup } from '@/lib/companion/setup';

import { tapKeptKeypad, type StampedTap } from './kept-keypad';

const requestSchema = z.object({
  epoch: momentSchema,
  /** Oldest first. With none, the watch only asks what to show. */
  presses: z.array(z.object({ id: z.uuid(), key: z.enum(WATCH_KEYS.flat()), at: momentSchema })),
});

export const watchFace = (setup: Setup) => ({
  epoch: setup.epoch,
  rows: paintKeys(WATCH_KEYS, paletteFor(setup, 'dark', new Date()), setup.style.decimalMark),
});

async function reply({ epoch: knownEpoch, presses }: z.infer<typeof requestSchema>) {
  const { editor, setup } = await tapKeptKeypad('watch', async (db, epoch) => {
    const taps: StampedTap[] = [];
    for (const { id, key, at } of presses) {
      const stamp = { id, at, epoch: knownEpoch };
      if (!isWiped(stamp, epoch) && (await takePress(db, id))) taps.push({ tap: { kind: 'key', key }, stamp });
    }
    return taps;
  });
  return { acknowledged: presses.map(({ id }) => id), readout: readOut(editor, setup), face: watchFace(setup) };
}

/** Never rejects. A `problem` acknowledges nothing, so the watch shows it and keeps its keys. */
export async function answerWatch(received: unknown) {
  const request = requestSchema.safeParse(received).data;
  if (!request) return { problem: 'iPhone cannot read the keys' };
  return reply(request).catch(() => ({ problem: 'iPhone cannot save' }));
}

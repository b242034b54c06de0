/** The Android widget and the watch hold no editor of their own, so the phone keeps one for each. */
import type { SQLiteDatabase } from 'expo-sqlite';

import { putRecord, selectRecord } from '@/db/records';
import { EMPTY_EDITOR, type Editor } from '@/lib/calculator/editor';
import { applyTap, type Tap } from '@/lib/companion/keypad';
import type { Message, Stamp } from '@/lib/companion/messages';
import type { WidgetState } from '@/lib/companion/outbox';

import { receive } from './inbox';

export interface StampedTap {
  tap: Tap;
  stamp: Stamp;
}

/** Applies the taps that `collect` returns, and hands what comes of them to the inbox. */
export async function tapKeptKeypad(
  name: 'widget' | 'watch',
  collect: (db: SQLiteDatabase, epoch: number) => Promise<StampedTap[]> | StampedTap[],
): Promise<WidgetState> {
  const record = `${name}-editor`;
  let editor = EMPTY_EDITOR;
  const setup = await receive(async (db, { epoch, settings }) => {
    editor = (await selectRecord<Editor>(db, record)) ?? EMPTY_EDITOR;
    const taps = await collect(db, epoch);
    const messages: Message[] = [];
    for (const { tap, stamp } of taps) {
      const outcome = applyTap(editor, tap, settings, stamp);
      editor = outcome.editor;
      messages.push(...outcome.messages);
    }
    if (taps.length > 0) await putRecord(db, record, editor);
    return messages;
  });
  return { setup, editor };
}

import type { SQLiteDatabase } from 'expo-sqlite';

import type { KeptResult } from '@/lib/calculator';
import { recoverSum } from '@/lib/calculator/sum/recover';
import { isKeptResult } from '@/lib/calculator/sum/stored';

/** Keeps each sum itself beside its drawing, and its angle unit. An entry whose sum cannot be recovered keeps neither. */
export async function migrateHistory(db: SQLiteDatabase): Promise<void> {
  await db.execAsync('ALTER TABLE history ADD COLUMN pieces TEXT; ALTER TABLE history ADD COLUMN angle TEXT;');
  const rows = await db.getAllAsync<{ id: string; expression: string; text: string; rounded: number; value: string }>(
    'SELECT id, expression, result AS text, rounded, value FROM history WHERE json_valid(value) ORDER BY position',
  );
  const earlier = new Map<string, KeptResult>();
  // A row at a time, so that the keys answer in between.
  for (const { id, expression, text, rounded, value } of rows) {
    const result: unknown = { text, rounded: rounded === 1, value: JSON.parse(value) };
    // One damaged row must not keep the whole database from opening.
    if (!isKeptResult(result)) continue;
    const { pieces, angle = null } = recoverSum(expression, result, earlier) ?? {};
    if (pieces)
      await db.runAsync('UPDATE history SET pieces = ?, angle = ? WHERE id = ?', [JSON.stringify(pieces), angle, id]);
    if (result.rounded) earlier.set(text, result);
  }
}

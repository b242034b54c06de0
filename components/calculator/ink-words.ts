import { hasPlace } from '@/lib/calculator';
import type { Editor } from '@/lib/calculator/editor';
import { isResult } from '@/lib/calculator/pieces';
import { missingClosers, writeWords, type Word } from '@/lib/calculator/sum/drawing';
import type { Input } from '@/lib/calculator/typed-text';

export interface Glyph {
  text: string;
  ink: 'plain' | 'faint' | 'reused' | 'fault' | 'cursor';
}

function inkOf({ pieces, error }: Editor, at: number): Glyph['ink'] {
  if (error && hasPlace(error) && at >= error.position && at < error.end) return 'fault';
  return isResult(pieces[at]) ? 'reused' : 'plain';
}

/** The glyphs of each word, with what is no piece among them: the cursor, unread typing, and = or the open brackets' ends. */
export function inkWords(words: Word[], { editor, typing }: Input): Glyph[][] {
  const { pieces, result, tail = 0 } = editor;
  const unread: Glyph[] = typing?.fault ? [{ text: typing.text, ink: 'faint' }] : [];
  const atCursor: Glyph[] = result ? [] : [...unread, { text: '', ink: 'cursor' }];
  if (words.length === 0) return unread.length > 0 ? [atCursor] : [];

  const cursor = pieces.length - tail;
  const end: Glyph = result ? { text: ' =', ink: 'plain' } : { text: missingClosers(writeWords(words)), ink: 'faint' };
  return words.map(({ from, texts }) => {
    const glyphs = texts.map((text, at): Glyph => ({ text, ink: inkOf(editor, from + at) }));
    const to = from + texts.length;
    if (to === pieces.length && end.text) glyphs.push(end);
    if (cursor <= to && (cursor > from || from === 0)) glyphs.splice(cursor - from, 0, ...atCursor);
    return glyphs;
  });
}

import { Text } from 'react-native';

import { Txt } from '@/components/content/Txt';
import { usePalette } from '@/components/hooks/use-look';
import { isResult } from '@/lib/calculator/pieces';
import { drawWords, writePieces } from '@/lib/calculator/sum/drawing';
import type { Calculation } from '@/lib/calculator/sum/record';
import { localizeAll, type NumberStyle } from '@/lib/decimal';

/** A zero-width space. */
const MAY_BREAK = '\u200B';

export const writeSum = ({ pieces, expression }: Calculation, style: NumberStyle) =>
  pieces ? writePieces(pieces, style) : localizeAll(expression, style);

/** An entry's whole sum, wrapped between its terms, with reused results tinted as on the display. */
export function EntrySum({ entry, style }: { entry: Calculation; style: NumberStyle }) {
  const { accentTint } = usePalette();
  const { pieces } = entry;
  const tint = (text: string, at: number) =>
    isResult(pieces?.[at]) ? (
      <Text key={at} style={{ backgroundColor: accentTint }}>
        {text}
      </Text>
    ) : (
      text
    );
  const words = pieces && drawWords(pieces, style);
  return (
    <Txt tone="textSoft">
      {words?.map(({ from, texts }) => [MAY_BREAK, ...texts.map((text, at) => tint(text, from + at))]) ??
        writeSum(entry, style)}
    </Txt>
  );
}

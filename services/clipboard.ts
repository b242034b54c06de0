import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { deviceNumberStyle } from './locale';

/** Copies without ≈, grouping or a real minus sign, which other apps' fields refuse. Resolves to whether it worked. */
export function copyFigure(figure: string): Promise<boolean> {
  const bare = figure
    .replace(/^≈\s*/, '')
    .replace(/−/g, '-')
    .replace(/\d(\D)(?=\d)/g, (pair, mark) => (mark === deviceNumberStyle.groupMark ? pair.charAt(0) : pair));
  return setStringAsync(bare).catch(() => false);
}

/** Empty if the clipboard holds no text or may not be read. */
export const readClipboard = () => getStringAsync().catch(() => '');

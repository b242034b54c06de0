import { getStringAsync, setStringAsync } from 'expo-clipboard';

/** Copies without ≈ or a real minus sign, which other apps' fields refuse. Resolves to whether it worked. */
export const copyFigure = (figure: string) =>
  setStringAsync(figure.replace(/^≈\s*/, '').replace(/−/g, '-')).catch(() => false);

/** Empty if the clipboard holds no text or may not be read. */
export const readClipboard = () => getStringAsync().catch(() => '');

import { Platform } from 'react-native';

/** Call it when a swipe starts. A browser ends a mouse drag with a click on whatever it started on. */
export function swallowClick(): void {
  if (Platform.OS !== 'web') return;
  const waiting = new AbortController();
  const options = { capture: true, once: true, signal: waiting.signal };
  window.addEventListener('click', (event) => event.stopPropagation(), options);
  window.addEventListener('pointerup', () => setTimeout(() => waiting.abort()), options);
  window.addEventListener('pointerdown', () => waiting.abort(), options);
}

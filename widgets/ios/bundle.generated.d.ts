/** `Layout.tsx` and all that it imports, as the source of one expression. `scripts/build-widget.js` writes it. */
export const LAYOUT_SOURCE: string;

/**
 * Names the glyphs that their shape did not. They are set side by side at one size, so that the recogniser meets no
 * fraction or superscript, and each must give exactly one character: none can be dropped or made up unnoticed.
 */
import { heightOf, widthOf } from './box';
import { glyphOf, glyphsOf, type Glyph, type Item } from './layout';
import { markOf } from './mark';
import type { Models } from './models';
import type { Character } from './recogniser';
import { Strip, STRIP_HEIGHT } from './strip';

/** Who reads the strip, and how it is set in pixels. A glyph is named once two of them agree and none reads it otherwise. */
const SETTINGS = [
  { model: 'latin', height: 32, gap: 7 },
  { model: 'wide', height: 30, gap: 7 },
  { model: 'latin', height: 26, gap: 10 },
  { model: 'latin', height: 38, gap: 5 },
] as const;
const MARGIN = 12;
const SURE = 0.85;
/** Enough for a letter: one taken for another rarely leaves an equation in one unknown. */
const LIKELY = 0.6;
/** Dots, bars and crosses of lines are known by their shape or not at all. */
const NAMEABLE = /^[\da-z()[\]%!?/*^√]$/;
/** Widths over heights. No digit is wider, and no two are narrower. */
const WIDEST_DIGIT = 1;
const NARROWEST_PAIR = 0.85;

/** At one size these look alike. `x` stands for the times sign too, and spacing tells them apart later. */
const LOOKALIKES: Record<string, string> = {
  ...Object.fromEntries([...'XYZCKPSUVW'].map((capital) => [capital, capital.toLowerCase()])),
  ...{ '×': 'x', χ: 'x', O: '0', o: '0', 〇: '0', '°': '0', l: '1', I: '1', '：': ':' },
};
const isLetter = (text: string) => /[a-z]/.test(text);
const fold = (text: string) => LOOKALIKES[text] ?? text.normalize('NFKC');

/** The row with a `text` on each glyph that could be read with confidence. */
export async function nameGlyphs(row: Item[], models: Models): Promise<Item[]> {
  const unnamed = (items: Item[]) => items.flatMap(glyphsOf).filter((glyph) => !glyph.text);

  const first = await readSlots(unnamed(row), SETTINGS[0]!, models);
  const parted = mapGlyphs(row, (glyph) => partTouching(glyph, first.get(glyph) ?? []));
  const glyphs = unnamed(parted);
  const readings = glyphs.every((glyph) => first.has(glyph)) ? [first] : [];

  const nameOf = (glyph: Glyph) =>
    agreedName(
      glyph,
      readings.map((reading) => reading.get(glyph) ?? []),
    );
  for (const setting of SETTINGS.slice(readings.length))
    if (!glyphs.every(nameOf)) readings.push(await readSlots(glyphs, setting, models));
  return mapGlyphs(parted, (glyph) => [{ ...glyph, text: glyph.text ?? nameOf(glyph) }]);
}

function agreedName(glyph: Glyph, readings: Character[][]): string | undefined {
  if (readings.some((characters) => characters.length > 1)) return undefined;
  const votes = readings.flat().filter(({ text, confidence }) => confidence >= (isLetter(text) ? LIKELY : SURE));
  const text = votes.find((vote) => votes.some((other) => other !== vote && other.text === vote.text))?.text;
  if (!text || !NAMEABLE.test(text)) return undefined;
  if (/\d/.test(text) && widthOf(glyph) > WIDEST_DIGIT * heightOf(glyph)) return undefined;
  return votes.every((vote) => vote.text === text || (isLetter(text) && vote.confidence < SURE)) ? text : undefined;
}

/** The characters that fall on each glyph, with `x` as a share of its width. */
async function readSlots(glyphs: Glyph[], { model, height, gap }: (typeof SETTINGS)[number], models: Models) {
  let end = MARGIN - gap;
  const slots = glyphs.map((glyph) => {
    const scale = Math.min(height / heightOf(glyph), (4 * height) / widthOf(glyph));
    const left = end + gap;
    end = left + scale * widthOf(glyph);
    return { glyph, scale, left, right: end };
  });
  const strip = new Strip(end + MARGIN);
  for (const { glyph, left, scale } of slots) strip.draw(glyph.mark, left, (STRIP_HEIGHT - height) / 2, scale);

  const characters = await models[model].read(strip, fold);
  return new Map(
    slots.map(({ glyph, left, right }) => [
      glyph,
      characters
        .filter(({ x }) => x >= left - gap / 2 && x < right + gap / 2)
        .map((character) => ({ ...character, x: (character.x - left) / (right - left) })),
    ]),
  );
}

/** Cuts a glyph that read as several characters, each time at the thinnest place between two of them. */
function partTouching(glyph: Glyph, characters: Character[]): Glyph[] {
  if (characters.length < 2 || widthOf(glyph) < NARROWEST_PAIR * heightOf(glyph)) return [glyph];
  // The parts of ½ overlap, so upright cuts would give 1/2 at full size and make 3½ into 31/2.
  if (characters.some(({ text }) => text === '/')) return [glyph];
  const { points, isClipped } = glyph.mark;
  const inkAt = (x: number) => points.reduce((total, point) => total + (Math.abs(point.x - x) < 1 ? point.ink : 0), 0);
  const cuts = characters.slice(1).map((character, index) => {
    const from = characters[index]!.x;
    const places = Array.from({ length: 13 }, (_, step) => from + (character.x - from) * (0.2 + step / 20));
    return places.map((place) => glyph.left + place * widthOf(glyph)).sort((a, b) => inkAt(a) - inkAt(b))[0]!;
  });
  const parts = [-Infinity, ...cuts].map((from, index) =>
    markOf(
      points.filter(({ x }) => x >= from && x < (cuts[index] ?? Infinity)),
      isClipped,
    ),
  );
  return parts.every((part) => part.core.length > 0) ? parts.map((part) => glyphOf(part)) : [glyph];
}

function mapGlyphs(row: Item[], change: (glyph: Glyph) => Glyph[]): Item[] {
  return row.flatMap((item): Item[] =>
    item.kind === 'glyph' ? change(item) : [{ ...item, rows: item.rows.map((inner) => mapGlyphs(inner, change)) }],
  );
}

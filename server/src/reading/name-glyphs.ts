/** Finds the words of a line, and names the glyphs that their shape did not. */
import { widthOf } from './box';
import { glyphOf, glyphsOf, mapRows, type Glyph, type Item } from './items';
import { joinMarks } from './mark';
import { brokenRuns, partTouching } from './mend';
import type { Models } from './models';
import type { Character } from './recogniser';
import { stripOf, type Setting } from './strip';
import { confirm, elect, fold, type Sighting } from './votes';
import { gatherWords } from './words';

type Pass = Setting & { model: keyof Models };

const FIRST: Pass = { model: 'latin', height: 28, gap: 4 };
const SECOND: Pass = { model: 'wide', height: 30, gap: 5 };
/** For what the first two leave in doubt. */
const FURTHER: Pass[] = [
  { model: 'latin', height: 34, gap: 8 },
  { model: 'wide', height: 24, gap: 7 },
];

export async function nameGlyphs(line: Item[], models: Models): Promise<Item[]> {
  const sightings = new Map<Glyph, Sighting[]>();
  const sightingsOf = (glyph: Glyph) => sightings.get(glyph) ?? [];
  const named = (glyph: Glyph) =>
    glyph.text ? confirm(glyph, sightingsOf(glyph)) : elect(glyph, sightingsOf(glyph)).named;
  const read = async (row: Item[], pass: Pass) => {
    if (!row.flatMap(glyphsOf).some((glyph) => named(glyph).isDoubtful)) return;
    for (const [glyph, sighting] of await sight(row, pass, models))
      sightings.set(glyph, [...sightingsOf(glyph), sighting]);
  };

  await read(line, FIRST);
  const worded = gatherWords(line, (glyph) => sightingsOf(glyph)[0]?.characters ?? []);
  await read(worded, SECOND);

  const piecesOf = new Map<Item, Item[]>();
  const join = (run: Item[]) => {
    const whole = glyphOf(joinMarks(run.map((item) => item.mark)));
    piecesOf.set(whole, run);
    return whole;
  };
  const mended = mapRows(worded, (row) => brokenRuns(row, named).map((run) => (run[1] ? join(run) : run[0]!)));
  for (const pass of FURTHER) await read(mended, pass);

  const settle = (item: Item): Item[] => {
    if (item.kind !== 'glyph') return [item];
    if (item.text) return [named(item)];
    const pieces = piecesOf.get(item)?.flatMap(glyphsOf);
    const isBetterApart = named(item).isDoubtful && pieces?.every((piece) => /\w/.test(named(piece).forms.join('')));
    return isBetterApart
      ? pieces!.flatMap(settle)
      : partTouching(named(item), elect(item, sightingsOf(item)).characters);
  };
  return mapRows(mended, (row) => row.flatMap(settle));
}

async function sight(row: Item[], pass: Pass, models: Models): Promise<[Glyph, Sighting][]> {
  const strip = stripOf(row, pass);
  const { characters, hunches } = await models[pass.model].read(strip, fold);
  return strip.slots.map(({ glyph, left, right, scale }) => {
    const inSlot = (all: Character[]) =>
      all
        .filter(({ x }) => x >= left && x < right)
        .map((each) => ({ ...each, x: 0.5 + (each.x - (left + right) / 2) / (scale * widthOf(glyph)) }));
    const [hunch] = inSlot(hunches).sort((a, b) => b.confidence - a.confidence);
    return [glyph, { model: pass.model, characters: inSlot(characters), hunch }];
  });
}

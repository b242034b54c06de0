/** A unit as a picker lists it, with the names that people search for. */
import type { Choice } from '@/lib/search';

import type { Unit } from './units';

/** Each adds a spelling to every name so far that it fits, so they combine: “square foot” leads to “sq feet”. */
const RESPELLINGS: [RegExp, string][] = [
  [/metre/i, 'mtr'],
  [/tre/, 'ter'],
  [/gram/i, 'gramme'],
  [/foot/i, 'feet'],
  [/^Square (.+)/, '$1 squared'],
  [/^Cubic (.+)/, '$1 cubed'],
  [/^Square/, 'sq'],
  [/^Cubic/, 'cu'],
  [/(.+)²/, 'sq $1'],
  [/(.+)³/, 'cu $1'],
  [/^imp(erial)?/i, 'UK'],
  [/^Imperial/, 'British'],
  [/^US/, 'American'],
  [/^(US|UK|metric) /i, ''],
  [/tbsp/, 'tblsp'],
  [/°/, 'º'],
  [/per hour/, 'an hour'],
  [/\/h$/, '/hr'],
  [/\/s$/, '/sec'],
];

const NICKNAMES: Record<string, string[]> = {
  kg: ['kilo'],
  g: ['gm'],
  t: ['metric ton'],
  L: ['ltr'],
  mL: ['cc', 'cm³', 'cubic centimetre'],
  'm³': ['cbm'],
  'ft³': ['cft'],
  'ft²': ['sft'],
  '°C': ['centigrade', 'degrees Celsius', 'deg C', 'Celcius'],
  '°F': ['degrees Fahrenheit', 'deg F', 'Farenheit'],
  'km/h': ['kph', 'kmph'],
  mph: ['mi/h'],
  'm/s': ['mps'],
  'ft/s': ['fps'],
  kn: ['kt'],
};

export function unitChoice({ symbol, name }: Unit): Choice<string> {
  const keywords = RESPELLINGS.reduce(
    (names, [usual, other]) => [...new Set([...names, ...names.map((each) => each.replace(usual, other))])],
    [symbol, name, ...(NICKNAMES[symbol] ?? [])],
  );
  return { value: symbol, label: name, detail: symbol, keywords };
}

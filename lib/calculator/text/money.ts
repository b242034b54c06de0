/** The units of money that stand beside amounts. One currency in a text is passed over. */
import { NAME_OF_CURRENCY } from '@/lib/currency/names';

import { matchAt } from './characters';

/** Folded spellings, with the ISO codes that each may stand for. Any other symbol is a unit of its own. */
const CODES: Record<string, string> = {
  $: 'usd cad aud nzd sgd hkd mxn ars clp cop twd uyu dop jmd',
  '€': 'eur',
  '£': 'gbp egp',
  '¥ ￥': 'jpy cny',
  円: 'jpy',
  '元 rmb': 'cny',
  '₹': 'inr',
  'rs rs. ₨': 'inr pkr lkr npr mur',
  '₩ 원': 'krw',
  '₺ tl': 'try',
  '₪': 'ils',
  '₱': 'php',
  '฿': 'thb',
  '₫ đ': 'vnd',
  '₦': 'ngn',
  '₴ грн грн.': 'uah',
  '₽ руб руб.': 'rub',
  'лв лв.': 'bgn',
  us$: 'usd',
  'c$ ca$': 'cad',
  'a$ au$': 'aud',
  nz$: 'nzd',
  s$: 'sgd',
  hk$: 'hkd',
  nt$: 'twd',
  mx$: 'mxn',
  r$: 'brl',
  'kr kr.': 'sek nok dkk isk',
  'fr fr. sfr sfr.': 'chf',
  'zł zl': 'pln',
  'kč kc': 'czk',
  ft: 'huf',
  lei: 'ron',
  kn: 'hrk',
  'din din.': 'rsd',
  rm: 'myr',
  'rp rp.': 'idr',
  ksh: 'kes',
  r: 'zar',
};
const SPELLINGS = new Map(
  Object.entries(CODES).flatMap(([spellings, codes]) => spellings.split(' ').map((one) => [one, codes.split(' ')])),
);
// A lone r is the rand only in front of its amount: in 2πr it is a radius.
const UNIT = /[a-z]{1,2}\$|\p{Sc}|r(?= ?\d)|[円元원đ]|[a-złčа-я]{2,3}(?![a-wyzłčа-я])\.?/uy;

/** The unit at `at`, and the currencies that it may mean. */
export function unitAt(text: string, at: number): { length: number; currencies: string[] } | undefined {
  // What follows the unit may be a point or an x, as in “usd.5” or “5krx2”.
  for (let unit = matchAt(UNIT, text, at)?.[0] ?? ''; unit; unit = /[.x]$/.test(unit) ? unit.slice(0, -1) : '') {
    const isCode = unit.toUpperCase() in NAME_OF_CURRENCY || /^\p{Sc}$/u.test(unit);
    const currencies = SPELLINGS.get(unit) ?? (isCode ? [unit] : undefined);
    if (currencies) return { length: unit.length, currencies };
  }
  return undefined;
}

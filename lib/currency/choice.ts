/** A currency as a picker lists it, with the names that people search for. */
import type { Choice } from '@/lib/search';

import { NAME_OF_CURRENCY } from './names';
import { REPLACED_BY_EURO } from './replaced';

/**
 * Symbols, countries and everyday names. A country is left out where the currency's name starts with it, as Kenya is.
 * A name that several share, such as “dollar”, stands with the one that should come first.
 */
const KEYWORDS: Record<string, string> = {
  AED: 'UAE, Dubai',
  ARS: 'Argentina, AR$',
  AUD: 'A$, AU$, Aussie',
  BGN: 'лв, leva',
  BRL: 'R$, reais, Brasil',
  CAD: 'C$, CA$, Canada, loonie',
  CHF: 'Fr, SFr, franc, Switzerland, Liechtenstein',
  CNY: 'CN¥, 元, RMB, renminbi, China',
  CZK: 'Kč, crown, Czechia, Czech Republic',
  DKK: 'kr, kroner, crown, Denmark, Greenland, Faroe Islands',
  EUR:
    '€, EU, Europe, eurozone, Austria, Belgium, Bulgaria, Croatia, Cyprus, Estonia, Finland, France, Germany, Greece, ' +
    'Ireland, Italy, Latvia, Lithuania, Luxembourg, Malta, Netherlands, Holland, Portugal, Slovakia, Slovenia, Spain, ' +
    'Andorra, Kosovo, Monaco, Montenegro, San Marino, Vatican',
  GBP: '£, pound, pound sterling, sterling, quid, UK, GB, United Kingdom, Great Britain, England, English, Scotland, Wales, Northern Ireland',
  HKD: 'HK$',
  HUF: 'Ft, Hungary',
  IDR: 'Rp, Bali',
  ILS: '₪, NIS, sheqel',
  INR: '₹, Rs, rupee',
  ISK: 'kr, krónur, crown',
  JPY: '¥, 円',
  KRW: '₩, won, Korea',
  MAD: 'Morocco',
  MXN: 'MX$, peso, Mexico',
  MYR: 'RM',
  NGN: '₦',
  NOK: 'kr, kroner, crown, Norway',
  NZD: 'NZ$, kiwi',
  PHP: '₱, Philippines, Filipino',
  PLN: 'zł, złoty, zlotych, Poland',
  RON: 'lei',
  RUB: '₽, rouble',
  SAR: 'Saudi Arabia',
  SEK: 'kr, kronor, crown, Sweden',
  SGD: 'S$',
  THB: '฿, Thailand',
  TRY: '₺, TL, Turkey, Türkiye',
  UAH: '₴, Ukraine',
  USD: '$, US$, dollar, buck, US, USA, United States of America, American, Puerto Rico, Ecuador, El Salvador',
  VND: '₫',
  ZAR: 'R',
};

export function currencyChoice(code: string): Choice<string> {
  const replaced = REPLACED_BY_EURO[code];
  const name = replaced?.name ?? NAME_OF_CURRENCY[code];
  return {
    value: code,
    label: name ? `${code} · ${name}` : code,
    detail: replaced && `Replaced by the euro in ${replaced.year}`,
    keywords: [code, name ?? code, ...(KEYWORDS[code]?.split(', ') ?? [])],
  };
}

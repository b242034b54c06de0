import { getLocales } from 'expo-localization';

import { styleOfLocale, type NumberStyle } from '@/lib/decimal';

const [locale] = getLocales();
const usual = styleOfLocale(locale.languageTag);

/** The device's own marks, which its owner may have set apart from the language. */
export const deviceNumberStyle: NumberStyle = {
  ...usual,
  decimalMark: locale.decimalSeparator ?? usual.decimalMark,
  groupMark: locale.digitGroupingSeparator ?? usual.groupMark,
};

export const deviceLanguage = locale.languageTag;

/** A browser names no currency. */
export const deviceCurrency = locale.currencyCode ?? 'USD';

export const writeDateTime = (iso: string) =>
  new Date(iso).toLocaleString(deviceLanguage, { dateStyle: 'medium', timeStyle: 'short' });

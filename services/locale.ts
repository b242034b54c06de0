import { getLocales } from 'expo-localization';

import { styleOfLocale, type NumberStyle } from '@/lib/decimal';

const [locale] = getLocales();
const usual = styleOfLocale(locale.languageTag);

/** In a browser, expo-localization takes the first digit of any other script than Latin for the group mark. */
const groupMark = locale.digitGroupingSeparator?.match(/^\P{Nd}*$/u)?.[0];

/** The device's own marks, which its owner may have set apart from the language. */
export const deviceNumberStyle: NumberStyle = {
  ...usual,
  decimalMark: locale.decimalSeparator ?? usual.decimalMark,
  groupMark: groupMark ?? usual.groupMark,
};

export const deviceLanguage = locale.languageTag;

/** A browser names no currency. */
export const deviceCurrency = locale.currencyCode ?? 'USD';

export const writeDateTime = (iso: string) =>
  new Date(iso).toLocaleString(deviceLanguage, { dateStyle: 'medium', timeStyle: 'short' });

export const writeTime = (at: Date) => at.toLocaleTimeString(deviceLanguage, { timeStyle: 'medium' });

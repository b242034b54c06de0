export { Decimal } from './decimal';
export { toDisplayDigits, toSignificantDigits, type Digits } from './digits';
export { localize, localizeAll, PLAIN_STYLE, styleOfLocale, type NumberStyle } from './number-style';

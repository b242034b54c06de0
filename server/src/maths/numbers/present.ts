/** A finished value in the form that was asked for, rounded as asked, and with its unit. */
import type { Tree } from '@/lib/calculator';
import { Decimal } from '@/lib/decimal';

import { areEqual, check, fractionOf, nearValue, requireFraction, shownDigits, workable } from '../exact';
import type { Demand, Form, Rounding } from '../question/phrases';
import { hasSign, join, literal, negate, numberTree, over, postfix, unsigned, write } from '../trees';
import { Unsolvable } from '../working';

export interface Presented {
  /** With its unit. */
  text: string;
  isRounded: boolean;
  /** What was done to the value, if anything was. */
  action?: string;
  /** What follows the value in that step: `= 35/100 = 7/20`, `≈ 3.8`. */
  working: string;
}

const HUNDRED = literal(100);
const MAX_PLACES = 30;
const ACTIONS: Record<Form, string> = {
  fraction: 'Write as a fraction',
  mixed: 'Write as a mixed number',
  decimal: 'As a decimal',
  percentage: 'Write as a percentage',
  scientific: 'Write with one digit before the point',
  exact: 'Simplify',
};

const tenTo = (power: number) => Decimal.from(10).pow(power);
const fromDigits = (text: string) => (text.startsWith('-') ? negate(literal(text.slice(1))) : literal(text));

/** The power of ten of the first digit. */
function exponentOf(value: Decimal): number {
  if (value.sign === 0) return 0;
  const size = value.abs();
  const guess = `${size.num}`.length - `${size.den}`.length;
  return size.compare(tenTo(guess)) < 0 ? guess - 1 : guess;
}

/** Keeps the zeros that show the accuracy, as in 2.50. */
function round(tree: Tree, rounding: Rounding): Tree {
  const value = nearValue(tree);
  const placesFor = (size: Decimal) =>
    'places' in rounding ? rounding.places : rounding.figures - 1 - exponentOf(size);
  const places = placesFor(value);
  if (Math.abs(places) > MAX_PLACES || ('figures' in rounding && rounding.figures < 1))
    throw new Unsolvable('no such rounding');
  const units = value.multiply(tenTo(places));
  // The digits of a value that is no fraction are themselves rounded, so they cannot settle a tie.
  if (units.add(Decimal.HALF).isWhole() && !fractionOf(tree)) throw new Unsolvable('too near a tie');
  const rounded = workable(units.round().divide(tenTo(places)));
  return fromDigits(rounded.toFixed(Math.max(0, placesFor(rounded))));
}

function nameRounding(rounding: Rounding): string {
  const counted = (count: number, noun: string) => `Round to ${count} ${noun}${count === 1 ? '' : 's'}`;
  if ('figures' in rounding) return counted(rounding.figures, 'significant figure');
  const { places } = rounding;
  if (places > 0) return counted(places, 'decimal place');
  return `Round to the nearest ${places === 0 ? 'whole number' : tenTo(-places)}`;
}

/** Every digit if they end, and else as the calculator would show it. */
function decimalTree(tree: Tree): Tree {
  const value = fractionOf(tree);
  const ending = value && numberTree(value, 'decimal');
  return ending && !hasSign(ending, '÷') ? ending : fromDigits(shownDigits(tree).text);
}

const relate = (value: Tree, shown: Tree) => `${areEqual(value, shown) ? '=' : '≈'} ${write(shown)}`;

/** `= 1.25` or `≈ 0.333333` */
export const asDecimal = (tree: Tree) => relate(tree, decimalTree(tree));

export function asMixedNumber(tree: Tree): Tree {
  const value = requireFraction(tree);
  const units = value.abs().floor();
  if (units.sign === 0 || value.isWhole()) return numberTree(value);
  const size = join(numberTree(units), '+', numberTree(value.abs().subtract(units)), 'mixed');
  return value.sign < 0 ? negate(size) : size;
}

export function asPercentage(tree: Tree, rounding?: Rounding): Tree {
  const hundredths = join(tree, '×', HUNDRED);
  return postfix(rounding ? round(hundredths, rounding) : decimalTree(hundredths), '%');
}

function asScientific(tree: Tree, rounding?: Rounding): Tree {
  if (rounding && 'places' in rounding) throw new Unsolvable('places of which number?');
  const exponent = exponentOf(nearValue(rounding ? round(tree, rounding) : tree));
  const power = join(literal(10), '^', numberTree(Decimal.from(exponent)));
  const digits = over(tree, power);
  return join(rounding ? round(over(round(tree, rounding), power), rounding) : decimalTree(digits), '×', power);
}

/** The forms that the value goes through, the last being the one asked for. */
function convert(value: Tree, form: Form | undefined, rounding: Rounding | undefined): [...Tree[], Tree] {
  if (form === 'percentage') {
    const scaled = hasSign(value, '%') ? [] : [join(value, '×', postfix(HUNDRED, '%'))];
    return [...scaled, asPercentage(value, rounding)];
  }
  if (form === 'scientific') return [asScientific(value, rounding)];
  if (rounding && form && form !== 'decimal') throw new Unsolvable('both rounded and exact');
  if (rounding) return [round(value, rounding)];
  if (form === 'decimal') return [decimalTree(value)];
  if (form === 'mixed') return [asMixedNumber(value)];
  if (form !== 'fraction') return [value];

  const fraction = requireFraction(value);
  const below = tenTo(write(unsigned(value)).split('.')[1]?.length ?? 0);
  const unreduced = over(numberTree(fraction.multiply(below)), numberTree(below));
  return below.equals(Decimal.ONE) ? [numberTree(fraction)] : [unreduced, numberTree(fraction)];
}

export function present(value: Tree, { form, rounding }: Pick<Demand, 'form' | 'rounding'>, unit: string): Presented {
  if (unit && (form === 'percentage' || form === 'scientific')) throw new Unsolvable('that form takes no unit');
  const isMoney = /[^°¢]/.test(unit);
  const cents =
    isMoney && (form ?? 'decimal') === 'decimal' && !fractionOf(value)?.isWhole() ? { places: 2 } : undefined;
  const stages = convert(value, form, rounding ?? cents);
  const last = stages.at(-1) as Tree;
  const mayRound = rounding ?? cents ?? ['decimal', 'percentage', 'scientific'].includes(form ?? '');
  if (!mayRound) check(value, last);

  const isRounded = !!mayRound && !areEqual(value, last);
  const digits = write(last);
  const text = isMoney ? digits.replace(/^−?/, (sign) => sign + unit) : digits + unit;
  const working = [...new Set(stages.map((stage) => relate(value, stage)))].join(' ');
  const roundedTo = rounding ?? (isRounded ? cents : undefined);
  const converted = digits === write(value) ? undefined : cents ? 'Write as money' : form && ACTIONS[form];
  return { text, isRounded, working, action: roundedTo ? nameRounding(roundedTo) : converted };
}

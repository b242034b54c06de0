import { CalcError } from './errors';

export const MAX_LENGTH = 2000;
export const MAX_NESTING = 100;
/** Every step is below 10^MAX_EXPONENT in size, and is zero or at least 10^−MAX_EXPONENT. */
export const MAX_EXPONENT = 10_000;
/** The first factorial that reaches 10^MAX_EXPONENT. */
export const FACTORIAL_LIMIT = 3249;

export const tooLong = () => new CalcError('too-long', MAX_LENGTH, 'over 2,000 characters');

/** The parts of a row, and how they are written on one line so that nothing stacked or raised is lost. */
export interface Token {
  kind: 'number' | 'letter' | 'operator' | 'open' | 'close' | 'postfix' | 'fraction' | 'root' | 'word' | 'stop';
  text: string;
}

const PLAIN = /^(\d+(\.\d+)?|[a-z]|√\(\d+\))$/;
const ONE_TERM = /^([\d.]*[a-z]?[²³]?|\d*√\(\d+\))$/;
const POWERS: Record<string, string> = { '2': '²', '3': '³' };

const bracket = (text: string, bare: RegExp) => (bare.test(text) ? text : `(${text})`);

export const endsOperand = (token: Token | undefined) =>
  !!token && !['operator', 'open', 'word', 'stop'].includes(token.kind);

export const power = (exponent: string): Token => ({
  kind: 'postfix',
  text: POWERS[exponent] ?? `^${bracket(exponent, PLAIN)}`,
});

export const fraction = (above: string, below: string): Token => ({
  kind: 'fraction',
  text: `${bracket(above, ONE_TERM)}/${bracket(below, PLAIN)}`,
});

export function root(inside: string, index = '2'): Token {
  const sign = { '2': '√', '3': '∛' }[index];
  return { kind: 'root', text: sign ? `${sign}(${inside})` : `((${inside})^(1/${bracket(index, PLAIN)}))` };
}

export function write(tokens: Token[]): string {
  const parts = tokens.map((token, index) => writeToken(token, tokens[index - 1], tokens[index + 1]));
  return parts.join('').replace(/ +/g, ' ').trim();
}

function writeToken({ kind, text }: Token, before: Token | undefined, after: Token | undefined): string {
  if (kind === 'stop') return `${text} `;
  if (kind === 'word') {
    const isClosedUp = after?.kind === 'close' || after?.kind === 'stop' || after?.kind === 'postfix';
    return `${before?.kind === 'open' ? '' : ' '}${text}${isClosedUp ? '' : ' '}`;
  }
  if (kind === 'operator') return (endsOperand(before) || text === '=') && !'/^'.includes(text) ? ` ${text} ` : text;
  if (kind !== 'fraction') return text;
  const isLoose = (other: Token | undefined) =>
    !other || /^[+−×=.,:]$/.test(other.text) || (other.kind === 'word' && !/^(sin|cos|tan|log|ln)$/.test(other.text));
  const isBare = (isLoose(before) || /^[([|]$/.test(before!.text)) && (isLoose(after) || after!.kind === 'close');
  return isBare ? text : `(${text})`;
}

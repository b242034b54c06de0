import { wordsAndFormulas } from '@/lib/solve/formulas';

test.each([
  'Subtract|3|from|both|sides:|2x = 8',
  'x = 1 + √(2)|or|x = 1 − √(2)',
  'Use|the|formula|with|a = 1,|b = −2|and|c = −1:|x = (2 ± √(8))/2',
  'Work|out|12 sin 40° ≈ 7.71',
  'Take|out|(x − 3)|from|the|left-hand|side.',
  'Add|2 1/2|to|£3.50',
])('%s', (pieces) => expect(wordsAndFormulas(pieces.replaceAll('|', ' '))).toEqual(pieces.split('|')));

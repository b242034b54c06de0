import { spawnSync } from 'node:child_process';

const run = (input, ...args) => spawnSync('npm', ['run', '-s', 'calc', '--', ...args], { input, encoding: 'utf8' });

test('calc writes one line for each line, and causes to standard error', () => {
  const { stdout, stderr, status } = run(
    '\ufeff1.234+0,5\r\n\r\n5÷0\r\nsin(π÷4)',
    '--angle',
    'rad',
    '--decimals',
    '3',
    '--locale',
    'de-DE',
  );
  expect(stdout).toBe('1234.5\nError\nError\n0.707\n');
  expect(stderr).toBe('Line 2: Cannot be read at position 1: a number is missing\nLine 3: Division by zero\n');
  expect(status).toBe(0);
});

test('calc names a bad option', () => {
  const { stdout, stderr, status } = run('1', '--decimals', '11');
  expect([stdout, status]).toEqual(['', 2]);
  expect(stderr).toContain('--decimals is a whole number from 0 to 10');
});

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
  expect(stderr).toBe('Line 2: There is no sum here.\nLine 3: Division by zero\n  5÷0\n   ^\n');
  expect(status).toBe(0);
});

test('calc --exact writes the form, or ≈ and the digits', () => {
  const { stdout } = run('√8\n1/3+1/4\n2+2\nln 2\nsin(1)²+cos(1)²−1\n10^30', '--exact');
  expect(stdout).toBe('2√(2)\n7/12\n4\n≈0.6931471806\n≈0\n1E30\n');
});

test('calc names a bad option', () => {
  const { stdout, stderr, status } = run('1', '--decimals', '11');
  expect([stdout, status]).toEqual(['', 2]);
  expect(stderr).toContain('--decimals is a whole number from 0 to 10');
});

import { checkCases } from '@/scripts/bench/check-cases';
import { readCaseFiles } from '@/scripts/bench/read-cases';

test.each(readCaseFiles())('every row of $name.tsv is right', (file) => {
  const { wrong, tooComplex } = checkCases(file);
  expect(file.cases.length).toBeGreaterThan(10);
  expect(wrong).toEqual([]);
  expect(tooComplex.slice(file.name === 'near-misses' ? Math.floor(file.cases.length / 10) : 0)).toEqual([]);
});

import { readFileSync } from 'node:fs';

test.each([
  [1, []],
  [
    5,
    [
      { id: 'unsent', status: 'failed', image: 'unsent.jpg', typedText: undefined },
      { id: 'solved', solution: { problemText: '2x = 8', steps: ['Divide by 2: x = 4'], answer: 'x = 4' } },
    ],
  ],
])('a database of format %i keeps its scans, and takes one with no photo', async (format, kept) => {
  jest.resetModules();
  jest.requireActual('../support/expo-sqlite').sqlite.file = readFileSync(`${__dirname}/../db/formats/${format}.db`);
  const { insertPendingScan, recoverScans } = jest.requireActual('@/db/scans');
  await insertPendingScan({ id: 'typed', typedText: '1 + 2', createdAt: '2099-01-01T00:00:00.000Z' });
  expect(await recoverScans()).toMatchObject([{ id: 'typed', typedText: '1 + 2', image: undefined }, ...kept]);
});

import { insertHistory, selectHistory } from '@/db/history';

test('history keeps the newest 1,000 entries whole, however fast they come', async () => {
  const entries = Array.from({ length: 1003 }, (_, i) => ({
    id: `entry-${i}`,
    expression: `${i}÷3`,
    result: { text: 'shown', rounded: true, value: { exact: `${i}/3` } },
    mode: 'standard',
    createdAt: '2027-01-06T09:00:00.000Z',
  }));
  await Promise.all(entries.map(insertHistory));
  expect(await selectHistory()).toEqual(entries.slice(3).reverse());
});

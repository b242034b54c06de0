import { insertHistory, selectHistory } from '@/db/history';

// Real SQL, through sql.js behind the part of expo-sqlite that the app calls.
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const db = new (await jest.requireActual('sql.js')()).Database();
    const getAllAsync = async (sql) =>
      db
        .exec(sql)
        .flatMap(({ columns, values }) =>
          values.map((row) => Object.fromEntries(columns.map((name, i) => [name, row[i]]))),
        );
    return {
      getAllAsync,
      getFirstAsync: async (sql) => (await getAllAsync(sql))[0],
      execAsync: async (sql) => db.exec(sql),
      runAsync: async (sql, ...values) => db.run(sql, values.flat()),
      async withTransactionAsync(job) {
        db.run('BEGIN');
        await job();
        db.run('COMMIT');
      },
    };
  },
}));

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

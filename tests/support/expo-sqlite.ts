/** Real SQL for tests: sql.js behind the part of expo-sqlite that the app calls. Jest maps the package here. */
import initSqlJs from 'sql.js';

/** Set `file` to open stored bytes, or `failure` to make every statement throw. `db` is the open database. */
export const sqlite = { file: undefined, failure: undefined, db: undefined };

export async function openDatabaseAsync() {
  const db = (sqlite.db = new (await initSqlJs()).Database(sqlite.file));
  const getAllAsync = async (sql, ...values) => {
    if (sqlite.failure) throw sqlite.failure;
    const statement = db.prepare(sql);
    try {
      statement.bind(values.length === 1 && values[0] && typeof values[0] === 'object' ? values[0] : values);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  };
  return {
    getAllAsync,
    getFirstAsync: async (...query) => (await getAllAsync(...query))[0] ?? null,
    async runAsync(...query) {
      await getAllAsync(...query);
      return { changes: db.getRowsModified() };
    },
    serializeAsync: async () => db.export(),
    async execAsync(sql) {
      if (sqlite.failure) throw sqlite.failure;
      db.exec(sql);
    },
    async withTransactionAsync(job) {
      db.run('BEGIN');
      try {
        await job();
        db.run('COMMIT');
      } catch (error) {
        db.run('ROLLBACK');
        throw error;
      }
    },
  };
}

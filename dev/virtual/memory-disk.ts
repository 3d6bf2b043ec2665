import initSqlJs from 'sql.js';
import type { SqlConnection, SqlValue } from '@/services/storage/database';

/** `unconfirmed` writes take effect, and still report a failure. */
type WriteMode = 'working' | 'failing' | 'unconfirmed';

/** Real SQLite in memory, which outlives the app that opens it. */
export async function createMemoryDisk() {
  const sqlite = new (await initSqlJs()).Database();
  let writeMode: WriteMode = 'working';
  let openConnection: SqlConnection | null = null;
  let inTransaction = false;

  function query<Row>(sql: string, values: SqlValue[] = []): Row[] {
    const statement = sqlite.prepare(sql, values);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  function write(sql: string, values: SqlValue[]) {
    if (writeMode !== 'failing') query(sql, values);
    if (writeMode !== 'working') throw new Error('database or disk is full');
  }

  function transact(step: 'BEGIN' | 'COMMIT' | 'ROLLBACK') {
    sqlite.exec(step);
    inTransaction = step === 'BEGIN';
  }

  function connect(): SqlConnection {
    /** Runs later, as on a phone. A killed app's calls never return. */
    async function later<Result>(call: () => Result): Promise<Result> {
      await Promise.resolve();
      return openConnection === connection
        ? call()
        : new Promise<never>(() => undefined);
    }

    const connection: SqlConnection = {
      execAsync: (sql) => later(() => void sqlite.exec(sql)),
      runAsync: (sql, values) => later(() => write(sql, values)),
      getAllAsync: <Row>(sql: string, values: SqlValue[]) =>
        later(() => query<Row>(sql, values)),
      closeAsync: () => later(loseConnection),
      async withTransactionAsync(task) {
        await later(() => transact('BEGIN'));
        try {
          await task();
          await later(() => transact('COMMIT'));
        } catch (error) {
          await later(() => transact('ROLLBACK'));
          throw error;
        }
      },
    };
    openConnection = connection;
    return connection;
  }

  function loseConnection() {
    openConnection = null;
    if (inTransaction) transact('ROLLBACK');
  }

  return {
    connect,
    loseConnection,
    query,
    setWriteMode: (mode: WriteMode) => void (writeMode = mode),
    /** sql.js reopens the database to export it, so call this last. */
    readBytes: () => sqlite.export(),
    free: () => sqlite.close(),
  };
}

import { Mutex } from 'async-mutex';
import { migrate } from './migrations';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's connection that we use. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, values: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

export interface Database {
  run: (sql: string, values?: SqlValue[]) => Promise<unknown>;
  all: <Row>(sql: string, values?: SqlValue[]) => Promise<Row[]>;
  /** Runs all the statements, or none. */
  transaction: (statements: Statement[]) => Promise<void>;
}

export type Statement = [sql: string, values: SqlValue[]];

const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA journal_size_limit = 4000000; -- Or the log stays as large as the largest delete.
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;

export async function openDatabase(
  connection: SqlConnection,
): Promise<Database> {
  try {
    await connection.execAsync(CONNECTION_SETTINGS);
    await migrate(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }

  // A transaction takes in any query that runs meanwhile, so all take turns.
  const turns = new Mutex();
  return {
    run: (sql, values = []) =>
      turns.runExclusive(() => connection.runAsync(sql, values)),
    all: (sql, values = []) =>
      turns.runExclusive(() => connection.getAllAsync(sql, values)),
    transaction: (statements) =>
      turns.runExclusive(() =>
        connection.withTransactionAsync(async () => {
          for (const [sql, values] of statements) {
            await connection.runAsync(sql, values);
          }
        }),
      ),
  };
}

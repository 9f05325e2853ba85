import { attempt, noop } from 'es-toolkit';
import { type IDBPDatabase, type IDBPObjectStore, openDB } from 'idb';
import type { KeyValueStore } from '../../src/services/KeyValueStore';

/** The name that AsyncStorage gave it, which stored data still has. */
const TABLE = 'entries';

type Table<Mode extends IDBTransactionMode> = IDBPObjectStore<
  unknown,
  [typeof TABLE],
  typeof TABLE,
  Mode
>;

async function transact<Mode extends IDBTransactionMode, T>(
  database: IDBPDatabase,
  mode: Mode,
  work: (table: Table<Mode>) => Promise<T>,
): Promise<T> {
  const transaction = database.transaction(TABLE, mode);
  try {
    const [result] = await Promise.all([work(transaction.store), transaction.done]);
    return result;
  } catch (error) {
    // A request that throws as it is made would leave the others to commit.
    attempt(() => transaction.abort());
    throw error;
  }
}

/**
 * A store in IndexedDB. A browser may close a connection at any time, which AsyncStorage's web build
 * never gets over. Here a call that fails is made once more, on a new connection.
 */
export function openDatabase(name: string): KeyValueStore {
  let connection: Promise<IDBPDatabase> | undefined;
  let hasOpened = false;
  let wasErased = false;

  async function connect(): Promise<IDBPDatabase> {
    const database: IDBPDatabase = await openDB(name, 1, {
      upgrade(created) {
        created.createObjectStore(TABLE);
        wasErased = hasOpened;
      },
      blocking: () => database.close(),
    });
    hasOpened = true;
    return database;
  }

  async function run<T>(call: (database: IDBPDatabase) => Promise<T>): Promise<T> {
    const tried = (connection ??= connect());
    try {
      return await call(await tried);
    } catch {
      if (connection === tried) {
        tried.then(database => database.close(), noop);
        connection = connect();
      }
      return call(await connection);
    }
  }

  return {
    getAllKeys: () => run(database => database.getAllKeys(TABLE) as Promise<string[]>),

    getMany: keys =>
      run(database =>
        transact(database, 'readonly', async table => {
          const entries = keys.map(async key => [key, (await table.get(key)) ?? null]);
          return Object.fromEntries(await Promise.all(entries));
        }),
      ),

    async setMany(entries) {
      await run(database =>
        transact(database, 'readwrite', table =>
          Promise.all(Object.entries(entries).map(async ([key, text]) => table.put(text, key))),
        ),
      );
      if (!wasErased) return;
      // A caller that writes only what has changed must learn that the rest is gone.
      wasErased = false;
      throw new Error('The browser erased the database');
    },

    async removeMany(keys) {
      await run(database =>
        transact(database, 'readwrite', table =>
          Promise.all(keys.map(async key => table.delete(key))),
        ),
      );
    },
  };
}

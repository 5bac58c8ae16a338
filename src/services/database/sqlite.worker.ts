import initSqlite from '@sqlite.org/sqlite-wasm';
import { errorText } from '../../core/errors';
import { DATABASE_FILE } from './sql';
import type { SqliteReply, SqliteRequest } from './sqlite-messages';

const opening = initSqlite().then(async sqlite => {
  const pool = await sqlite.installOpfsSAHPoolVfs({ name: 'travel' });
  return new pool.OpfsSAHPoolDb(`/${DATABASE_FILE}`);
});

async function answer(request: SqliteRequest): Promise<unknown[]> {
  const database = await opening;
  if ('query' in request) {
    return database.selectObjects(request.query.sql, request.query.params);
  }
  database.exec('BEGIN');
  try {
    for (const { sql, params } of request.batch) {
      // A prepared statement ignores any after the first, as on the phone.
      const statement = database.prepare(sql);
      try {
        (params?.length ? statement.bind(params) : statement).step();
      } finally {
        statement.finalize();
      }
    }
    database.exec('COMMIT');
    return [];
  } catch (error) {
    try {
      database.exec('ROLLBACK');
    } catch {
      // A full disk has rolled back already, and is the error to report.
    }
    throw error;
  }
}

self.onmessage = async ({ data, ports }: MessageEvent<SqliteRequest>) => {
  const reply: SqliteReply = await answer(data).then(
    rows => ({ rows }),
    error => ({ error: errorText(error) }),
  );
  ports[0].postMessage(reply);
};

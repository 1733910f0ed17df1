import path from 'node:path';
import { requireServerPackage } from './files';

/** Runs `statement` in the server's database, to move a time that the API cannot set. */
export function runStatement(stack, statement, ...parameters) {
  const Sqlite = requireServerPackage('better-sqlite3');
  const database = new Sqlite(path.join(stack.server.dataDirectory, 'kingpost.db'));
  database.prepare(statement).run(...parameters);
  database.close();
}

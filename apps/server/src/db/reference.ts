import Sqlite from 'better-sqlite3';
import { OperatorError } from '../operator-error.ts';

/** Opens one of the files that set-up extracts. */
export function openReference(path: string, subject: string): Sqlite.Database {
  let db: Sqlite.Database;
  try {
    db = new Sqlite(path, { readonly: true });
  } catch {
    throw new OperatorError(`The ${subject} data is missing from ${path}. Run "npm run setup".`);
  }
  // Nothing writes to the file, so one lock can serve every query.
  db.pragma('locking_mode = exclusive');
  return db;
}

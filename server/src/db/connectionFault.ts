import pg from 'pg';
import { StartError } from '../startError';

export const UNKNOWN_DATABASE = '3D000';

/** Turns a failure to connect into one line that says what to do. It never repeats the password. */
export function explainConnectionFault(error: unknown, url: string): StartError {
  const { host, port, user, database } = new pg.Client(url);
  const remedies: Record<string, string> = {
    '28000': `PostgreSQL does not accept the role "${user}". On Debian, run: sudo -u postgres createuser --createdb ${user}`,
    '28P01': `PostgreSQL refused the password of "${user}". Correct it in DATABASE_URL.`,
    '42501': `The role "${user}" may not create or use this database. As a superuser, run: ALTER ROLE "${user}" CREATEDB`,
    [UNKNOWN_DATABASE]: `The database "${database}" does not exist. Run: createdb ${database}`,
  };
  const remedy = error instanceof pg.DatabaseError ? remedies[error.code ?? ''] : undefined;
  return new StartError(
    remedy ?? `Cannot reach PostgreSQL at ${host}:${port}. Start it, or set DATABASE_URL to its address.`,
    { cause: error },
  );
}

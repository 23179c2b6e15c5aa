import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { config as loadDotEnv } from 'dotenv';
import pg from 'pg';
import { fromRoot } from './paths';
import { SetupError } from './setup-error';

loadDotEnv({ path: fromRoot('.env'), quiet: true });

/** Linux packages let the current user in by this socket, and ask for a password over TCP. */
const SOCKET_FOLDER = '/var/run/postgresql';
const EXAMPLE = 'DATABASE_URL=postgres://user:password@localhost:5432/goodcheck';

/** `DATABASE_URL`, or the local server as the current user. */
function serverUrl(): URL {
  const socket = existsSync(`${SOCKET_FOLDER}/.s.PGSQL.5432`) ? `?host=${SOCKET_FOLDER}` : '';
  const url =
    process.env.DATABASE_URL?.trim() ||
    `postgres://${encodeURIComponent(userInfo().username)}@localhost/goodcheck${socket}`;
  if (!/^postgres(ql)?:/.test(url) || !URL.canParse(url))
    throw new SetupError(`DATABASE_URL is not a PostgreSQL address. Write it like ${EXAMPLE}.`);
  return new URL(url);
}

function urlOf(database: string): string {
  const url = serverUrl();
  url.pathname = `/${database}`;
  return url.href;
}

function explain({ code, message }: pg.DatabaseError): string {
  const { username, host } = serverUrl();
  if (code === '42501') {
    return `PostgreSQL's role "${username}" may not create databases. Run: sudo -u postgres psql -c 'alter role "${username}" createdb'`;
  }
  if (code === '28000') {
    return `PostgreSQL refuses the role "${username}". Run \`sudo -u postgres createuser --createdb ${username}\`, or put ${EXAMPLE} in .env.`;
  }
  if (/password/.test(message)) {
    return `PostgreSQL wants the right password for "${username}". Put ${EXAMPLE} in .env.`;
  }
  return `PostgreSQL is not reachable at ${host} (${message || String(code)}). Start it, or put ${EXAMPLE} in .env.`;
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: urlOf('postgres'),
    connectionTimeoutMillis: 20_000,
  });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    const duplicateDatabase = (error as pg.DatabaseError).code === '42P04';
    if (!duplicateDatabase) throw new SetupError(explain(error as pg.DatabaseError));
  } finally {
    await client.end();
  }
}

export interface OwnDatabase {
  url: string;
  drop: () => Promise<void>;
}

/**
 * Makes a database beside the one in `DATABASE_URL`, named after it with a suffix, unless it is
 * there already. The named one itself is never touched, since it may hold real data.
 */
export async function createDatabase(
  suffix = `test_${randomBytes(6).toString('hex')}`,
): Promise<OwnDatabase> {
  const name = `${serverUrl().pathname.slice(1, 40) || 'goodcheck'}_${suffix}`;
  await administer(
    `create database ${pg.escapeIdentifier(name)} template template0 encoding 'utf8'`,
  );
  return { url: urlOf(name), drop: () => administer(`drop database ${pg.escapeIdentifier(name)}`) };
}

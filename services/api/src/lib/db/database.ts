import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

/** Runs SQL, inside a transaction or not. Timestamps come back as ISO strings. */
export interface Sql {
  rows: <Row extends object>(text: string, values?: unknown[]) => Promise<Row[]>;
  /** For a statement that always gives a row. */
  one: <Row extends object>(text: string, values?: unknown[]) => Promise<Row>;
}

export interface Database extends Sql {
  transaction: <T>(work: (tx: Sql) => Promise<T>) => Promise<T>;
  close: () => Promise<void>;
}

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());

function sqlOn(client: pg.Pool | pg.PoolClient): Sql {
  const rows = async <Row extends object>(text: string, values?: unknown[]) =>
    (await client.query<Row>(text, values)).rows;
  return {
    rows,
    async one<Row extends object>(text: string, values?: unknown[]) {
      const [row] = await rows<Row>(text, values);
      if (!row) throw new Error(`No row from: ${text}`);
      return row;
    },
  };
}

export function openDatabase(url: string, log: Pick<FastifyBaseLogger, 'warn'>): Database {
  const pool = new pg.Pool({
    connectionString: url,
    types,
    connectionTimeoutMillis: 10_000,
    // Else connections that died without a word would fill the pool for good.
    query_timeout: 20_000,
  });
  // A connection that dies emits an error, which would otherwise end the process.
  pool.on('connect', (client) =>
    client.on('error', ({ message }) => log.warn(`PostgreSQL: ${message}`)),
  );
  pool.on('error', () => undefined);

  return {
    ...sqlOn(pool),
    async transaction(work) {
      const client = await pool.connect();
      let broken = false;
      try {
        await client.query('begin');
        const result = await work(sqlOn(client));
        await client.query('commit');
        return result;
      } catch (error) {
        await client.query('rollback').catch(() => (broken = true));
        throw error;
      } finally {
        client.release(broken);
      }
    },
    close: () => pool.end(),
  };
}

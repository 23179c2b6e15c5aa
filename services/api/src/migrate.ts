import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

/** Brings the database up to date, or `count` steps on. Servers that start together take turns. */
export async function migrate(databaseUrl: string, count = Infinity): Promise<void> {
  await runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../db/migrations', import.meta.url)),
    direction: 'up',
    count,
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: () => undefined,
  });
}

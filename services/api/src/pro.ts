import { email } from '@goodcheck/contracts/accounts';
import { DAY } from '@goodcheck/rules/clock';
import { planAt, planEndsAt } from '@goodcheck/rules/plans';
import { config as loadDotEnv } from 'dotenv';
import { z } from 'zod';
import { openDatabase } from './lib/db/database';
import { setGrant } from './lib/plans/grants';

const usage = `Usage, with DATABASE_URL set:
  npm run pro -- grant EMAIL DAYS   Give an account Pro for 1 to 36500 days
  npm run pro -- end EMAIL          End that grant`;

const command = z.union([
  z.tuple([z.literal('grant'), email, z.coerce.number().int().min(1).max(36_500)]),
  z.tuple([z.literal('end'), email]),
]);

loadDotEnv({ quiet: true });
const { data } = command.safeParse(process.argv.slice(2));
if (!data || !process.env.DATABASE_URL) {
  console.error(usage);
  process.exit(2);
}

const [, address, days] = data;
const db = openDatabase(process.env.DATABASE_URL, console);
try {
  const now = Date.now();
  const entitlement = await setGrant(db, address, days ? new Date(now + days * DAY) : null);
  const end = planEndsAt(entitlement, now);
  const until = end === null ? '' : ` until ${new Date(end).toISOString()}`;
  console.log(`${address} is on the ${planAt(entitlement, now)} plan${until}.`);
} catch (error) {
  const { message, code = '' } = error as NodeJS.ErrnoException;
  console.error(`Nothing was changed. ${message || code}`);
  process.exitCode = 1;
}
await db.close();

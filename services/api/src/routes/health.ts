import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@goodcheck/contracts/refusals';
import type { Router } from '../plugins/router';

const ANSWER_MS = 2000;

async function requireAnswer(service: string, asking: Promise<unknown>): Promise<void> {
  const answering = asking.then(
    () => true,
    () => false,
  );
  if (!(await Promise.race([answering, sleep(ANSWER_MS, false, { ref: false })])))
    throw new Refusal('unreachable', `${service} is not answering.`);
}

export function healthRoutes({ app, ctx }: Router): void {
  const probe = { logLevel: 'warn', config: { rateLimit: false } } as const;
  app.get('/health/live', probe, () => ({ status: 'live' }));
  app.get('/health/ready', probe, async () => {
    await Promise.all([
      requireAnswer('PostgreSQL', ctx.db.rows('select from hubs limit 1')),
      requireAnswer('Redis', ctx.bus.check()),
    ]);
    return { status: 'ready' };
  });
}

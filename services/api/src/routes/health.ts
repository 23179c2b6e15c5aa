import type { Router } from '../plugins/router';

export function healthRoutes({ app, ctx }: Router): void {
  const quiet = { logLevel: 'warn' } as const;
  app.get('/health/live', quiet, () => ({ status: 'live' }));
  app.get('/health/ready', quiet, async () => {
    await ctx.db.rows('select 1');
    return { status: 'ready' };
  });
}

import Fastify, { type FastifyInstance } from 'fastify';
import type { Context, Services } from './context';
import { createMemoryBus } from './lib/bus/memory-bus';
import { openRedisBus } from './lib/bus/redis-bus';
import { openDatabase } from './lib/db/database';
import { startUpkeep } from './lib/upkeep/upkeep';
import { loggerOptions } from './plugins/logging';
import { createMetrics, serveMetrics } from './plugins/metrics';
import { publishOpenApi } from './plugins/openapi';
import { protect } from './plugins/protection';
import { sendRefusal } from './plugins/refusals';
import { createRouter } from './plugins/router';
import { serveWebApp } from './plugins/web-app';
import { serveRealtime } from './realtime/serve-realtime';
import { accountRoutes } from './routes/accounts';
import { appLinkRoutes } from './routes/app-links';
import { callRoutes } from './routes/calls';
import { healthRoutes } from './routes/health';
import { hubRoutes } from './routes/hubs';
import { inviteRoutes } from './routes/invites';
import { kioskRoutes } from './routes/kiosks';
import { mediaRoutes } from './routes/media';
import { messageRoutes } from './routes/messages';
import { planRoutes } from './routes/plans';
import { passkeyRoutes } from './routes/passkeys';
import { radarRoutes, weatherRoutes } from './routes/weather';
import type { Settings } from './settings';

const JSON_BODY_BYTES = 256 * 1024;

export async function assembleApp(
  settings: Settings,
  services: Services,
): Promise<{ app: FastifyInstance; ctx: Context }> {
  const app = Fastify({
    logger: loggerOptions(settings),
    trustProxy: settings.TRUST_PROXY,
    bodyLimit: JSON_BODY_BYTES,
    routerOptions: { maxParamLength: 3000 },
    frameworkErrors: sendRefusal,
  });
  const db = openDatabase(settings.DATABASE_URL, app.log);
  const bus = settings.REDIS_URL
    ? await openRedisBus(settings.REDIS_URL, services.clock, app.log)
    : createMemoryBus();
  const metrics = createMetrics();
  const ctx: Context = { ...services, settings, db, bus, metrics, log: app.log };
  const stopUpkeep = startUpkeep(ctx);
  // Close hooks run in reverse, so what is added below can still use these while it stops.
  app.addHook('onClose', async () => {
    await stopUpkeep();
    await Promise.all([bus.close(), db.close()]);
  });

  app.setErrorHandler(sendRefusal);
  serveMetrics(app, settings, metrics);
  await protect(app, ctx);
  await publishOpenApi(app);
  await serveRealtime(app, ctx);

  const router = createRouter(app, ctx);
  healthRoutes(router);
  accountRoutes(router);
  passkeyRoutes(router);
  appLinkRoutes(router);
  hubRoutes(router);
  inviteRoutes(router);
  kioskRoutes(router);
  planRoutes(router);
  messageRoutes(router);
  mediaRoutes(router);
  callRoutes(router);
  weatherRoutes(router);
  radarRoutes(router);

  await serveWebApp(app, services.webRoot);
  return { app, ctx };
}

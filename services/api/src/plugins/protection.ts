import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { connectRedis } from '../lib/bus/redis';

/** For each IP address. A venue puts hundreds of people behind one. */
const REQUESTS_PER_MINUTE = 20_000;

export async function protect(app: FastifyInstance, { settings }: Context): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        connectSrc: ["'self'", 'blob:', 'data:'],
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
  });
  await app.register(cors, {
    origin: settings.PUBLIC_URL,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 7200,
  });

  // Requests do not wait for an absent Redis. Guesses at codes are limited in PostgreSQL.
  const redis = settings.REDIS_URL
    ? await connectRedis(settings.REDIS_URL, app.log, {
        enableOfflineQueue: false,
        commandTimeout: 500,
      })
    : undefined;
  app.addHook('onClose', () => redis?.disconnect());
  await app.register(rateLimit, {
    max: REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    redis,
    nameSpace: 'goodcheck:requests:',
    skipOnError: true,
  });
}

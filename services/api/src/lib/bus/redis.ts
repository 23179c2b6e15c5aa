import type { FastifyBaseLogger } from 'fastify';
import { Redis, type RedisOptions } from 'ioredis';

const ANSWER_MS = 4000;
const RETRY_MS = 500;

/** Fails if Redis cannot be reached now. Later, the connection mends itself. */
export async function connectRedis(
  url: string,
  log: FastifyBaseLogger,
  options: Pick<RedisOptions, 'autoResubscribe' | 'commandTimeout' | 'enableOfflineQueue'> = {},
): Promise<Redis> {
  const redis = new Redis(url, {
    lazyConnect: true,
    socketTimeout: ANSWER_MS,
    commandTimeout: 2 * ANSWER_MS,
    retryStrategy: () => RETRY_MS,
    ...options,
  });
  let fault: string | undefined;
  redis.on('ready', () => (fault = undefined));
  redis.on('error', ({ message }: Error) => {
    if (message !== fault) log.warn(`Redis: ${message}`);
    fault = message;
  });
  try {
    await redis.connect();
  } catch {
    redis.disconnect();
    throw new Error(`Redis at REDIS_URL cannot be used. ${fault ?? ''}`);
  }
  return redis;
}

import type { FastifyServerOptions } from 'fastify';
import type { Settings } from '../settings';

/**
 * Logs name the route, never the address asked for, which may hold an invite code or a search.
 * Errors lose their extra fields, where PostgreSQL quotes a row's values.
 */
export const loggerOptions = ({ LOG_LEVEL }: Settings): FastifyServerOptions['logger'] => ({
  level: LOG_LEVEL,
  serializers: {
    req: ({ method, routeOptions }) => ({ method, route: routeOptions.url }),
    err: ({ name, message, code, stack = '' }) => ({ type: name, message, code, stack }),
  },
});

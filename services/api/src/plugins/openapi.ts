import swagger from '@fastify/swagger';
import { API_PREFIX } from '@goodcheck/contracts/endpoint';
import { clientEvent, serverEvent } from '@goodcheck/contracts/realtime';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const describe = (events: z.ZodType): object => z.toJSONSchema(events, { io: 'input' });

/** Publishes each route that is added after it, and the socket's events. */
export async function publishOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Goodcheck', version: '1' },
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
        schemas: { ClientEvent: describe(clientEvent), ServerEvent: describe(serverEvent) },
      },
    },
    transform: jsonSchemaTransform,
  });
  app.get(`${API_PREFIX}/openapi.json`, { schema: { hide: true } }, () => app.swagger());
}

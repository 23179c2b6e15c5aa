import fastifyStatic from '@fastify/static';
import { API_PREFIX } from '@goodcheck/contracts/endpoint';
import { Refusal } from '@goodcheck/contracts/refusals';
import type { FastifyInstance } from 'fastify';

const hashedName = /[.-][0-9a-f]{32}[.@]/;

/** Serves the web app's files, and its page for any other address that a browser opens. */
export async function serveWebApp(app: FastifyInstance, root: string | undefined): Promise<void> {
  if (root) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, path) {
        reply.header(
          'cache-control',
          hashedName.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }
  app.setNotFoundHandler(({ method, url, headers }, reply) => {
    const isPage =
      method === 'GET' &&
      !url.startsWith(`${API_PREFIX}/`) &&
      headers.accept?.includes('text/html');
    if (!root || !isPage) throw new Refusal('not_found', 'There is no such route.');
    return reply.sendFile('index.html');
  });
}

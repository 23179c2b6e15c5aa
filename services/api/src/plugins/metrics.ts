import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { Settings } from '../settings';

/** Totals only: no label names a person, a hub or an address. */
export function createMetrics() {
  const registry = new Registry();
  const named = (name: string, help: string) => ({
    name: `goodcheck_${name}`,
    help,
    registers: [registry],
  });
  return {
    registry,
    requests: new Histogram({
      ...named('request_seconds', 'Time to answer an HTTP request'),
      labelNames: ['method', 'route', 'status'],
      buckets: [0.005, 0.025, 0.1, 0.5, 2.5],
    }),
    sockets: new Gauge(named('sockets', 'Open sockets')),
    hubs: new Gauge(named('hubs', 'Hubs with a device on this server')),
    engaged: new Gauge(named('engaged_devices', 'Devices that are talking or being sent speech')),
    busy: new Gauge(named('busy', '1 while this server asks for 20 ms packets')),
    framesSent: new Counter(named('frames_sent_total', 'Frames sent to listeners')),
    framesLate: new Counter(named('frames_late_total', 'Frames that came too late to pass on')),
    framesSkipped: new Counter(
      named('frames_skipped_total', 'Frames kept from a listener who was behind'),
    ),
  };
}

export type Metrics = ReturnType<typeof createMetrics>;

/** Serves Prometheus on a port of its own, if the settings give one. */
export function serveMetrics(
  app: FastifyInstance,
  settings: Settings,
  { registry, requests }: Metrics,
): void {
  const { METRICS_HOST: host, METRICS_PORT: port } = settings;
  if (port === undefined) return;

  collectDefaultMetrics({ register: registry });
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    requests.observe(
      { method, route: routeOptions.url ?? '', status: statusCode },
      elapsedTime / 1000,
    );
    done();
  });

  const side = Fastify();
  side.get('/metrics', async (_, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  app.addHook('onReady', async () => {
    await side.listen({ host, port });
  });
  app.addHook('preClose', () => side.close());
}

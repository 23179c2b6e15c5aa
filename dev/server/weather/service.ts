import type { Clock } from '@goodcheck/rules/clock';
import { radarRegionOf } from '@goodcheck/rules/weather';
import Fastify, { type FastifyReply, type FastifyRequest } from 'fastify';
import { featureAt, type Properties } from './bulletins';
import { capabilitiesAt, drawStorms } from './radar-pictures';

type Request = FastifyRequest<{ Querystring: Record<string, string | undefined> }>;

/** The weather service and its radar server, speaking their own HTTP on a loopback port. */
export interface WeatherService {
  /** The settings that point a server at it. */
  env: { NWS_URL: string; RADAR_URL: string };
  /** What is active, at every covered point. */
  active: Properties[];
  /** While set, it sees each request first, and answers in the service's place by returning `reply`. */
  fault?: (reply: FastifyReply, request: Request) => FastifyReply | undefined;
  requests: Request[];
  close: () => Promise<void>;
}

function problem(reply: FastifyReply, status: number, name: string, detail: string) {
  const body = { type: `https://api.weather.gov/problems/${name}`, status, detail };
  return reply.status(status).type('application/problem+json').send(body);
}

export const outage = (reply: FastifyReply): FastifyReply =>
  problem(reply, 500, 'UnexpectedProblem', 'An unexpected problem has occurred.');

export async function openWeatherService(clock: Clock): Promise<WeatherService> {
  const app = Fastify({ forceCloseConnections: true });
  const started = clock.now();

  app.addHook('onRequest', (request: Request, reply, done) => {
    service.requests.push(request);
    if (!request.headers['user-agent']) void reply.status(403).send('Access Denied');
    else if (!service.fault?.(reply, request)) done();
  });

  app.get('/alerts/active', ({ query: { point = '', ...others } }: Request, reply) => {
    const refuse = (detail: string) => problem(reply, 400, 'InvalidParameter', detail);
    if (Object.keys(others).length > 0 || /\.\d{5}/.test(point)) return refuse('Bad query');
    const [lat = NaN, lon = NaN] = point.split(',').map(Number);
    if (!radarRegionOf({ lat, lon })) return refuse('Parameter "point" is invalid: out of bounds');
    const features = service.active.map((properties) => featureAt({ lat, lon }, properties));
    return reply.type('application/geo+json').send({ type: 'FeatureCollection', features });
  });

  app.get('/geoserver/:region/:layer/ows', async ({ query }: Request, reply) => {
    if (query.request === 'GetCapabilities')
      return reply.type('text/xml').send(capabilitiesAt(clock.now()));
    const picture = await drawStorms(Number(query.width), Date.parse(query.time ?? '') - started);
    return reply.type('image/png').send(picture);
  });

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const service: WeatherService = {
    env: { NWS_URL: url, RADAR_URL: `${url}/geoserver` },
    active: [],
    requests: [],
    close: () => app.close(),
  };
  return service;
}

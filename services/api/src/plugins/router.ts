import { API_PREFIX, type Endpoint, type Output, type Parsed } from '@goodcheck/contracts/endpoint';
import { refusalBody } from '@goodcheck/contracts/refusals';
import type {
  FastifyInstance,
  FastifyRequest,
  onRequestHookHandler,
  RouteShorthandOptions,
} from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Caller, Context } from '../context';
import { identify } from '../lib/accounts/sessions';

type Request<E extends Endpoint> = Parsed<E> & { ip: string } & (E extends { open: true }
    ? unknown
    : { caller: Caller });
/** A handler whose endpoint answers `done` returns nothing. */
type Answer<E extends Endpoint> =
  Output<E> extends Record<string, never> ? Promise<void> : Promise<Output<E>>;

export interface Router {
  app: FastifyInstance;
  ctx: Context;
  /** Serves an endpoint of the contracts: session check, validation, and typed answer. */
  serve: <E extends Endpoint>(
    endpoint: E,
    handle: (request: Request<E>) => Answer<E>,
    options?: RouteShorthandOptions,
  ) => void;
}

/** Many clients name a content type on every request. With no body, it describes nothing. */
const allowNoBody: onRequestHookHandler = ({ raw: { headers } }, _, done) => {
  const { 'content-length': length = '0', 'transfer-encoding': chunked } = headers;
  if (length === '0' && !chunked) delete headers['content-type'];
  done();
};

/** A browser's own cache outlives a sign-out, and the app has no way to empty it. */
const forbidCaching: onRequestHookHandler = (_, reply, done) => {
  void reply.header('cache-control', 'no-store');
  done();
};

export function createRouter(app: FastifyInstance, ctx: Context): Router {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.decorateRequest('caller', null);
  app.addHook('onRequest', allowNoBody);

  const authenticate = async (request: FastifyRequest) => {
    const token = request.headers.authorization?.replace(/^bearer +/i, '') ?? '';
    request.setDecorator('caller', await identify(ctx, token));
  };

  function serve<E extends Endpoint>(
    endpoint: E,
    handle: (request: Request<E>) => Promise<unknown>,
    options?: RouteShorthandOptions,
  ) {
    const { method, path, open, query, response, ...described }: Endpoint = endpoint;
    app.route({
      ...options,
      method,
      url: API_PREFIX + path,
      schema: {
        ...described,
        ...options?.schema,
        ...(query && { querystring: query }),
        security: open ? [] : [{ session: [] }],
        response: { 200: response, default: refusalBody },
      },
      onRequest: open ? [forbidCaching] : [forbidCaching, authenticate],
      async handler(request) {
        const { params, query, body, ip } = request;
        const caller = request.getDecorator<Caller | null>('caller');
        return (await handle({ params, query, body, ip, caller } as unknown as Request<E>)) ?? {};
      },
    });
  }

  return { app, ctx, serve };
}

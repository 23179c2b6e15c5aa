import { z } from 'zod';

export const API_PREFIX = '/v1';

/** One REST route, described once for the server, the client and the OpenAPI document. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below {@link API_PREFIX}, with `:name` for each of `params`. */
  path: string;
  summary: string;
  /** Needs no session. */
  open?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
}

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type Input<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };
/** What a handler receives, after validation. */
export type Parsed<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };
export type Output<E extends Endpoint> = z.output<E['response']>;

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

export const listOf = <T extends z.ZodType>(item: T) =>
  z.object({ items: z.array(item), next: z.string().optional() });

/** The answer of a write that has nothing to report. */
export const done = z.object({});

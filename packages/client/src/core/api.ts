import { API_PREFIX, type Endpoint, type Input, type Output } from '@goodcheck/contracts/endpoint';
import { Refusal, refusalBody } from '@goodcheck/contracts/refusals';
import axios, { type AxiosError, type AxiosInstance } from 'axios';

const TIMEOUT_MS = 15_000;

/** An endpoint's input, left out when it takes none. */
export type InputArgs<E extends Endpoint> = keyof Input<E> extends never ? [] : [input: Input<E>];

export interface Api {
  /** Rejects only with a {@link Refusal}; its code is `unreachable` when our server gave no answer. */
  call: <E extends Endpoint>(endpoint: E, ...input: InputArgs<E>) => Promise<Output<E>>;
  /** For bodies that are not JSON. It signs and rejects as `call` does. */
  http: AxiosInstance;
}

interface AnyInput {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

export function createApi(
  serverUrl: string,
  auth?: { token: string; onRejected?: () => void },
): Api {
  const http = axios.create({
    baseURL: serverUrl + API_PREFIX,
    timeout: TIMEOUT_MS,
    headers: auth && { Authorization: `Bearer ${auth.token}` },
  });

  http.interceptors.response.use(undefined, (error: AxiosError) => {
    const { data } = refusalBody.safeParse(error.response?.data);
    if (data?.code === 'signed_out') auth?.onRejected?.();
    throw data ? new Refusal(data.code, data.message, data.field) : new Refusal('unreachable');
  });

  async function call<E extends Endpoint>({ method, path }: E, ...[input]: InputArgs<E>) {
    const { params, query, body } = (input ?? {}) as AnyInput;
    const url = path.replace(/:(\w+)/g, (_, key: string) =>
      encodeURIComponent(params?.[key] ?? ''),
    );
    const data = method === 'GET' ? undefined : (body ?? {});
    const response = await http.request<Output<E>>({ method, url, params: query, data });
    // A captive portal answers 200 with its own page.
    if (typeof response.data !== 'object') throw new Refusal('unreachable');
    return response.data;
  }

  return { call, http };
}

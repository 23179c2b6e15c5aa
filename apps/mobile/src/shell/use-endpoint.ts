import type { InputArgs } from '@goodcheck/client/core/api';
import { getMe, type User } from '@goodcheck/contracts/accounts';
import type { Endpoint, Output } from '@goodcheck/contracts/endpoint';
import { useQuery, useSuspenseQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStation } from './context';

/** Reads an endpoint. What it last said stays on screen while the server is away. */
export function useEndpoint<E extends Endpoint>(
  endpoint: E,
  ...input: InputArgs<E>
): UseQueryResult<Output<E>> {
  return useQuery<Output<E>>(useStation().queries.of(endpoint, ...input));
}

/** The signed-in user. A station starts with it in its cache, so this never waits. */
export function useMe(): User {
  return useSuspenseQuery(useStation().queries.of(getMe)).data;
}

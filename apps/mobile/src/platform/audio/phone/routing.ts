import type { Route, RouteState } from '../port';

export const NO_ROUTES: RouteState = { routes: [], current: undefined };

export const isHeadset = (route: Route | undefined): boolean =>
  route !== undefined && route.kind !== 'speaker' && route.kind !== 'earpiece';

/** A headset that has just come is taken. Otherwise the choice stands for as long as it can. */
export function followRoutes(before: RouteState, routes: Route[]): RouteState {
  const headsets = routes.filter(isHeadset);
  const current =
    headsets.find(({ id }) => !before.routes.some((known) => known.id === id)) ??
    routes.find(({ id }) => id === before.current?.id) ??
    headsets[0] ??
    routes.find(({ kind }) => kind === 'speaker');
  return { routes, current };
}

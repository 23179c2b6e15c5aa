import type { CallKind } from '@goodcheck/contracts/calls';
import type { Cancel } from '@goodcheck/rules/clock';
import { isHeadset } from '../audio/phone/routing';
import type { AudioRoutes, Route } from '../audio/port';
import type { Proximity } from '../handset/port';

/** Where a call is heard by its user alone. A tablet may have no such route. */
export const privateRoute = (routes: Route[]): Route | undefined =>
  routes.find(isHeadset) ?? routes.find(({ kind }) => kind === 'earpiece');

/**
 * Keeps a call off the loudspeaker unless it is wanted there, and a cheek off the screen. Afterwards
 * it gives the radio its route back.
 */
export function routeCall(
  { state, choose }: AudioRoutes,
  proximity: Proximity | null,
  kind: CallKind,
): Cancel {
  const { current: radioRoute } = state.getState();

  function goPrivate() {
    const route = privateRoute(state.getState().routes);
    if (route) choose(route);
  }

  const guardScreen = () =>
    void proximity?.setDarkAtEar(kind === 'voice' && state.getState().current?.kind === 'earpiece');

  if (kind === 'voice' && radioRoute?.kind === 'speaker') goPrivate();
  guardScreen();
  const stop = state.subscribe(({ routes }, { current: before }) => {
    guardScreen();
    // After the change that is being announced, which would otherwise have the last word.
    if (before && !routes.some(({ id }) => id === before.id)) queueMicrotask(goPrivate);
  });

  return () => {
    stop();
    void proximity?.setDarkAtEar(false);
    const { routes, current } = state.getState();
    const route = routes.find(({ id }) => id === radioRoute?.id);
    if (route && !isHeadset(current)) choose(route);
  };
}

import { lazy } from 'react';

/** MapLibre is a third the size of the whole app, so it is fetched with the first map. */
export const Canvas = lazy(() => import('./BrowserCanvas'));

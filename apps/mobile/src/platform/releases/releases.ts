import type { Releases } from './port';

/** A phone gets its releases from its store. */
export const watchReleases = (): Releases | undefined => undefined;

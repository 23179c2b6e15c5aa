import type { ClientPorts } from '@goodcheck/client/ports';

/** A phone has no tabs, and keeps its real storage. */
export const tabStorage: Partial<Pick<ClientPorts, 'storage' | 'secrets'>> = {};

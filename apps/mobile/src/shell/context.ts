import type { Client } from '@goodcheck/client/client';
import type { Station } from '@goodcheck/client/station/station';
import type { Hub } from '@goodcheck/contracts/hubs';
import { createContext, use, type Context } from 'react';
import type { Platform } from '../platform/platform';

function required<T>(what: string): [Context<T | null>, () => T] {
  const context = createContext<T | null>(null);
  function useValue() {
    const value = use(context);
    if (value === null) throw new Error(`This part of the app needs ${what}`);
    return value;
  }
  return [context, useValue];
}

export const [PlatformContext, usePlatform] = required<Platform>('a platform');
export const [ClientContext, useClient] = required<Client>('an open client');
export const [StationContext, useStation] = required<Station>('a signed-in user');
export const [HubContext, useHub] = required<Hub>('a live hub');

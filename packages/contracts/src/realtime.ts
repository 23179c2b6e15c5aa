import { z } from 'zod';
import { accountServerEvents } from './accounts';
import { callClientEvents, callServerEvents } from './calls';
import { floorClientEvents, floorServerEvents } from './floor';
import { linkClientEvents, linkServerEvents } from './link';
import { messageClientEvents, messageServerEvents } from './messages';
import { passClientEvents, passServerEvents } from './passes';
import { presenceClientEvents, presenceServerEvents } from './presence';
import { tallyClientEvents, tallyServerEvents } from './tally';
import { weatherServerEvents } from './weather';

export const clientEvent = z.discriminatedUnion('type', [
  ...linkClientEvents,
  ...floorClientEvents,
  ...tallyClientEvents,
  ...messageClientEvents,
  ...presenceClientEvents,
  ...callClientEvents,
  ...passClientEvents,
]);

export const serverEvent = z.discriminatedUnion('type', [
  ...linkServerEvents,
  ...accountServerEvents,
  ...floorServerEvents,
  ...tallyServerEvents,
  ...messageServerEvents,
  ...presenceServerEvents,
  ...callServerEvents,
  ...weatherServerEvents,
  ...passServerEvents,
]);

type AnyClientEvent = z.infer<typeof clientEvent>;
type AnyServerEvent = z.infer<typeof serverEvent>;

export type ClientEvent<T extends AnyClientEvent['type'] = AnyClientEvent['type']> = Extract<
  AnyClientEvent,
  { type: T }
>;
export type ServerEvent<T extends AnyServerEvent['type'] = AnyServerEvent['type']> = Extract<
  AnyServerEvent,
  { type: T }
>;

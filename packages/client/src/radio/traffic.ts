import type { ServerEvent } from '@goodcheck/contracts/realtime';

export interface Talker {
  userId: string;
  name: string;
  transmission: number | undefined;
  allCall: boolean;
}

export interface ChannelTraffic {
  /** Whoever is talking from another device. */
  talker?: Talker;
  last?: { name: string; at: number };
  /** How many other members can hear the channel. */
  listening?: number;
}

/** What is known of each channel that the radio is tuned to, by id. */
export type Traffic = Partial<Record<string, ChannelTraffic>>;

export function withFloor(
  traffic: Traffic,
  {
    channelId,
    talkerId,
    talkerName = '',
    transmission,
    allCall = false,
  }: ServerEvent<'floor.state'>,
  now: number,
): Traffic {
  const before = traffic[channelId];
  const talker = talkerId
    ? { userId: talkerId, name: talkerName, transmission, allCall }
    : undefined;
  const last = before?.talker ? { name: before.talker.name, at: now } : before?.last;
  return { ...traffic, [channelId]: { ...before, talker, last } };
}

/** No more word comes of any other channel, so what was known of it would go stale. */
export const keepOnly = (traffic: Traffic, channelIds: (string | null)[]): Traffic =>
  Object.fromEntries(Object.entries(traffic).filter(([id]) => channelIds.includes(id)));

export const allCaller = (traffic: Traffic): Talker | undefined =>
  Object.values(traffic).find((channel) => channel?.talker?.allCall)?.talker;

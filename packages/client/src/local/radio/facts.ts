import type { ServerEvent } from '@goodcheck/contracts/realtime';
import type { Roster } from '@goodcheck/contracts/roster';
import { floorState, isHeardOn, type Hold } from '@goodcheck/rules/floor';
import type { OwnClaim } from './floors';
import type { Posture } from './postures';

/** The events that describe how things stand, and so can come from the server, peers, or both. */
const factTypes = ['floor.state', 'channel.listeners', 'floor.reach', 'presence.update'] as const;
export type Fact = ServerEvent<(typeof factTypes)[number]>;

export const isFact = (event: ServerEvent): event is Fact =>
  factTypes.some((type) => type === event.type);

/** A fact replaces the one before it on the same subject. */
export function subjectOf(fact: Fact): string {
  if (fact.type === 'floor.reach') return fact.type;
  return `${fact.type} ${fact.type === 'presence.update' ? fact.userId : fact.channelId}`;
}

export interface Scene {
  roster: Roster;
  self: Posture;
  /** The devices that the server's facts leave out. */
  others: Posture[];
  holds: Hold[];
  claim: OwnClaim | undefined;
}

/** What a server would say, if these devices were all that it had. */
export function factsOf({ roster, self, others, holds, claim }: Scene): Fact[] {
  const usersWho = (listens: (hears: string[]) => boolean) => [
    ...new Set(
      others
        .filter(({ userId, hears }) => userId !== self.userId && listens(hears))
        .map(({ userId }) => userId),
    ),
  ];

  const facts = self.hears.flatMap((channelId): Fact[] => [
    floorState(holds, roster, channelId),
    {
      type: 'channel.listeners',
      channelId,
      listening: usersWho((hears) => hears.includes(channelId)).length,
    },
  ]);

  if (claim) {
    const audience = usersWho((hears) => isHeardOn(claim, hears));
    facts.push({
      type: 'floor.reach',
      transmission: claim.transmission,
      reached: audience.filter((userId) => claim.heardBy.has(userId)).length,
      listening: audience.length,
    });
  }

  const everyone = [self, ...others];
  for (const userId of new Set(everyone.map((device) => device.userId))) {
    const devices = everyone.filter((device) => device.userId === userId);
    const busy = devices.some((device) => device.busy);
    facts.push({
      type: 'presence.update',
      userId,
      hubId: roster.hubId,
      mode: 'local',
      state: busy ? 'busy' : 'online',
      busyByChoice: busy,
      inCall: false,
      lastSeen: null,
      channelId: devices.find((device) => device.channelId)?.channelId ?? null,
    });
  }
  return facts;
}

/** One fact from two on the same subject. The server's talker gives way only to an All Call. */
export function combine(near: Fact, far: Fact | undefined): Fact {
  if (near.type === 'floor.state' && far?.type === near.type)
    return far.talkerId && (far.allCall || !near.allCall) ? far : near;
  if (near.type === 'presence.update' && far?.type === near.type)
    return far.state === 'offline' ? near : far;
  if (near.type === 'channel.listeners' && far?.type === near.type)
    return { ...near, listening: near.listening + far.listening };
  if (
    near.type === 'floor.reach' &&
    far?.type === near.type &&
    far.transmission === near.transmission
  )
    return {
      ...near,
      reached: near.reached + far.reached,
      listening: near.listening + far.listening,
    };
  return near;
}

/** What to say when nobody vouches for a fact any more, if it would mislead. */
export function retraction(fact: Fact, now: number): Fact | undefined {
  if (fact.type === 'floor.state' && fact.talkerId)
    return { type: fact.type, channelId: fact.channelId, talkerId: null };
  if (fact.type === 'presence.update' && fact.state !== 'offline')
    return { ...fact, state: 'offline', channelId: null, lastSeen: new Date(now).toISOString() };
  return undefined;
}

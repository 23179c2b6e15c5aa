import type { ServerEvent } from '@goodcheck/contracts/realtime';
import type { Roster } from '@goodcheck/contracts/roster';
import type { Hold } from '@goodcheck/rules/floor';
import { radioFacts } from '@goodcheck/rules/radio-facts';
import type { OwnClaim } from './floors';
import type { Posture } from './postures';

/** The events that describe how things stand, and so can come from the server, peers, or both. */
const factTypes = ['floor.state', 'channel.listeners', 'floor.reach', 'presence.update'] as const;
export type Fact = ServerEvent<(typeof factTypes)[number]>;

export const isFact = (event: ServerEvent): event is Fact =>
  factTypes.some((type) => type === event.type);

interface Scene {
  roster: Roster;
  self: Posture;
  /** The devices that the server's facts leave out. */
  others: Posture[];
  holds: Hold[];
  claim: OwnClaim | undefined;
}

/** What a server would say, if these devices were all that it had. */
export function factsOf({ roster, self, others, holds, claim }: Scene): Fact[] {
  const reader = { ...self, press: claim, heardBy: claim?.heardBy };
  const facts: Fact[] = radioFacts(reader, { roster, holds, listeners: others });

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

import { randomUUID } from 'node:crypto';
import type { Bulletin } from '@goodcheck/contracts/weather';
import { worstFirst } from '@goodcheck/rules/weather';
import type { Message } from './answer';

/** The service's caches can lose an alert for one answer. */
export const MISSES_TO_END = 2;

/** What ties messages to one event. */
interface Identity {
  vtec: string | null;
  messageIds: string[];
}

/** One storm at one hub, however often the service re-issues it. */
export interface WeatherEvent extends Identity {
  id: string;
  bulletin: Bulletin;
  /** Its messages that a later one has replaced. */
  replacedIds: string[];
  misses: number;
  live: boolean;
}

const union = (...lists: string[][]) => [...new Set(lists.flat())];

const identityOf = ({ vtec, bulletin, references }: Message): Identity => ({
  vtec,
  messageIds: [bulletin.id, ...references],
});

/** A warning may refer to the watch before it, so VTEC decides wherever both sides have it. */
const isSame = (a: Identity, b: Identity) =>
  a.vtec && b.vtec ? a.vtec === b.vtec : a.messageIds.some((id) => b.messageIds.includes(id));

const join = (...identities: Identity[]): Identity => ({
  vtec: identities.find(({ vtec }) => vtec)?.vtec ?? null,
  messageIds: union(...identities.map(({ messageIds }) => messageIds)),
});

/** An answer's messages about one event, and that event as it stood before. */
interface Chain extends Identity {
  known?: WeatherEvent;
  messages: Message[];
}

function chainsOf(events: WeatherEvent[], messages: Message[]): Chain[] {
  let chains: Chain[] = events.map((known) => ({ ...join(known), known, messages: [] }));
  for (const message of messages) {
    const identity = identityOf(message);
    const matches = chains.filter((chain) => isSame(chain, identity));
    const { known } = matches.find((chain) => chain.known) ?? {};
    // Two stored events never merge: each has its own acknowledgments.
    const linked = matches.filter((chain) => !chain.known || chain.known === known);
    chains = chains.filter((chain) => !linked.includes(chain));
    chains.push({
      ...join(...linked, identity),
      known,
      messages: [...linked.flatMap((chain) => chain.messages), message],
    });
  }
  return chains;
}

/** Gives nothing for an event that was never live at this hub. */
function follow({ known, messages, ...identity }: Chain, now: number): WeatherEvent | undefined {
  const lasts = ({ bulletin }: { bulletin: Bulletin }) => Date.parse(bulletin.ends) > now;
  const replacedIds = union(known?.replacedIds ?? [], ...messages.map((one) => one.references));
  const current = messages
    .filter(({ bulletin }) => !replacedIds.includes(bulletin.id))
    .sort((a, b) => b.sent - a.sent || worstFirst(a.bulletin, b.bulletin));
  const newest = (standing: Message['standing']) =>
    current.find((one) => one.standing === standing && lasts(one));

  const bulletin = newest('live')?.bulletin;
  if (bulletin) {
    const id = known?.id ?? randomUUID();
    return { ...identity, id, bulletin, replacedIds, misses: 0, live: true };
  }
  if (!known) return undefined;

  const misses = messages.length > 0 ? 0 : Math.min(known.misses + 1, MISSES_TO_END);
  const calledOff = current.length > 0 && !newest('lapsing');
  const live = known.live && lasts(known) && !calledOff && misses < MISSES_TO_END;
  return { ...known, ...identity, replacedIds, misses, live };
}

/** A hub's events after one good answer. Ended ones stay, since they may come back. */
export const reconcile = (
  known: WeatherEvent[],
  messages: Message[],
  now: number,
): WeatherEvent[] => chainsOf(known, messages).flatMap((chain) => follow(chain, now) ?? []);

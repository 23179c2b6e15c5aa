import type { Clock } from '@goodcheck/rules/clock';
import { shallow } from 'zustand/vanilla/shallow';
import type { Fact } from './facts';

/** Gives the radio one account of things, from what the server says and what peers do. */
export interface Merger {
  fromServer: (fact: Fact) => void;
  /** `near` is all that peers now add. What is known of a channel that is not `tuned` is dropped. */
  update: (view: { near: Fact[]; tuned: string[]; cloud: boolean }) => void;
  /** Says everything again. */
  repeat: () => void;
}

/** A fact replaces the one before it on the same subject. */
function subjectOf(fact: Fact): string {
  if (fact.type === 'floor.reach') return fact.type;
  return `${fact.type} ${fact.type === 'presence.update' ? fact.userId : fact.channelId}`;
}

/** One fact from two on the same subject. The server's talker gives way only to an All Call. */
function combine(near: Fact, far: Fact | undefined): Fact {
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
function retraction(fact: Fact, now: number): Fact | undefined {
  if (fact.type === 'floor.state' && fact.talkerId)
    return { type: fact.type, channelId: fact.channelId, talkerId: null };
  if (fact.type === 'presence.update' && fact.state !== 'offline')
    return { ...fact, state: 'offline', channelId: null, lastSeen: new Date(now).toISOString() };
  return undefined;
}

export function createMerger(clock: Clock, onFact: (fact: Fact) => void): Merger {
  const far = new Map<string, Fact>();
  const told = new Map<string, Fact>();

  function tell(fact: Fact) {
    told.set(subjectOf(fact), fact);
    onFact(fact);
  }

  const borrowsNumber = (fact: Fact) =>
    fact.type === 'floor.state' &&
    [...far.values()].some(
      (other) =>
        other.type === fact.type &&
        other.transmission === fact.transmission &&
        other.talkerId !== fact.talkerId,
    );

  return {
    fromServer(fact) {
      far.set(subjectOf(fact), fact);
      tell(fact);
    },
    update({ near, tuned, cloud }) {
      if (!cloud) far.clear();
      for (const [subject, fact] of told) {
        const isOfChannel = fact.type === 'floor.state' || fact.type === 'channel.listeners';
        if (isOfChannel && !tuned.includes(fact.channelId))
          for (const facts of [far, told]) facts.delete(subject);
      }
      const facts = new Map(far);
      for (const fact of near)
        if (!borrowsNumber(fact))
          facts.set(subjectOf(fact), combine(fact, far.get(subjectOf(fact))));

      for (const [subject, fact] of told) {
        if (facts.has(subject)) continue;
        told.delete(subject);
        const correction = retraction(fact, clock.now());
        if (correction) onFact(correction);
      }
      for (const [subject, fact] of facts) if (!shallow(fact, told.get(subject))) tell(fact);
    },
    repeat: () => [...told.values()].forEach(onFact),
  };
}

import type { Clock } from '@goodcheck/rules/clock';
import { shallow } from 'zustand/vanilla/shallow';
import { combine, retraction, subjectOf, type Fact } from './facts';

/** Gives the radio one account of things, from what the server says and what peers do. */
export interface Briefing {
  fromServer: (fact: Fact) => void;
  /** `near` is all that peers now add. What is known of a channel that is not `tuned` is dropped. */
  update: (view: { near: Fact[]; tuned: string[]; cloud: boolean }) => void;
  /** Says everything again. */
  repeat: () => void;
}

export function createBriefing(clock: Clock, onFact: (fact: Fact) => void): Briefing {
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

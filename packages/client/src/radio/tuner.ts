import type { Channel } from '@goodcheck/contracts/channels';
import { MAX_MONITORED } from '@goodcheck/contracts/floor';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { openSavedStore, type Store } from '../core/store';
import type { LiveHub } from '../hubs/live-hub';
import type { Base } from '../station/base';

export const MONITOR_VOLUME = 0.4;

const hubTuning = z.object({
  channelId: z.string().optional(),
  /** By the id of each monitored channel. */
  volumes: z.record(z.string(), z.number().min(0).max(1).catch(MONITOR_VOLUME)).catch({}),
});
type HubTuning = z.infer<typeof hubTuning>;

const savedTuning = z.object({
  on: z.boolean().catch(true),
  hubs: z.record(z.string(), hubTuning).catch({}),
});

export interface Tuning {
  on: boolean;
  /** The one on the dial. */
  channel: Channel | undefined;
  /** In dial order. It may hold the active channel, which stays audible when the dial moves on. */
  monitored: { channel: Channel; volume: number }[];
}

export interface Tuner {
  state: Store<Tuning>;
  setOn: (on: boolean) => void;
  tune: (channelId: string) => void;
  /** Starts monitoring a channel, if there is room, or changes its volume. */
  monitor: (channelId: string, volume?: number) => void;
  unmonitor: (channelId: string) => void;
}

/** The user's choice of channels, saved for each hub and kept to those that they may hear. */
export async function openTuner(base: Base, liveHub: LiveHub): Promise<Tuner> {
  const saved = await openSavedStore(base.storage, 'radio', savedTuning);

  function read(): Tuning {
    const { hub } = liveHub.state.getState();
    if (!hub) return { on: false, channel: undefined, monitored: [] };
    const { on, hubs } = saved.getState();
    const chosen = hubs[hub.id];
    return {
      on,
      channel: hub.channels.find(({ id }) => id === chosen?.channelId) ?? hub.channels[0],
      monitored: hub.channels.flatMap((channel) => {
        const volume = chosen?.volumes[channel.id];
        return volume === undefined || channel.readOnly ? [] : [{ channel, volume }];
      }),
    };
  }
  const state = createStore(read);

  const volumes = (without?: string) =>
    Object.fromEntries(
      read()
        .monitored.filter(({ channel }) => channel.id !== without)
        .map(({ channel, volume }) => [channel.id, volume]),
    );

  /** Saves what is in force, so a channel that was lost does not come back by itself. */
  function save(change?: Partial<HubTuning>) {
    const { hub } = liveHub.state.getState();
    const tuning = { channelId: read().channel?.id, volumes: volumes(), ...change };
    saved.setState(({ hubs }) => ({ hubs: hub ? { ...hubs, [hub.id]: tuning } : hubs }));
  }

  function followHub() {
    const [was, is] = [state.getState().channel, read().channel];
    save();
    // Or their next words, meant for a few, would go out to everyone.
    if (was && was.hubId === is?.hubId && was.id !== is.id) {
      const text = `${was.name} is no longer open to you. You are on ${is.name}.`;
      base.notices.show({ tone: 'warning', text });
    }
  }

  base.onStart(save);
  base.onStop(
    saved.subscribe(() => state.setState(read())),
    liveHub.state.subscribe(followHub),
  );

  return {
    state,
    setOn: (on) => saved.setState({ on }),
    tune: (channelId) => save({ channelId }),
    monitor(channelId, volume = MONITOR_VOLUME) {
      const others = volumes(channelId);
      if (Object.keys(others).length < MAX_MONITORED) {
        save({ volumes: { ...others, [channelId]: volume } });
      }
    },
    unmonitor: (channelId) => save({ volumes: volumes(channelId) }),
  };
}

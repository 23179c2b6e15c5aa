import { createAlarm, SECOND } from '@goodcheck/rules/clock';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { openSavedStore } from '../core/store';
import type { LiveHub } from '../hubs/live-hub';
import type { Base } from '../station/base';
import {
  emptyHistory,
  history,
  isOvergrown,
  trimmed,
  withoutThreads,
  type History,
} from './history';

const SAVED_HUBS = 3;
const SAVE_EVERY_MS = 2 * SECOND;

/** Most recently opened first. */
const savedHistories = z.object({ hubs: z.array(history).catch([]) });

/**
 * The live hub's history, which is there again after a restart or a visit to another hub. One that
 * has grown long is cut back to what is saved, unless it `isHeld`.
 */
export async function openSavedHistory(
  base: Base,
  liveHub: LiveHub,
  isHeld: () => boolean,
): Promise<StoreApi<History>> {
  const saved = await openSavedStore(base.storage, 'messages', savedHistories);
  const restore = (hubId: string | null) =>
    saved.getState().hubs.find((hub) => hub.hubId === hubId) ?? emptyHistory(hubId, base.userId);
  const live = createStore(() => restore(liveHub.state.getState().hubId));
  const alarm = createAlarm(base.ports.clock);
  let due = false;

  function save() {
    due = false;
    const current = live.getState();
    const others = saved.getState().hubs.filter(({ hubId }) => hubId !== current.hubId);
    const hubs = current.listed ? [trimmed(current), ...others] : others;
    saved.setState({ hubs: hubs.slice(0, SAVED_HUBS) });
  }

  const flush = () => {
    if (!isHeld() && isOvergrown(live.getState())) live.setState(trimmed);
    alarm.clear();
    if (due) save();
  };

  base.onStop(
    flush,
    base.ports.onForeground(flush),
    live.subscribe(() => {
      if (!due) alarm.set(SAVE_EVERY_MS, flush);
      due = true;
    }),
    liveHub.state.subscribe(({ hubId }) => {
      if (hubId === live.getState().hubId) return;
      const next = restore(hubId);
      save();
      live.setState(next);
    }),
    liveHub.onLoss((isLost) => {
      const cut = (all: History) =>
        withoutThreads(all, (threadId) => isLost({ hubId: all.hubId, threadId }));
      live.setState(cut);
      saved.setState(({ hubs }) => ({ hubs: hubs.filter((all) => !isLost(all)).map(cut) }));
    }),
  );
  return live;
}

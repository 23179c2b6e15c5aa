import { sendMessage, type Message } from '@goodcheck/contracts/messages';
import { Refusal } from '@goodcheck/contracts/refusals';
import { createAlarm } from '@goodcheck/rules/clock';
import { createStore } from 'zustand/vanilla';
import { explain } from '../core/notices';
import { isPassing, retryDelayMs } from '../core/retry';
import type { Store } from '../core/store';
import type { LiveHub } from '../hubs/live-hub';
import type { Link } from '../link/link';
import type { Base } from '../station/base';
import { discardPhoto, type Photo, type Photos } from './photos';
import { dropped, marked, nextInLine, overdue, queued, type Unsent } from './queue';
import { openSavedQueue } from './saved-queue';

export interface Outgoing extends Pick<Unsent, 'hubId' | 'threadId' | 'direct' | 'text'> {
  mentions?: string[];
  photo?: Photo;
}

/** Holds each message until the server has it, and sends those of one thread in order. */
export interface Outbox {
  state: Store<{ queue: Unsent[] }>;
  /** For each photo on its way up, by `clientId`, the share that is sent. */
  progress: Store<Record<string, number | undefined>>;
  /** Resolves once the message is safe on the device. */
  send: (message: Outgoing) => Promise<void>;
  retry: (message: Unsent) => void;
  remove: (clientId: string) => void;
  markNearby: (clientId: string) => void;
}

export async function openOutbox(
  base: Base,
  link: Link,
  liveHub: LiveHub,
  photos: Photos,
  onSent: (message: Message) => void,
): Promise<Outbox> {
  const { clock, photoFiles, newId } = base.ports;
  const { state, change } = await openSavedQueue(base);
  const progress = createStore<Record<string, number | undefined>>(() => ({}));
  const alarm = createAlarm(clock);
  const busyLines = new Set<string>();
  let failures = 0;
  let stopped = false;

  async function upload(clientId: string) {
    const jpeg = await photoFiles.read(clientId);
    if (!jpeg) throw new Refusal('not_found', 'The photo is no longer on this device.');
    const imageKey = await photos
      .upload(jpeg, (share) => progress.setState({ [clientId]: share }))
      .finally(() => progress.setState({ [clientId]: undefined }));
    await change(marked(clientId, { imageKey }));
    return imageKey;
  }

  async function deliver(message: Unsent) {
    const { clientId, hubId, threadId, direct, text, mentions, imageSize } = message;
    const imageKey = imageSize && (message.imageKey ?? (await upload(clientId)));
    // It may have been removed while its photo went up.
    if (stopped || !isHeld(clientId)) return;
    const to = direct ? { toUserId: threadId } : { channelId: threadId };
    const body = { ...to, clientId, text, mentions, imageKey };
    settle(await base.api.call(sendMessage, { params: { id: hubId }, body }));
  }

  async function attempt(line: string, message: Unsent) {
    busyLines.add(line);
    try {
      await deliver(message);
      failures = 0;
    } catch (error) {
      if (isPassing(error)) {
        if (!stopped) alarm.set(retryDelayMs(failures++), pump);
        return;
      }
      void change(marked(message.clientId, { failure: explain(error) }));
    } finally {
      busyLines.delete(line);
    }
    pump();
  }

  function pump() {
    if (stopped) return;
    for (const { clientId } of overdue(state.getState().queue, clock.now())) {
      void change(marked(clientId, { failure: 'Not sent within 24 hours.' }));
    }
    for (const [line, message] of nextInLine(state.getState().queue)) {
      if (!busyLines.has(line)) void attempt(line, message);
    }
  }

  const isHeld = (clientId: string) =>
    state.getState().queue.some((each) => each.clientId === clientId);

  function remove(clientId: string) {
    if (stopped || !isHeld(clientId)) return;
    void change(dropped(clientId)).then(() => discardPhoto(photoFiles, clientId));
  }

  function settle(message: Message) {
    if (stopped || message.senderId !== base.userId) return;
    onSent(message);
    remove(message.clientId);
  }

  async function enqueue(message: Omit<Unsent, 'queuedAt'>) {
    const saved = change(queued(message, clock.now()));
    pump();
    await saved;
  }

  base.onStart(pump);
  base.onStop(
    () => (stopped = true),
    alarm.clear,
    link.on('message.new', ({ type, ...message }) => settle(message)),
    liveHub.onLoss((isLost) => {
      const lost = state.getState().queue.filter(isLost);
      for (const { clientId } of lost) remove(clientId);
      const text = 'Your message was not sent: you no longer have access to its conversation.';
      if (lost.length > 0) base.notices.show({ tone: 'warning', text });
    }),
    link.on('ready', () => {
      failures = 0;
      pump();
    }),
  );

  return {
    state,
    progress,
    remove,
    retry: (message) => void enqueue(message),
    markNearby(clientId) {
      const isNews = state
        .getState()
        .queue.some((each) => each.clientId === clientId && !each.nearby);
      if (isNews) void change(marked(clientId, { nearby: true }));
    },
    async send({ photo, mentions = [], ...message }) {
      const clientId = newId();
      if (photo) await photoFiles.write(clientId, photo.jpeg);
      const imageSize = photo ? { width: photo.width, height: photo.height } : null;
      await enqueue({
        ...message,
        clientId,
        mentions,
        imageSize,
        photoBytes: photo?.jpeg.byteLength,
      });
    },
  };
}

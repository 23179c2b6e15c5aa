import { DAY } from '@goodcheck/rules/clock';
import { z } from 'zod';

/** A message that the server does not have yet. Its photo is the file named by its `clientId`. */
export const unsent = z.object({
  clientId: z.string(),
  hubId: z.string(),
  threadId: z.string(),
  /** Its thread is a person's rather than a channel's. */
  direct: z.boolean(),
  text: z.string(),
  mentions: z.array(z.string()),
  imageSize: z.object({ width: z.int(), height: z.int() }).nullable(),
  photoBytes: z.int().optional(),
  /** Set once the photo is up, so that it is not sent twice. */
  imageKey: z.string().optional(),
  queuedAt: z.number(),
  /** A peer has it. */
  nearby: z.boolean().optional(),
  /** Why it failed. Without one it is queued. */
  failure: z.string().optional(),
});
export type Unsent = z.infer<typeof unsent>;

/** The outbox's rules. Each names the messages it touches, so it suits any copy of the queue. */
export type QueueChange = (queue: Unsent[]) => Unsent[];

export const dropped =
  (clientId: string): QueueChange =>
  (queue) =>
    queue.filter((each) => each.clientId !== clientId);

/** Puts a message, new or failed, at the back. An earlier upload may have been cleared away. */
export const queued =
  (message: Omit<Unsent, 'queuedAt'>, queuedAt: number): QueueChange =>
  (queue) => [
    ...dropped(message.clientId)(queue),
    { ...message, queuedAt, failure: undefined, imageKey: undefined },
  ];

export const marked =
  (clientId: string, mark: Pick<Unsent, 'imageKey' | 'failure' | 'nearby'>): QueueChange =>
  (queue) =>
    queue.map((each) => (each.clientId === clientId ? { ...each, ...mark } : each));

/** What peers have read goes to the server however long that takes. */
export const overdue = (queue: Unsent[], now: number): Unsent[] =>
  queue.filter(({ failure, nearby, queuedAt }) => !failure && !nearby && now - queuedAt >= DAY);

/** For each thread, the message whose turn it is. A failed one holds nothing up. */
export function nextInLine(queue: Unsent[]): Map<string, Unsent> {
  const firsts = new Map<string, Unsent>();
  for (const message of queue) {
    const line = `${message.hubId}/${message.threadId}`;
    if (!message.failure && !firsts.has(line)) firsts.set(line, message);
  }
  return firsts;
}

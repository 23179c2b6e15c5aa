import { z } from 'zod';
import { openSharedStore, type Store } from '../core/store';
import type { LiveHub } from '../hubs/live-hub';
import type { Base } from '../station/base';

const draft = z.object({
  hubId: z.string(),
  threadId: z.string(),
  text: z.string(),
  /** Chosen in the mention picker, which tells apart two people with one name. */
  pickedIds: z.array(z.string()),
});
export type Draft = z.infer<typeof draft>;

type Whereabouts = Pick<Draft, 'hubId' | 'threadId'>;

export const isIn =
  ({ hubId, threadId }: Whereabouts) =>
  (other: Whereabouts): boolean =>
    other.hubId === hubId && other.threadId === threadId;

/** What has been typed and not sent, for each thread. */
export interface Drafts {
  state: Store<{ drafts: Draft[] }>;
  /** A draft with no text is dropped. */
  keep: (draft: Draft) => void;
}

export async function openDrafts(base: Base, { onLoss }: LiveHub): Promise<Drafts> {
  const { state, change } = await openSharedStore(
    base.storage,
    'drafts',
    z.object({ drafts: z.array(draft).catch([]) }),
  );
  base.onStop(
    onLoss(
      (isLost) => void change(({ drafts }) => ({ drafts: drafts.filter((each) => !isLost(each)) })),
    ),
  );
  return {
    state,
    keep: (next) =>
      void change(({ drafts }) => {
        const others = drafts.filter((each) => !isIn(next)(each));
        return { drafts: next.text ? [...others, next] : others };
      }),
  };
}

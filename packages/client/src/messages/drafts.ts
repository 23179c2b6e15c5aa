import { z } from 'zod';
import { openSavedStore, type Store } from '../core/store';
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

export async function openDrafts({ storage }: Base): Promise<Drafts> {
  const state = await openSavedStore(
    storage,
    'drafts',
    z.object({ drafts: z.array(draft).catch([]) }),
  );
  return {
    state,
    keep(next) {
      const others = state.getState().drafts.filter((each) => !isIn(next)(each));
      state.setState({ drafts: next.text ? [...others, next] : others });
    },
  };
}

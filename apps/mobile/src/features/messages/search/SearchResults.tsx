import { explain } from '@goodcheck/client/core/notices';
import { parseQuery } from '@goodcheck/rules/search';
import { FlashList } from '@shopify/flash-list';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { Banner, Confined, EmptyState, Loading } from '../../../design-system';
import { useHub, usePlatform, useStation } from '../../../shell/context';
import { SearchHit } from './SearchHit';

const TYPING_PAUSE_MS = 120;

function useSearch(typed: string) {
  const { clock } = usePlatform();
  const { messages, link } = useStation();
  const hubId = useHub().id;
  const { mode } = useStore(link.state);
  const deletedUserIds = useStore(messages.history, (all) => all.deletedUserIds);
  const [q, setQ] = useState(typed);
  useEffect(() => clock.after(TYPING_PAUSE_MS, () => setQ(typed)), [clock, typed]);
  return useInfiniteQuery({
    queryKey: ['search', hubId, q, mode, deletedUserIds],
    queryFn: async ({ pageParam }) => ({ ...(await messages.search(hubId, q, pageParam)), q }),
    initialPageParam: '',
    getNextPageParam: ({ next }) => next,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function SearchResults({ q }: { q: string }) {
  const { data, error, refetch, fetchNextPage } = useSearch(q);
  const { mode } = useStore(useStation().link.state);
  const retry = { label: 'Retry', onPress: () => void refetch() };
  const [first] = data?.pages ?? [];
  const failure = error && (
    <Confined>
      <Banner tone="danger" text={explain(error)} action={retry} />
    </Confined>
  );
  if (!first) return failure ?? <Loading label="Searching…" />;

  const query = parseQuery(first.q);
  return (
    <>
      {failure}
      {first.cachedOnly && (
        <Confined>
          <Banner
            tone="warning"
            icon="cloud-offline"
            text={`${mode === 'cloud' ? 'No answer' : 'Offline'}. Only messages saved on this device are searched.`}
            action={mode === 'cloud' ? retry : undefined}
          />
        </Confined>
      )}
      {first.items.length === 0 ? (
        <EmptyState
          scroll
          icon="search-outline"
          colour="quiet"
          title="No matches"
          text="Check the spelling, or try fewer words."
        />
      ) : (
        <FlashList
          key={first.q}
          data={data?.pages.flatMap(({ items }) => items)}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <SearchHit message={item} query={query} />}
          onEndReached={() => void fetchNextPage({ cancelRefetch: false })}
          keyboardShouldPersistTaps="handled"
        />
      )}
    </>
  );
}

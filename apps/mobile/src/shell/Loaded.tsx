import { explain } from '@goodcheck/client/core/notices';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Banner, Button, EmptyState, Loading } from '../design-system';

interface Props<T> {
  query: UseQueryResult<T>;
  /** What is being read, in lower case: "your hubs". */
  what: string;
  /** The screen already says that the server is away. */
  explained?: boolean;
  children: (data: T) => ReactNode;
}

/** A query's loading, failed and out-of-date states, around its content. */
export function Loaded<T>({ query, what, explained, children }: Props<T>) {
  const retry = () => void query.refetch();
  if (query.data !== undefined) {
    return (
      <>
        {query.isError && !explained && (
          <Banner
            tone="warning"
            icon="cloud-offline"
            text="Can’t refresh. This may be out of date."
            action={{ label: 'Retry', onPress: retry }}
          />
        )}
        {children(query.data)}
      </>
    );
  }
  if (!query.isError) return <Loading label={`Loading ${what}…`} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      colour="warning"
      title={`Can’t load ${what}`}
      text={explain(query.error)}
    >
      <Button label="Try again" busy={query.isFetching} onPress={retry} />
    </EmptyState>
  );
}
